import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MilestoneFormFields } from '@/components/career/MilestoneFormFields';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { useMilestoneEditor } from '@/hooks/career/useMilestoneEditor';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { translate } from '@/i18n/translate';

export function MilestoneEditorScreen(): ReactElement {
  const params = useRouteParams<'MilestoneEditor'>();
  const { record, control, discardDialogProps, submitForm, deleteAndClose } = useMilestoneEditor(
    params?.milestoneId,
  );

  return (
    <Screen
      title={translate(
        record ? 'career.milestoneEditor.editTitle' : 'career.milestoneEditor.newTitle',
      )}
      leading="close"
      actions={
        record && (
          <DeleteButton
            accessibilityLabel={translate('career.milestoneEditor.delete')}
            onPress={() => deleteAndClose(record)}
          />
        )
      }
      footer={<Button label={translate('common.save')} onPress={submitForm} />}
    >
      <MilestoneFormFields
        control={control}
        canActivate={record === null || record.status === 'open'}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
