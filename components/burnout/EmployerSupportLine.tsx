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
import { translate } from '@/i18n/translate';
import { saveProfile } from '@/store/profile/profileThunks';

import { SupportLineRow } from './SupportLineRow';

const employerFormSchema = z.object({
  phoneNumber: profileSchema.shape.employerSupportPhone
    .unwrap()
    .refine(
      (text) => text === '' || buildPhoneUrl(text) !== null,
      translate('burnout.support.employer.invalidNumber'),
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
        title={translate('burnout.support.employer.title')}
        actionLabel={phoneNumber ? translate('common.edit') : undefined}
        actionAccessibilityLabel={translate('burnout.support.employer.edit')}
        onAction={openSheet}
      >
        {phoneNumber ? (
          <SupportLineRow
            line={{
              name: translate('burnout.support.employer.name'),
              description: translate('burnout.support.employer.description'),
              phoneNumber,
              websiteUrl: null,
            }}
          />
        ) : (
          <Row
            icon="add"
            title={translate('burnout.support.employer.add')}
            subtitle={translate('burnout.support.employer.addHint')}
            onPress={openSheet}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={translate('burnout.support.employer.sheetTitle')}
        hasUnsavedChanges={formState.isDirty}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={translate('common.save')} onPress={saveNumber} />}
      >
        <FormTextField
          control={control}
          name="phoneNumber"
          label={translate('burnout.support.employer.number')}
          hint={phoneNumber ? translate('burnout.support.employer.removeHint') : undefined}
          keyboardType="phone-pad"
        />
      </Sheet>
    </>
  );
}
