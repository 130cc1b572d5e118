import type { IconName } from '@/components/Icon';
import type { CheckInSlot } from '@/domain/burnout/checkIns';

export const SLOT_ICONS: Record<CheckInSlot, IconName> = {
  morning: 'sunny-outline',
  evening: 'moon-outline',
};
