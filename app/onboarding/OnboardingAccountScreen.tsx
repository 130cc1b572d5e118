import type { ReactElement } from 'react';

import { AccountActions } from '@/components/account/AccountActions';
import { Screen } from '@/components/Screen';
import { getText } from '@/i18n/getText';

export function OnboardingAccountScreen(): ReactElement {
  return (
    <Screen title={getText('onboarding.account')} leading="back">
      <AccountActions />
    </Screen>
  );
}
