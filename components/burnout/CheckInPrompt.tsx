import type { ReactElement } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useToday } from '@/context/ClockContext';
import { getDueCheckInSlot } from '@/domain/burnout/checkIns';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocalTime } from '@/hooks/useLocalTime';
import { getText } from '@/i18n/getText';
import { selectRecordsOnDay } from '@/store/records/recordSelectors';

import { SLOT_ICONS } from './slotIcons';

/** Offers the check-in that is due, until it is done or the day has a diary entry. */
export function CheckInPrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const time = useLocalTime();
  const checkIns = useAppSelector((state) => selectRecordsOnDay(state, 'checkIns', today));
  const diaryEntries = useAppSelector((state) => selectRecordsOnDay(state, 'diaryEntries', today));
  const slot = getDueCheckInSlot(checkIns, time);
  if (slot === null || diaryEntries.length > 0) return null;

  return (
    <PromptCard
      icon={SLOT_ICONS[slot]}
      title={getText(`burnout.checkIn.slotTitles.${slot}`)}
      message={getText('burnout.checkIn.promptHint')}
      onPress={() => navigation.navigate('CheckIn', { slot })}
    />
  );
}
