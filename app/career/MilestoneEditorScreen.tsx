import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MilestoneFormFields } from '@/components/career/MilestoneFormFields';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { useMilestoneEditor } from '@/hooks/career/useMilestoneEditor';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { getText } from '@/i18n/getText';

export function MilestoneEditorScreen(): ReactElement {
  const params = useRouteParams<'MilestoneEditor'>();
  const { record, control, discardDialogProps, submitForm, deleteAndClose } = useMilestoneEditor(
    params?.milestoneId,
  );

  return (
    <Screen
      title={getText(
        record ? 'career.milestoneEditor.editTitle' : 'career.milestoneEditor.newTitle',
      )}
      leading="close"
      actions={
        record && (
          <DeleteButton
            accessibilityLabel={getText('career.milestoneEditor.delete')}
            onPress={() => deleteAndClose(record)}
          />
        )
      }
      footer={<Button label={getText('common.save')} onPress={submitForm} />}
    >
      <MilestoneFormFields
        control={control}
        canActivate={record === null || record.status === 'open'}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
