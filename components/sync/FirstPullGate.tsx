import type { PropsWithChildren, ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOnline } from '@/store/lifecycle/lifecycleSlice';
import { selectHasCompletedFirstPull } from '@/store/sync/syncSelectors';

import { FirstPullFailure } from './FirstPullFailure';
import { FirstPullProgress } from './FirstPullProgress';

/** Withholds `children` until the first pull, so that an existing account never reaches onboarding. */
export function FirstPullGate({ children }: PropsWithChildren): ReactNode {
  const hasCompletedFirstPull = useAppSelector(selectHasCompletedFirstPull);
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector(
    ({ syncStatus }) => syncStatus.hasLastRunFailed && !syncStatus.isRunning,
  );

  if (hasCompletedFirstPull) return children;

  return (
    <Screen>
      {hasFailed || !isOnline ? <FirstPullFailure isOnline={isOnline} /> : <FirstPullProgress />}
    </Screen>
  );
}
