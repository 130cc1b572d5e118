import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { translate } from '@/i18n/translate';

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
      accessibilityLabel={translate('onboarding.ladder.title')}
      options={LADDERS.map((ladder) => ({
        ...ladder,
        title: translate(`onboarding.ladder.${ladder.value}.title`),
        description: translate(`onboarding.ladder.${ladder.value}.description`),
      }))}
      value={value}
      error={error}
      onChange={changeLadder}
    />
  );
}
