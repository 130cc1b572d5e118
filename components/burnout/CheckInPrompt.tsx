import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useToday } from '@/context/ClockContext';
import { getDueCheckInSlot } from '@/domain/burnout/checkIns';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocalTime } from '@/hooks/useLocalTime';
import { translate } from '@/i18n/translate';
import { selectRecordsOnDay } from '@/store/records/recordSelectors';

import { SLOT_ICONS } from './slotIcons';

/** Offers the check-in that is due, and renders nothing once it is done. */
export function CheckInPrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const time = useLocalTime();
  const checkIns = useAppSelector((state) => selectRecordsOnDay(state, 'checkIns', today));
  const slot = getDueCheckInSlot(checkIns, time);
  if (slot === null) return null;

  return (
    <RowGroup>
      <Row
        icon={SLOT_ICONS[slot]}
        title={translate(`burnout.checkIn.slotTitles.${slot}`)}
        subtitle={translate('burnout.checkIn.promptHint')}
        onPress={() => navigation.navigate('CheckIn', { slot })}
      />
    </RowGroup>
  );
}
