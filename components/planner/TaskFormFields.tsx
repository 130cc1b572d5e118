import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { DeferredContent } from '@/components/DeferredContent';
import { FormTextField } from '@/components/FormTextField';
import { PickerField } from '@/components/PickerField';
import { ClientPicker } from '@/components/privacy/ClientPicker';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { VStack } from '@/components/VStack';
import { MAX_TASK_MINUTES, MIN_TASK_MINUTES } from '@/domain/limits';
import type { TaskForm } from '@/hooks/planner/useTaskEditor';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

import { DayPicker } from './DayPicker';
import { DurationField } from './DurationField';

const PRESET_MINUTES = [15, 30, 60, 120];

interface TaskFormFieldsProps {
  control: TaskForm['control'];
  isNewTask: boolean;
  onSubmit: () => void;
}

export function TaskFormFields({
  control,
  isNewTask,
  onSubmit,
}: TaskFormFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={getText('planner.editor.title')}
        placeholder={getText('planner.editor.titlePlaceholder')}
        autoFocus={isNewTask}
        // A saved title is shown whole, because a coach's step can be a full sentence.
        multiline={!isNewTask}
        minLines={1}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => onSubmit()}
      />
      <Controller
        control={control}
        name="day"
        render={({ field }) => (
          <VStack>
            <PickerField
              mode="date"
              label={getText('planner.editor.day')}
              value={field.value}
              text={formatDay(field.value, 'long')}
              onChange={field.onChange}
            />
            <DayPicker selectedDay={field.value} onSelectDay={field.onChange} />
          </VStack>
        )}
      />
      <Controller
        control={control}
        name="minutes"
        render={({ field, fieldState }) => (
          <DurationField
            {...field}
            label={getText('planner.editor.minutes')}
            presetMinutes={PRESET_MINUTES}
            minMinutes={MIN_TASK_MINUTES}
            maxMinutes={MAX_TASK_MINUTES}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <DeferredContent>
        <Controller
          control={control}
          name="deepWork"
          render={({ field }) => (
            <RowGroup>
              <SwitchRow
                icon="flash-outline"
                title={getText('planner.agenda.deepWork')}
                subtitle={getText('planner.editor.deepWorkDescription')}
                isOn={field.value}
                onChange={field.onChange}
              />
            </RowGroup>
          )}
        />
        <Controller
          control={control}
          name="clientId"
          render={({ field }) => <ClientPicker clientId={field.value} onChange={field.onChange} />}
        />
      </DeferredContent>
    </>
  );
}
