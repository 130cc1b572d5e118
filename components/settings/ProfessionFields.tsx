import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AreasField } from '@/components/onboarding/AreasField';
import { LadderField } from '@/components/onboarding/LadderField';
import { PqeField } from '@/components/onboarding/PqeField';
import { ProfessionField } from '@/components/onboarding/ProfessionField';
import { SectionHeader } from '@/components/SectionHeader';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { getText } from '@/i18n/getText';

export function ProfessionFields({ form }: { form: ProfileForm }): ReactElement {
  const isLawyer = useWatch({ control: form.control, name: 'profession' }) === 'lawyer';

  return (
    <>
      <ProfessionField form={form} />
      {isLawyer ? (
        <PqeField form={form} />
      ) : (
        <>
          <SectionHeader title={getText('settings.profile.ladder')} />
          <LadderField form={form} />
        </>
      )}
      <SectionHeader
        title={getText(`settings.profile.areas.${isLawyer ? 'lawyer' : 'consultant'}`)}
      />
      <AreasField form={form} />
    </>
  );
}
