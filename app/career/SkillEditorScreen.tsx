import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { SkillRubricCard } from '@/components/career/SkillRubricCard';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { RatingInput } from '@/components/RatingInput';
import { Screen } from '@/components/Screen';
import { useSkillEditor } from '@/hooks/career/useSkillEditor';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { getText } from '@/i18n/getText';

export function SkillEditorScreen(): ReactElement {
  const params = useRouteParams<'SkillEditor'>();
  const { record, control, discardDialogProps, submitForm, deleteAndClose } = useSkillEditor(
    params?.skillGapId,
  );
  const { field: current } = useController({ control, name: 'current' });
  const { field: required } = useController({ control, name: 'required' });

  return (
    <Screen
      title={getText(record ? 'career.skillEditor.editTitle' : 'career.skillEditor.newTitle')}
      leading="close"
      actions={
        record && (
          <DeleteButton
            accessibilityLabel={getText('career.skillEditor.delete')}
            onPress={() => deleteAndClose(record)}
          />
        )
      }
      footer={<Button label={getText('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="skill"
        label={getText('career.skillEditor.name')}
        placeholder={getText('career.skillEditor.namePlaceholder')}
      />
      <RatingInput
        label={getText('career.skillEditor.current')}
        value={current.value}
        onChange={current.onChange}
      />
      <SkillRubricCard templateSkillId={record?.templateSkillId ?? null} />
      <RatingInput
        label={getText('career.skillEditor.required')}
        value={required.value}
        onChange={required.onChange}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
