import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { ClockService } from './clockService';

const TICK_INTERVAL_MS = 30_000;

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns a name for `deviceTimeZone` that `Intl` accepts. */
function resolveTimeZone(deviceTimeZone: string): string {
  // This line must come first. On iOS, Hermes rejects names that the system itself reports, such as
  // Asia/Kolkata, until a formatter without a `timeZone` has registered the system's zone.
  const defaultTimeZone = new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone;
  return [deviceTimeZone, defaultTimeZone].find(isSupportedTimeZone) ?? 'UTC';
}

export function createSystemClockService(): ClockService {
  const resolvedTimeZones = new Map<string, string>();

  return {
    getNow: () => new Date(),
    getTimeZone() {
      // Read from the operating system on every call: Hermes caches its own zone across travel.
      const deviceTimeZone = getCalendars()[0].timeZone ?? 'UTC';
      const timeZone = resolvedTimeZones.get(deviceTimeZone) ?? resolveTimeZone(deviceTimeZone);
      resolvedTimeZones.set(deviceTimeZone, timeZone);
      return timeZone;
    },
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
