import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { HStack } from '@/components/HStack';
import { TimeField } from '@/components/TimeField';
import { VStack } from '@/components/VStack';
import { MINUTES_PER_DAY, parseTimeOfDay } from '@/domain/time/timeOfDay';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';

const PRESETS = [
  { name: 'morning', startTime: '09:00', endTime: '11:00' },
  { name: 'afternoon', startTime: '14:00', endTime: '16:00' },
  { name: 'evening', startTime: '19:00', endTime: '21:00' },
] as const;

function describeWindow(startTime: string, endTime: string): string {
  const minutes = parseTimeOfDay(endTime) - parseTimeOfDay(startTime);
  return minutes < 0
    ? getText('onboarding.focusHours.overnightSummary', {
        duration: formatDuration(minutes + MINUTES_PER_DAY),
      })
    : getText('onboarding.focusHours.summary', { duration: formatDuration(minutes) });
}

export function FocusHoursField({ form }: { form: ProfileForm }): ReactElement {
  const start = useProfileField(form, 'focusStart');
  const end = useProfileField(form, 'focusEnd');

  function setWindow(startTime: string, endTime: string): void {
    start.setValue(startTime);
    end.setValue(endTime);
  }

  return (
    <VStack gap="md">
      <HStack role="radiogroup" aria-label={getText('onboarding.focusHours.presetsLabel')} wrap>
        {PRESETS.map(({ name, startTime, endTime }) => (
          <Chip
            key={name}
            role="radio"
            label={getText(`onboarding.focusHours.presets.${name}`)}
            isSelected={startTime === start.value && endTime === end.value}
            onPress={() => setWindow(startTime, endTime)}
          />
        ))}
      </HStack>
      <Field hint={describeWindow(start.value, end.value)} error={end.error}>
        <HStack gap="sm" align="flex-end">
          <VStack flex>
            <TimeField
              label={getText('onboarding.focusHours.start')}
              value={start.value}
              onChange={(time) => setWindow(time, end.value)}
            />
          </VStack>
          <VStack flex>
            <TimeField
              label={getText('onboarding.focusHours.end')}
              value={end.value}
              onChange={end.setValue}
            />
          </VStack>
        </HStack>
      </Field>
    </VStack>
  );
}
