import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useOpenReminder } from './useOpenReminder';

/**
 * Opens the screen of a tapped notification, including the one that launched the app. Call it once,
 * in the Tabs screen: by then the account's data has loaded and every destination is registered.
 */
export function useNotificationRouting(): void {
  const { notifications } = useServices();
  const openReminder = useEffectEvent(useOpenReminder());

  useEffect(() => notifications.subscribeToTaps((kind) => openReminder(kind)), [notifications]);
}
