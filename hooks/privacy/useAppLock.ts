import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import type { AppStatus } from '@/services/appState/appStateService';
import { selectIsAppLockEnabled } from '@/store/privacy/privacySlice';

interface AppLock {
  isLocked: boolean;
  /** Also true in the iOS app switcher, where the app is inactive and not yet locked. */
  isCovered: boolean;
  unlockApp: () => Promise<void>;
}

/** Locks at launch and whenever the app enters the background. */
export function useAppLock(): AppLock {
  const { appLock, appState } = useServices();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const isPromptOpenRef = useRef(false);
  // The prompt itself changes the app's status, so it opens by itself only once per lock.
  const shouldPromptRef = useRef(isEnabled);

  async function unlockApp(): Promise<void> {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    shouldPromptRef.current = false;
    const result = await appLock.authenticateUser(getText('privacy.lock.prompt'));
    isPromptOpenRef.current = false;
    // `unavailable` also unlocks: only someone who knew the passcode could have removed it.
    if (result !== 'rejected') setIsLocked(false);
  }

  const handleStatusChange = useEffectEvent((status: AppStatus) => {
    setIsActive(status === 'active');
    if (status === 'background' && isEnabled && !isPromptOpenRef.current) {
      Keyboard.dismiss();
      shouldPromptRef.current = true;
      setIsLocked(true);
    }
  });
  const openPendingPrompt = useEffectEvent(() => {
    if (shouldPromptRef.current) void unlockApp();
  });

  useEffect(() => {
    openPendingPrompt();
    return appState.subscribe((status) => {
      handleStatusChange(status);
      if (status === 'active') openPendingPrompt();
    });
  }, [appState]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void appLock.setPreviewHidden(true);
    return () => void appLock.setPreviewHidden(false);
  }, [appLock, isEnabled]);

  return { isLocked, isCovered: isEnabled && (isLocked || !isActive), unlockApp };
}
