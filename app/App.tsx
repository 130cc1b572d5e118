import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { UiProvider } from '@/components/UiProvider';
import { ClockProvider } from '@/context/ClockContext';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionContext, type SessionContextValue } from '@/context/SessionContext';
import type { Services } from '@/services/services';
import { createSessionManager } from '@/store/session/createSessionManager';

import { SessionContent } from './navigation/SessionContent';

void preventAutoHideAsync();

export function App({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [manager] = useState(() => createSessionManager(services));
  const session = useSyncExternalStore(manager.subscribe, manager.getSession);
  const isRestored = session.status !== 'restoring';

  useEffect(() => manager.start(), [manager]);
  useEffect(() => {
    if (isRestored) hideSplashScreen();
  }, [isRestored]);

  const sessionValue: SessionContextValue = {
    isDemo: session.status === 'demo',
    hasRetainedData: session.status === 'signedOut' && session.hasRetainedData,
    removeRetainedData: manager.removeRetainedData,
    signOut: manager.signOut,
    enterDemo: manager.enterDemo,
    exitDemo: manager.exitDemo,
  };

  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionValue}>
        <UiProvider>
          <ErrorBoundary>
            <ClockProvider>
              <SessionContent session={session} retryLoad={manager.retryLoad} />
            </ClockProvider>
          </ErrorBoundary>
          {children}
        </UiProvider>
      </SessionContext>
    </ServicesContext>
  );
}
