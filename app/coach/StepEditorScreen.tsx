import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { isTextRepeated } from '@/domain/coach/adaptation';
import { type StepFields, stepFieldsSchema } from '@/domain/coach/schemas';
import { useStepEditorSource } from '@/hooks/coach/useStepEditorSource';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';

const PRESET_MINUTES = [5, 10, 15, 20, 30, 45, 60];

export function StepEditorScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isNewStep, initialFields, chain, saveFields } = useStepEditorSource();
  const { control, formState, handleSubmit, setError } = useZodForm(
    stepFieldsSchema,
    initialFields,
  );
  const guard = useDiscardGuard(formState.isDirty);

  const minutesOptions = [...new Set([...PRESET_MINUTES, initialFields.minutes])]
    .sort((left, right) => left - right)
    .map((value) => ({ value, label: formatDuration(value) }));

  function saveStep(fields: StepFields): void {
    // The second tap of a double tap arrives after the screen has begun to close.
    if (!navigation.isFocused()) return;

    if (isTextRepeated(fields.text, chain)) {
      setError('text', { message: getText('coach.editor.repeatedError') });
    } else if (saveFields(fields)) {
      guard.allowLeaving();
      navigation.goBack();
    } else {
      setError('text', { message: getText('coach.editor.obsoleteError') });
    }
  }

  return (
    <Screen
      title={getText(isNewStep ? 'coach.editor.writeTitle' : 'coach.editor.editTitle')}
      leading="close"
      footer={<Button label={getText('common.save')} onPress={handleSubmit(saveStep)} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={getText('coach.editor.textLabel')}
        hint={getText('coach.editor.textHint')}
        multiline
        minLines={5}
      />
      <Controller
        control={control}
        name="minutes"
        render={({ field }) => (
          <ChipGroup
            label={getText('coach.editor.minutesLabel')}
            options={minutesOptions}
            selected={field.value}
            onSelect={field.onChange}
          />
        )}
      />
      <RowGroup>
        <Controller
          control={control}
          name="deepWork"
          render={({ field }) => (
            <SwitchRow
              icon="flash-outline"
              title={getText('coach.step.deepWork')}
              subtitle={getText('coach.editor.deepWorkHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <DiscardDialog {...guard.dialogProps} />
    </Screen>
  );
}
