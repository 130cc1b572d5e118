import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { getLogicalDate } from '@/domain/time/zonedTime';
import type { ClockService } from '@/services/clock/clockService';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

// One context per value, so that a reader of the day does not render on every tick.
const NowContext = createContext<Date | null>(null);
const TodayContext = createContext<string | null>(null);
const TimeZoneContext = createContext<string | null>(null);

function readClock(clock: ClockService): { now: Date; timeZone: string } {
  return { now: clock.getNow(), timeZone: clock.getTimeZone() };
}

export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [{ now, timeZone }, setReading] = useState(() => readClock(clock));
  useEffect(() => clock.subscribe(() => setReading(readClock(clock))), [clock]);

  return (
    <TimeZoneContext value={timeZone}>
      <TodayContext value={getLogicalDate(now, timeZone)}>
        <NowContext value={now}>{children}</NowContext>
      </TodayContext>
    </TimeZoneContext>
  );
}

export function useNow(): Date {
  return useRequiredContext(NowContext, 'NowContext');
}

export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}

export function useTimeZone(): string {
  return useRequiredContext(TimeZoneContext, 'TimeZoneContext');
}
