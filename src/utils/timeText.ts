import { memoize } from 'es-toolkit';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { month: 'short', day: 'numeric' },
  dateTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type TimeFormat = keyof typeof FORMAT_OPTIONS;

const getFormatter = memoize(
  (format: TimeFormat) => new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[format]),
);

export function formatTime(time: number | string, format: TimeFormat): string {
  return getFormatter(format).format(new Date(time));
}

/** The time of day, with the date if it is not today. */
export function formatMoment(time: number | string): string {
  const isToday = new Date(time).toDateString() === new Date().toDateString();
  return formatTime(time, isToday ? 'time' : 'dateTime');
}

export function describeLastContact({ lastSeen }: { lastSeen: string | null }): string {
  return lastSeen ? `Last contact ${formatMoment(lastSeen)}.` : 'It hasn’t connected yet.';
}
