const FIXED_COLORS = {
  brand: '#3b82f6',
  brandFill: '#2563eb',
  onBrand: '#ffffff',
  success: '#10b981',
  warning: '#f59e0b',
  danger: '#ef4444',
  dangerFill: '#dc2626',
  /** A light that is on. */
  glow: '#fcd34d',
  /** Lights are always drawn on a dark wall, where their colours can be seen. */
  wall: '#0b1120',
  wallMuted: '#94a3b8',
  /** Text on `glow` and `success`. */
  onBright: '#111827',
  white: '#ffffff',
  scrim: '#00000099',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#f9fafb',
  card: '#ffffff',
  outline: '#1e293b',
  divider: '#e5e7eb',
  ink: '#111827',
  muted: '#6b7280',
  brandText: '#1d4ed8',
  brandSoft: '#eff6ff',
  successText: '#047857',
  successSoft: '#ecfdf5',
  warningText: '#92400e',
  warningSoft: '#fffbeb',
  dangerText: '#b91c1c',
  dangerSoft: '#fef2f2',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

/** Each `…Text` token has a contrast of at least 4.5 on the page, on a card and on its `…Soft`. */
export const COLORS: Record<'light' | 'dark', Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...FIXED_COLORS,
    page: '#111827',
    card: '#1f2937',
    outline: '#4b5563',
    divider: '#374151',
    ink: '#ffffff',
    muted: '#9ca3af',
    brandText: '#93c5fd',
    brandSoft: '#172554',
    successText: '#6ee7b7',
    successSoft: '#06372b',
    warningText: '#fcd34d',
    warningSoft: '#3b2a0a',
    dangerText: '#fca5a5',
    dangerSoft: '#431418',
  },
};
