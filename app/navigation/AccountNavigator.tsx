import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasEverSubscribed } from '@/store/billing/billingSelectors';
import { selectOptionalProfile } from '@/store/profile/profileSelectors';
import type { RootState } from '@/store/types';

import { ROUTES_BY_STAGE } from './routesByStage';
import { StackNavigator } from './StackNavigator';

function selectAccountStage(state: RootState): keyof typeof ROUTES_BY_STAGE {
  if (selectOptionalProfile(state) === null) return 'onboarding';
  return selectHasEverSubscribed(state) ? 'main' : 'paywall';
}

export function AccountNavigator(): ReactElement {
  const stage = useAppSelector(selectAccountStage);
  return <StackNavigator navigationKey={stage} routes={ROUTES_BY_STAGE[stage]} />;
}
