import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { buildLevelOption } from '@/components/career/buildLevelOption';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { getTargetLevels } from '@/content/career/ladders';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { getText } from '@/i18n/getText';

export function TargetLevelField({ form }: { form: ProfileForm }): ReactElement {
  const { value, error, setValue } = useProfileField(form, 'targetLevel');
  const [currentLevel, country] = useWatch({
    control: form.control,
    name: ['currentLevel', 'country'],
  });
  const levels = getTargetLevels(currentLevel, country);

  return (
    <ChoiceGroup
      accessibilityLabel={getText('onboarding.targetLevel.title')}
      options={levels.map(buildLevelOption)}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
}
