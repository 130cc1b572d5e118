import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CurrentLevelField } from '@/components/onboarding/CurrentLevelField';
import { TargetLevelField } from '@/components/onboarding/TargetLevelField';
import { SectionHeader } from '@/components/SectionHeader';
import { getTargetLevels } from '@/content/career/ladders';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { getText } from '@/i18n/getText';

export function LevelFields({ form }: { form: ProfileForm }): ReactElement {
  const [currentLevel, country] = useWatch({
    control: form.control,
    name: ['currentLevel', 'country'],
  });

  return (
    <>
      <SectionHeader title={getText('settings.profile.currentLevel')} />
      <CurrentLevelField form={form} />
      {getTargetLevels(currentLevel, country).length > 0 && (
        <>
          <SectionHeader title={getText('settings.profile.targetLevel')} />
          <TargetLevelField form={form} />
        </>
      )}
    </>
  );
}
