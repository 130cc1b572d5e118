import { type ReactElement, useState } from 'react';

import { CheckInForm } from '@/components/burnout/CheckInForm';
import { CheckInResult } from '@/components/burnout/CheckInResult';
import { WellbeingConsentGate } from '@/components/burnout/WellbeingConsentGate';
import { useToday } from '@/context/ClockContext';
import { getCheckInSlot } from '@/domain/burnout/checkIns';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useLocalTime } from '@/hooks/useLocalTime';
import { getText } from '@/i18n/getText';

export function CheckInScreen(): ReactElement {
  const params = useRouteParams<'CheckIn'>();
  const currentSlot = getCheckInSlot(useLocalTime());
  // The check-in keeps the day on which it was opened, even if the next day starts meanwhile.
  const [day] = useState(useToday());
  const [isSaved, setIsSaved] = useState(false);

  if (isSaved) return <CheckInResult day={day} />;
  return (
    <WellbeingConsentGate title={getText('burnout.checkIn.title')}>
      <CheckInForm
        day={day}
        initialSlot={params?.slot ?? currentSlot}
        onSaved={() => setIsSaved(true)}
      />
    </WellbeingConsentGate>
  );
}
