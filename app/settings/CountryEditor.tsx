import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { CountryField } from '@/components/onboarding/CountryField';
import { Screen } from '@/components/Screen';
import { useProfileEditor } from '@/hooks/settings/useProfileEditor';
import { getText } from '@/i18n/getText';

export function CountryEditor(): ReactElement {
  const { form, discardDialogProps, submitForm } = useProfileEditor();

  return (
    <Screen
      leading="back"
      title={getText('settings.profile.country')}
      footer={<Button label={getText('common.save')} onPress={submitForm} />}
    >
      <AppText variant="secondary">{getText('onboarding.country.description')}</AppText>
      <CountryField form={form} />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
