import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { appLockChanged, selectIsAppLockEnabled } from '@/store/privacy/privacySlice';

export function AppLockRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { appLock } = useServices();
  const { showToast } = useToast();
  const isEnabled = useAppSelector(selectIsAppLockEnabled);

  // Authenticating first proves that the user can pass the lock before it applies.
  async function enableLock(): Promise<void> {
    const result = await appLock.authenticateUser(getText('privacy.lock.enablePrompt'));
    if (result === 'authenticated') dispatch(appLockChanged({ isEnabled: true }));
    if (result === 'unavailable') showToast({ message: getText('privacy.lock.unavailable') });
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title={getText('privacy.lock.title')}
      subtitle={getText('privacy.lock.subtitle')}
      isOn={isEnabled}
      onChange={(isOn) => (isOn ? enableLock() : dispatch(appLockChanged({ isEnabled: false })))}
    />
  );
}
