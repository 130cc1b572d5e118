export const colors = {
  page: '#080808',
  tabBar: '#101012',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  input: '#1F1F23',
  border: '#38383A',
  disabled: '#48484A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  pressed: 'rgba(255, 255, 255, 0.06)',

  textPrimary: '#FFFFFF',
  textSecondary: '#AEAEB2',
  /** Below 4.5:1 on `raised`; use `textSecondary` there. */
  textMuted: '#8E8E93',

  accent: '#D4FF44',
  accentBorder: 'rgba(212, 255, 68, 0.35)',
  accentFill: '#1A2200',
  onAccent: '#0A0A0A',

  success: '#34C759',
  successFill: '#0C2213',
  warning: '#F59E0B',
  warningFill: '#261A04',
  danger: '#FF453A',
  dangerFill: '#2A0E0C',
  info: '#5AC8FA',
  infoFill: '#0D1A2A',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** Each foreground has a contrast of at least 4.5:1 on its fill. */
export const toneColors: Record<Tone, { foreground: ColorName; fill: ColorName }> = {
  neutral: { foreground: 'textSecondary', fill: 'raised' },
  accent: { foreground: 'accent', fill: 'accentFill' },
  success: { foreground: 'success', fill: 'successFill' },
  warning: { foreground: 'warning', fill: 'warningFill' },
  danger: { foreground: 'danger', fill: 'dangerFill' },
  info: { foreground: 'info', fill: 'infoFill' },
};
