import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { HStack } from '@/components/HStack';
import { addDays } from '@/domain/time/days';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/timeOfDay';
import { getLocalTime, getLogicalDate, getZonedInstant } from '@/domain/time/zonedTime';
import { formatDay } from '@/i18n/format';

import type { DevControls } from './devControls';

export function ClockControls({ controls }: { controls: DevControls }): ReactElement {
  const { clock } = controls.services;
  const [now, setNow] = useState(clock.getNow);
  const timeZone = clock.getTimeZone();
  const today = getLogicalDate(now, timeZone);

  const instantByLabel = {
    '+1 hour': new Date(now.getTime() + MINUTES_PER_HOUR * MS_PER_MINUTE),
    'This evening': getZonedInstant(today, '21:00', timeZone),
    'Next morning': getZonedInstant(addDays(today, 1), '08:00', timeZone),
    '+1 week': getZonedInstant(addDays(today, 7), '08:00', timeZone),
    '+3 months': getZonedInstant(addDays(today, 92), '08:00', timeZone),
    'Real time': null,
  };

  function shiftClock(instant: Date | null): void {
    controls.setNow(instant);
    controls.simulateForeground();
    setNow(clock.getNow());
  }

  return (
    <Field label={`Clock: ${formatDay(today)}, ${getLocalTime(now, timeZone)}`}>
      <HStack wrap>
        {Object.entries(instantByLabel).map(([label, instant]) => (
          <Chip key={label} label={label} role="button" onPress={() => shiftClock(instant)} />
        ))}
      </HStack>
    </Field>
  );
}
