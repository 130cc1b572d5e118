import type { IconName } from '@/components/Icon';
import { getLadderId } from '@/content/career/ladders';
import type { Profile } from '@/domain/profile/schemas';
import { getText } from '@/i18n/getText';

interface ProfessionField {
  icon: IconName;
  label: string;
  /** Empty when the profile has no value. */
  text: string;
}

export function listProfessionFields(profile: Profile): ProfessionField[] {
  if (profile.profession === 'consultant') {
    return [
      {
        icon: 'business-outline',
        label: getText('career.profile.ladder'),
        text: getText(`career.ladders.${getLadderId(profile)}`),
      },
      {
        icon: 'briefcase-outline',
        label: getText('career.profile.focusAreas'),
        text: profile.focusAreas.join(', '),
      },
    ];
  }
  return [
    {
      icon: 'school-outline',
      label: getText('career.profile.pqe'),
      text:
        profile.pqeYears === null ? '' : getText('career.track.pqe', { count: profile.pqeYears }),
    },
    {
      icon: 'briefcase-outline',
      label: getText('career.profile.practiceAreas'),
      text: profile.practiceAreas.join(', '),
    },
  ];
}
