import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { OtherNamesFields } from '@/components/privacy/OtherNamesFields';
import { RemoveNameButton } from '@/components/privacy/RemoveNameButton';
import { Screen } from '@/components/Screen';
import { RelationshipFields } from '@/components/sponsors/RelationshipFields';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useSponsorEditor } from '@/hooks/sponsors/useSponsorEditor';
import { getText } from '@/i18n/getText';

export function SponsorEditorScreen(): ReactElement {
  const params = useRouteParams<'SponsorEditor'>();
  const { sponsor, form, discardDialogProps, submitForm, removeSponsor } = useSponsorEditor(
    params?.sponsorId,
  );

  return (
    <Screen
      leading="close"
      title={getText(sponsor ? 'sponsors.editor.editTitle' : 'sponsors.editor.newTitle')}
      subtitle={
        sponsor ? getText('privacy.names.sentAs', { codeName: sponsor.codeName }) : undefined
      }
      actions={
        sponsor && (
          <RemoveNameButton
            label={getText('sponsors.editor.remove')}
            name={sponsor.name}
            onRemove={() => removeSponsor(sponsor.id)}
          />
        )
      }
      footer={<Button label={getText('common.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={getText('sponsors.editor.name')}
        hint={getText('sponsors.editor.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={sponsor === null}
      />
      <FormProvider {...form}>
        <RelationshipFields />
        <OtherNamesFields aliasesHint={getText('sponsors.editor.aliasesHint')} />
      </FormProvider>
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
