/** For nouns whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}

export function formatOnOff(isOn: boolean): string {
  return isOn ? 'On' : 'Off';
}

/** Ignores the differences that keyboards introduce: case, curly apostrophes and composed accents. */
export function isSameName(left: string, right: string): boolean {
  const normalizeName = (name: string): string =>
    name.normalize().toLowerCase().replaceAll('’', "'");
  return normalizeName(left) === normalizeName(right);
}
