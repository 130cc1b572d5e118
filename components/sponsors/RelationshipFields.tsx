import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { ChipGroup } from '@/components/ChipGroup';
import { DateField } from '@/components/DateField';
import { FormTextField } from '@/components/FormTextField';
import { useToday } from '@/context/ClockContext';
import { CONTACT_INTERVAL_DAYS } from '@/domain/sponsors/contactSchedule';
import { SPONSOR_ROLES, SPONSOR_STANCES } from '@/domain/sponsors/schemas';
import type { SponsorFormInput } from '@/hooks/sponsors/useSponsorEditor';
import { getText } from '@/i18n/getText';

/** Needs the sponsor editor's `FormProvider`. */
export function RelationshipFields(): ReactElement {
  const { control } = useFormContext<SponsorFormInput>();
  const today = useToday();

  return (
    <>
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <ChipGroup
            label={getText('sponsors.editor.role')}
            hint={getText('sponsors.editor.roleHint', {
              description: getText(`sponsors.roleHints.${field.value}`),
              dayCount: CONTACT_INTERVAL_DAYS[field.value],
            })}
            options={SPONSOR_ROLES.map((value) => ({
              value,
              label: getText(`sponsors.roles.${value}`),
            }))}
            selected={field.value}
            onSelect={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="stance"
        render={({ field }) => (
          <ChipGroup
            label={getText('sponsors.editor.stance')}
            options={SPONSOR_STANCES.map((value) => ({
              value,
              label: getText(`sponsors.stances.${value}`),
            }))}
            selected={field.value}
            onSelect={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="lastContactOn"
        render={({ field }) => (
          <DateField
            label={getText('sponsors.editor.lastContact')}
            value={field.value}
            maxDay={today}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="nextRequest"
        label={getText('sponsors.editor.nextRequest')}
        placeholder={getText('sponsors.editor.nextRequestPlaceholder')}
        multiline
        minLines={2}
      />
    </>
  );
}
