import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import { authRoutes } from '@/app/auth/routes';
import { DeletionGate } from '@/components/account/DeletionGate';
import { AppLockGate } from '@/components/privacy/AppLockGate';
import { FirstPullGate } from '@/components/sync/FirstPullGate';
import { StorageRecovery } from '@/components/sync/StorageRecovery';
import type { SessionManager } from '@/store/session/createSessionManager';
import type { Session } from '@/store/session/session';

import { AccountNavigator } from './AccountNavigator';
import { StackNavigator } from './StackNavigator';

interface SessionContentProps {
  session: Session;
  retryLoad: SessionManager['retryLoad'];
}

export function SessionContent({ session, retryLoad }: SessionContentProps): ReactElement | null {
  if (session.status === 'restoring') return null;

  if (session.status === 'signedOut') {
    const { initialRoute } = session;
    return (
      <StackNavigator
        routes={authRoutes}
        initialStack={initialRoute === 'Welcome' ? ['Welcome'] : ['Welcome', initialRoute]}
      />
    );
  }

  if (
    session.status === 'signedIn' &&
    (session.loadStatus === 'failed' || session.loadStatus === 'newer_version')
  ) {
    return (
      <StorageRecovery
        loadStatus={session.loadStatus}
        onRetry={() => retryLoad({ shouldEraseLocalData: false })}
        onReset={() => retryLoad({ shouldEraseLocalData: true })}
      />
    );
  }

  return (
    // The key discards all component state when the account changes.
    <Provider key={session.status === 'demo' ? 'demo' : session.uid} store={session.appStore.store}>
      <DeletionGate>
        <AppLockGate>
          <FirstPullGate>
            <AccountNavigator />
          </FirstPullGate>
        </AppLockGate>
      </DeletionGate>
    </Provider>
  );
}
