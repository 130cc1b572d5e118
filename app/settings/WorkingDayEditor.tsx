import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod/v3';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { FocusHoursField } from '@/components/onboarding/FocusHoursField';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import { profileSchema } from '@/domain/profile/schemas';
import { parseCapacityMinutes } from '@/domain/settings/parseCapacityMinutes';
import { useProfileEditor } from '@/hooks/settings/useProfileEditor';
import { useAppSelector } from '@/hooks/useAppStore';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDuration } from '@/i18n/format';
import { translate } from '@/i18n/translate';
import { selectProfile } from '@/store/profile/profileSelectors';

const { minValue, maxValue } = profileSchema.shape.dailyCapacityMin;
const rangeMessage = translate('settings.planning.capacityError', {
  minimum: formatDuration(Number(minValue)),
  maximum: formatDuration(Number(maxValue)),
});
const capacityFormSchema = z.object({
  dailyCapacityMin: z
    .string()
    .transform(parseCapacityMinutes)
    .refine((minutes) => minutes !== null, rangeMessage),
});

export function WorkingDayEditor(): ReactElement {
  const { dailyCapacityMin } = useAppSelector(selectProfile);
  const capacityForm = useZodForm(capacityFormSchema, {
    dailyCapacityMin: formatDuration(dailyCapacityMin),
  });
  const { isDirty } = useFormState({ control: capacityForm.control });
  const { form, discardDialogProps, submitForm } = useProfileEditor(isDirty);

  return (
    <Screen
      leading="back"
      title={translate('settings.planning.workingDay')}
      footer={
        <Button label={translate('common.save')} onPress={capacityForm.handleSubmit(submitForm)} />
      }
    >
      <VStack>
        <SectionHeader title={translate('settings.planning.focusHours')} />
        <AppText variant="secondary">{translate('onboarding.focusHours.description')}</AppText>
        <FocusHoursField form={form} />
      </VStack>
      <VStack>
        <SectionHeader title={translate('settings.planning.capacity')} />
        <AppText variant="secondary">{translate('settings.planning.capacityDescription')}</AppText>
        <FormTextField
          control={capacityForm.control}
          name="dailyCapacityMin"
          label={translate('settings.planning.capacityLabel')}
          hint={translate('settings.planning.capacityHint')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
        />
      </VStack>
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
