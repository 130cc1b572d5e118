import { getLocalTime, getLogicalDate, type LocalNow } from '@/domain/time/zonedTime';

export interface ClockService {
  getNow(): Date;
  /** Returns the IANA name of the device's current time zone. */
  getTimeZone(): string;
  /** Calls `listener` whenever the displayed time may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function getToday(clock: ClockService): string {
  return getLogicalDate(clock.getNow(), clock.getTimeZone());
}

export function getLocalNow(clock: ClockService): LocalNow {
  return { today: getToday(clock), localTime: getLocalTime(clock.getNow(), clock.getTimeZone()) };
}
