import type { BurnoutBand } from '@/domain/burnout/burnoutScore';

/** Each value names both a tone and a colour. */
export const BAND_COLORS = {
  low: 'success',
  elevated: 'warning',
  high: 'danger',
} as const satisfies Record<BurnoutBand, string>;
