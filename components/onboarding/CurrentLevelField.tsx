import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { buildLevelOption } from '@/components/career/buildLevelOption';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { getDefaultTargetLevelId, getLadderId, getStartLevels } from '@/content/career/ladders';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { getText } from '@/i18n/getText';

export function CurrentLevelField({ form }: { form: ProfileForm }): ReactElement {
  const { value, error, setValue } = useProfileField(form, 'currentLevel');
  const [profession, ladder, country] = useWatch({
    control: form.control,
    name: ['profession', 'ladder', 'country'],
  });
  const levels = profession ? getStartLevels(getLadderId({ profession, ladder }), country) : [];

  function changeLevel(levelId: string): void {
    setValue(levelId);
    form.setValue('targetLevel', getDefaultTargetLevelId(levelId) ?? '');
    form.clearErrors('targetLevel');
  }

  return (
    <ChoiceGroup
      accessibilityLabel={getText('onboarding.currentLevel.title')}
      options={levels.map(buildLevelOption)}
      value={value}
      error={error}
      onChange={changeLevel}
    />
  );
}
