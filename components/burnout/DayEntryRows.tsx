import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { useToday } from '@/context/ClockContext';
import { checkInSchema } from '@/domain/burnout/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectRecordsOnDay } from '@/store/records/recordSelectors';

import { SLOT_ICONS } from './slotIcons';

/** The check-ins and diaries of `day`. Only today's check-ins can still be edited. */
export function DayEntryRows({ day }: { day: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const isToday = useToday() === day;
  const checkIns = useAppSelector((state) => selectRecordsOnDay(state, 'checkIns', day));
  const diaryEntries = useAppSelector((state) => selectRecordsOnDay(state, 'diaryEntries', day));
  if (checkIns.length === 0 && diaryEntries.length === 0) return null;

  const orderedCheckIns = checkInSchema.shape.slot.options.flatMap((slot) =>
    checkIns.filter((checkIn) => checkIn.slot === slot),
  );

  return (
    <RowGroup title={getText('burnout.history.entries', { day: formatDay(day, 'short') })}>
      {orderedCheckIns.map(({ id, slot, note }) => (
        <Row
          key={id}
          icon={SLOT_ICONS[slot]}
          title={getText(`burnout.checkIn.slotTitles.${slot}`)}
          subtitle={note ?? undefined}
          trailing={<RecordSyncMarker collection="checkIns" id={id} />}
          onPress={isToday ? () => navigation.navigate('CheckIn', { slot }) : undefined}
        />
      ))}
      {diaryEntries.map(({ id, summary }) => (
        <Row
          key={id}
          icon="mic-outline"
          title={getText('burnout.history.diary')}
          subtitle={summary || undefined}
          onPress={() => navigation.navigate('DiaryEntry', { entryId: id })}
        />
      ))}
    </RowGroup>
  );
}
