import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { getText } from '@/i18n/getText';

const LADDERS = [
  { value: 'mbb', icon: 'compass-outline' },
  { value: 'big4', icon: 'grid-outline' },
  { value: 'other', icon: 'business-outline' },
] as const;

export function LadderField({ form }: { form: ProfileForm }): ReactElement {
  const { value, error, setValue } = useProfileField(form, 'ladder');

  function changeLadder(ladder: typeof value): void {
    setValue(ladder);
    // Each ladder has its own level ids.
    form.setValue('currentLevel', '');
    form.setValue('targetLevel', '');
  }

  return (
    <ChoiceGroup
      accessibilityLabel={getText('onboarding.ladder.title')}
      options={LADDERS.map((ladder) => ({
        ...ladder,
        title: getText(`onboarding.ladder.${ladder.value}.title`),
        description: getText(`onboarding.ladder.${ladder.value}.description`),
      }))}
      value={value}
      error={error}
      onChange={changeLadder}
    />
  );
}
