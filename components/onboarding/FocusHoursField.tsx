import type { ReactElement } from 'react';

import { Field } from '@/components/Field';
import { HStack } from '@/components/HStack';
import { TimeField } from '@/components/TimeField';
import { VStack } from '@/components/VStack';
import { MINUTES_PER_DAY, parseTimeOfDay } from '@/domain/time/timeOfDay';
import type { ProfileForm } from '@/hooks/onboarding/profileForm';
import { useProfileField } from '@/hooks/onboarding/useProfileField';
import { formatDuration } from '@/i18n/format';
import { translate } from '@/i18n/translate';

function describeWindow(startTime: string, endTime: string): string {
  const minutes = parseTimeOfDay(endTime) - parseTimeOfDay(startTime);
  return minutes < 0
    ? translate('onboarding.focusHours.overnightSummary', {
        duration: formatDuration(minutes + MINUTES_PER_DAY),
      })
    : translate('onboarding.focusHours.summary', { duration: formatDuration(minutes) });
}

export function FocusHoursField({ form }: { form: ProfileForm }): ReactElement {
  const start = useProfileField(form, 'focusStart');
  const end = useProfileField(form, 'focusEnd');

  function changeStart(time: string): void {
    start.setValue(time);
    form.clearErrors('focusEnd');
  }

  return (
    <Field hint={describeWindow(start.value, end.value)} error={end.error}>
      <HStack gap="sm" align="flex-start">
        <VStack flex>
          <TimeField
            label={translate('onboarding.focusHours.start')}
            value={start.value}
            onChange={changeStart}
          />
        </VStack>
        <VStack flex>
          <TimeField
            label={translate('onboarding.focusHours.end')}
            value={end.value}
            onChange={end.setValue}
          />
        </VStack>
      </HStack>
    </Field>
  );
}
