import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { useNetworkItemEditor } from '@/hooks/career/useNetworkItemEditor';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { getText } from '@/i18n/getText';

export function NetworkItemEditorScreen(): ReactElement {
  const params = useRouteParams<'NetworkItemEditor'>();
  const { record, control, discardDialogProps, submitForm, deleteAndClose } = useNetworkItemEditor(
    params?.networkItemId,
  );

  return (
    <Screen
      title={getText(record ? 'career.network.editTitle' : 'career.network.newTitle')}
      leading="close"
      actions={
        record && (
          <DeleteButton
            accessibilityLabel={getText('career.network.delete')}
            onPress={() => deleteAndClose(record)}
          />
        )
      }
      footer={<Button label={getText('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={getText('career.network.text')}
        placeholder={getText('career.network.textPlaceholder')}
        multiline
        autoFocus={record === null}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
