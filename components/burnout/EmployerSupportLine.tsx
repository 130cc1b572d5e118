import { type ReactElement, useState } from 'react';
import { z } from 'zod/v3';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { buildPhoneUrl } from '@/domain/burnout/phoneNumber';
import { profileSchema } from '@/domain/profile/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useZodForm } from '@/hooks/useZodForm';
import { getText } from '@/i18n/getText';
import { saveProfile } from '@/store/profile/profileThunks';

import { SupportLineRow } from './SupportLineRow';

const employerFormSchema = z.object({
  phoneNumber: profileSchema.shape.employerSupportPhone
    .unwrap()
    .refine(
      (text) => text === '' || buildPhoneUrl(text) !== null,
      getText('burnout.support.employer.invalidNumber'),
    ),
});

export function EmployerSupportLine({ phoneNumber }: { phoneNumber: string | null }): ReactElement {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, formState, handleSubmit, reset } = useZodForm(employerFormSchema, {
    phoneNumber: '',
  });

  function openSheet(): void {
    reset({ phoneNumber: phoneNumber ?? '' });
    setIsSheetOpen(true);
  }

  const saveNumber = handleSubmit((values) => {
    dispatch(saveProfile({ employerSupportPhone: values.phoneNumber || null }));
    setIsSheetOpen(false);
  });

  return (
    <>
      <RowGroup
        title={getText('burnout.support.employer.title')}
        actionLabel={phoneNumber ? getText('common.edit') : undefined}
        actionAccessibilityLabel={getText('burnout.support.employer.edit')}
        onAction={openSheet}
      >
        {phoneNumber ? (
          <SupportLineRow
            line={{
              name: getText('burnout.support.employer.name'),
              description: getText('burnout.support.employer.description'),
              phoneNumber,
              websiteUrl: null,
            }}
          />
        ) : (
          <Row
            icon="add"
            title={getText('burnout.support.employer.add')}
            subtitle={getText('burnout.support.employer.addHint')}
            onPress={openSheet}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={getText('burnout.support.employer.sheetTitle')}
        hasUnsavedChanges={formState.isDirty}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={getText('common.save')} onPress={saveNumber} />}
      >
        <FormTextField
          control={control}
          name="phoneNumber"
          label={getText('burnout.support.employer.number')}
          hint={phoneNumber ? getText('burnout.support.employer.removeHint') : undefined}
          keyboardType="phone-pad"
        />
      </Sheet>
    </>
  );
}
