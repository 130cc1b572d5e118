import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { useNetworkItemEditor } from '@/hooks/career/useNetworkItemEditor';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { translate } from '@/i18n/translate';

export function NetworkItemEditorScreen(): ReactElement {
  const params = useRouteParams<'NetworkItemEditor'>();
  const { record, control, discardDialogProps, submitForm, deleteAndClose } = useNetworkItemEditor(
    params?.networkItemId,
  );

  return (
    <Screen
      title={translate(record ? 'career.network.editTitle' : 'career.network.newTitle')}
      leading="close"
      actions={
        record && (
          <DeleteButton
            accessibilityLabel={translate('career.network.delete')}
            onPress={() => deleteAndClose(record)}
          />
        )
      }
      footer={<Button label={translate('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={translate('career.network.text')}
        placeholder={translate('career.network.textPlaceholder')}
        multiline
        autoFocus={record === null}
      />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
