import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ICON_FONT } from '@/components/Icon';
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
  // An icon is empty until its font has loaded, so the splash screen waits for that too.
  const [isIconFontLoaded, iconFontError] = useFonts(ICON_FONT);
  const isReady = session.status !== 'restoring' && (isIconFontLoaded || iconFontError !== null);

  useEffect(() => manager.start(), [manager]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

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
