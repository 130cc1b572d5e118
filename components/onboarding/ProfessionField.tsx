import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import { type Profession, professionSchema } from '@/domain/profile/schemas';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { getText } from '@/i18n/getText';

import { PROFESSION_ICONS } from './professionIcons';

export function ProfessionField({ form }: { form: ProfileForm }): ReactElement {
  const { value, error, setValue } = useProfileField(form, 'profession');

  function changeProfession(profession: Profession): void {
    setValue(profession);
    // The professions share neither areas nor levels.
    form.setValue('areas', []);
    form.setValue('currentLevel', '');
    form.setValue('targetLevel', '');
    form.clearErrors();
  }

  return (
    <ChoiceGroup
      accessibilityLabel={getText('onboarding.profession.title')}
      options={professionSchema.options.map((profession) => ({
        value: profession,
        icon: PROFESSION_ICONS[profession],
        title: getText(`onboarding.profession.${profession}.title`),
        description: getText(`onboarding.profession.${profession}.description`),
      }))}
      value={value}
      error={error}
      onChange={changeProfession}
    />
  );
}
