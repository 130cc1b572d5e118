import type { IconName } from '@/components/Icon';
import type { Profession } from '@/domain/profile/schemas';

export const PROFESSION_ICONS: Record<Profession, IconName> = {
  lawyer: 'library-outline',
  consultant: 'briefcase-outline',
};
