import type { ReactElement } from 'react';

import { AccountActions } from '@/components/account/AccountActions';
import { Screen } from '@/components/Screen';
import { translate } from '@/i18n/translate';

export function OnboardingAccountScreen(): ReactElement {
  return (
    <Screen title={translate('onboarding.account')} leading="back">
      <AccountActions />
    </Screen>
  );
}
