import type { ColorToken } from './colors';

export type Tone = 'ink' | 'muted' | 'brand' | 'success' | 'warning' | 'danger';

/** Class names are written out, because Tailwind finds them by scanning the source. */
export const TONE_STYLES = {
  ink: { color: 'ink', surfaceClass: 'border-outline bg-card' },
  muted: { color: 'muted', surfaceClass: 'border-divider bg-page' },
  brand: { color: 'brandText', surfaceClass: 'border-brand bg-brand-soft' },
  success: { color: 'successText', surfaceClass: 'border-success bg-success-soft' },
  warning: { color: 'warningText', surfaceClass: 'border-warning bg-warning-soft' },
  danger: { color: 'dangerText', surfaceClass: 'border-danger bg-danger-soft' },
} as const satisfies Record<Tone, { color: ColorToken; surfaceClass: string }>;
