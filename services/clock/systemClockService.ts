import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { ClockService } from './clockService';

const TICK_INTERVAL_MS = 30_000;

export function createSystemClockService(): ClockService {
  return {
    getNow: () => new Date(),
    // Read from the operating system on every call: Hermes caches its own zone across travel.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    subscribe(listener) {
      const intervalId = setInterval(listener, TICK_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', listener);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    },
  };
}
