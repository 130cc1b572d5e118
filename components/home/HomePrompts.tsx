import type { PropsWithChildren, ReactElement } from 'react';

import { BurnoutWarnings } from '@/components/burnout/BurnoutWarnings';
import { CheckInPrompt } from '@/components/burnout/CheckInPrompt';
import { ReviewPrompt } from '@/components/career/ReviewPrompt';
import { PendingDiaryPrompt } from '@/components/diary/PendingDiaryPrompt';
import { InAppReminder } from '@/components/reminders/InAppReminder';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { useToday } from '@/context/ClockContext';
import { useUnconfirmedEntries } from '@/hooks/diary/useUnconfirmedEntries';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectOfferedReminderTopic } from '@/store/reminders/remindersSelectors';

import { PromptList } from './PromptList';

/** Older entries move up as the newer ones are confirmed. */
const MAX_DIARY_PROMPT_COUNT = 3;

/** The prompts of both modes, most important first. `children` are the mode's own. */
export function HomePrompts({ children }: PropsWithChildren): ReactElement {
  const today = useToday();
  const offeredTopic = useAppSelector((state) => selectOfferedReminderTopic(state, today));
  const entries = useUnconfirmedEntries().slice(0, MAX_DIARY_PROMPT_COUNT);

  return (
    <PromptList>
      <BurnoutWarnings />
      {entries.map((entry) => (
        <PendingDiaryPrompt key={entry.id} entry={entry} />
      ))}
      <CheckInPrompt />
      <InAppReminder />
      <ReviewPrompt />
      {children}
      {offeredTopic && <ReminderOffer topic={offeredTopic} />}
    </PromptList>
  );
}
