import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { SkillTagField } from '@/components/tools/SkillTagField';
import { useToday } from '@/context/ClockContext';
import { useWinEditor } from '@/hooks/tools/useWinEditor';
import { getText } from '@/i18n/getText';

export function WinEditorScreen(): ReactElement {
  const today = useToday();
  const { isNew, control, discardDialogProps, submitWin, deleteWin } = useWinEditor();

  return (
    <Screen
      title={getText(isNew ? 'tools.winEditor.newTitle' : 'tools.winEditor.editTitle')}
      leading="close"
      actions={
        !isNew && (
          <DeleteButton
            accessibilityLabel={getText('tools.winEditor.delete')}
            onPress={deleteWin}
          />
        )
      }
      footer={<Button label={getText('common.save')} onPress={submitWin} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={getText('tools.winEditor.textLabel')}
        placeholder={getText('tools.winEditor.textPlaceholder')}
        autoFocus={isNew}
        multiline
      />
      <Controller
        control={control}
        name="skillGapIds"
        render={({ field, fieldState }) => (
          <SkillTagField
            skillGapIds={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="result"
        label={getText('tools.winEditor.resultLabel')}
        placeholder={getText('tools.winEditor.resultPlaceholder')}
      />
      <FormTextField
        control={control}
        name="witness"
        label={getText('tools.winEditor.witnessLabel')}
        placeholder={getText('tools.winEditor.witnessPlaceholder')}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label={getText('tools.winEditor.dateLabel')}
            value={field.value}
            maxDay={today}
            onChange={field.onChange}
          />
        )}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
