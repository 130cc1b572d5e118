import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { CountryField } from '@/components/onboarding/CountryField';
import { Screen } from '@/components/Screen';
import { useProfileEditor } from '@/hooks/settings/useProfileEditor';
import { translate } from '@/i18n/translate';

export function CountryEditor(): ReactElement {
  const { form, discardDialogProps, submitForm } = useProfileEditor();

  return (
    <Screen
      leading="back"
      title={translate('settings.profile.country')}
      footer={<Button label={translate('common.save')} onPress={submitForm} />}
    >
      <AppText variant="secondary">{translate('onboarding.country.description')}</AppText>
      <CountryField form={form} />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
