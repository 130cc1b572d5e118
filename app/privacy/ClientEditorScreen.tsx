import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { OtherNamesFields } from '@/components/privacy/OtherNamesFields';
import { RemoveNameButton } from '@/components/privacy/RemoveNameButton';
import { Screen } from '@/components/Screen';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useClientEditor } from '@/hooks/privacy/useClientEditor';
import { getText } from '@/i18n/getText';

export function ClientEditorScreen(): ReactElement {
  const params = useRouteParams<'ClientEditor'>();
  const { client, form, discardDialogProps, submitForm, removeClient } = useClientEditor(
    params?.clientId,
  );

  return (
    <Screen
      leading="close"
      title={getText(client ? 'privacy.clientEditor.editTitle' : 'privacy.clientEditor.newTitle')}
      subtitle={client ? getText('privacy.names.sentAs', { codeName: client.codeName }) : undefined}
      actions={
        client && (
          <RemoveNameButton
            label={getText('privacy.clientEditor.remove')}
            name={client.name}
            onRemove={() => removeClient(client.id)}
          />
        )
      }
      footer={<Button label={getText('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={getText('privacy.clientEditor.name')}
        hint={getText('privacy.clientEditor.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={client === null}
      />
      <FormProvider {...form}>
        <OtherNamesFields aliasesHint={getText('privacy.clientEditor.aliasesHint')} />
      </FormProvider>
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
