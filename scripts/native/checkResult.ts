export interface CheckResult {
  title: string;
  /** The files, keys or permissions that fail the check. Empty if it passes. */
  violations: string[];
}

export function formatResult({ title, violations }: CheckResult): string {
  return violations.length === 0 ? `ok    ${title}` : `FAIL  ${title}: ${violations.join(', ')}`;
}
