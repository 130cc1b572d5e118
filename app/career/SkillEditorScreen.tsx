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
import { translate } from '@/i18n/translate';

export function SkillEditorScreen(): ReactElement {
  const params = useRouteParams<'SkillEditor'>();
  const { record, control, discardDialogProps, submitForm, deleteAndClose } = useSkillEditor(
    params?.skillGapId,
  );
  const { field: current } = useController({ control, name: 'current' });
  const { field: required } = useController({ control, name: 'required' });

  return (
    <Screen
      title={translate(record ? 'career.skillEditor.editTitle' : 'career.skillEditor.newTitle')}
      leading="close"
      actions={
        record && (
          <DeleteButton
            accessibilityLabel={translate('career.skillEditor.delete')}
            onPress={() => deleteAndClose(record)}
          />
        )
      }
      footer={<Button label={translate('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="skill"
        label={translate('career.skillEditor.name')}
        placeholder={translate('career.skillEditor.namePlaceholder')}
      />
      <RatingInput
        label={translate('career.skillEditor.current')}
        value={current.value}
        onChange={current.onChange}
      />
      <SkillRubricCard templateSkillId={record?.templateSkillId ?? null} />
      <RatingInput
        label={translate('career.skillEditor.required')}
        value={required.value}
        onChange={required.onChange}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
