import type { LoadLevel } from '@/domain/planner/dayLoad';
import type { ColorName } from '@/theme/colors';

export const LOAD_COLORS: Record<LoadLevel, ColorName> = {
  normal: 'accent',
  amber: 'warning',
  red: 'danger',
};
