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
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

const { minValue, maxValue } = profileSchema.shape.dailyCapacityMin;
const rangeMessage = getText('settings.planning.capacityError', {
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
      title={getText('settings.planning.workingDay')}
      footer={
        <Button label={getText('common.save')} onPress={capacityForm.handleSubmit(submitForm)} />
      }
    >
      <VStack>
        <SectionHeader title={getText('settings.planning.focusHours')} />
        <AppText variant="secondary">{getText('onboarding.focusHours.description')}</AppText>
        <FocusHoursField form={form} />
      </VStack>
      <VStack>
        <SectionHeader title={getText('settings.planning.capacity')} />
        <AppText variant="secondary">{getText('settings.planning.capacityDescription')}</AppText>
        <FormTextField
          control={capacityForm.control}
          name="dailyCapacityMin"
          label={getText('settings.planning.capacityLabel')}
          hint={getText('settings.planning.capacityHint')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
        />
      </VStack>
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
