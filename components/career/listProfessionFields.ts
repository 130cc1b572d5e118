import type { IconName } from '@/components/Icon';
import { getLadderId } from '@/content/career/ladders';
import type { Profile } from '@/domain/profile/schemas';
import { translate } from '@/i18n/translate';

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
        label: translate('career.profile.ladder'),
        text: translate(`career.ladders.${getLadderId(profile)}`),
      },
      {
        icon: 'briefcase-outline',
        label: translate('career.profile.focusAreas'),
        text: profile.focusAreas.join(', '),
      },
    ];
  }
  return [
    {
      icon: 'school-outline',
      label: translate('career.profile.pqe'),
      text:
        profile.pqeYears === null ? '' : translate('career.track.pqe', { count: profile.pqeYears }),
    },
    {
      icon: 'briefcase-outline',
      label: translate('career.profile.practiceAreas'),
      text: profile.practiceAreas.join(', '),
    },
  ];
}
