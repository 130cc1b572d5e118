import type { ReactElement } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useToday } from '@/context/ClockContext';
import { useOpenReminder } from '@/hooks/reminders/useOpenReminder';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLocalTime } from '@/hooks/useLocalTime';
import { getText } from '@/i18n/getText';
import { selectInAppReminderKind } from '@/store/reminders/remindersSelectors';
import { dismissReminder } from '@/store/reminders/remindersSlice';

/** The due reminder that could not be a notification. */
export function InAppReminder(): ReactElement | null {
  const dispatch = useAppDispatch();
  const openReminder = useOpenReminder();
  const today = useToday();
  const localTime = useLocalTime();
  const kind = useAppSelector((state) => selectInAppReminderKind(state, today, localTime));

  if (kind === null) return null;

  return (
    <PromptCard
      icon="notifications-outline"
      title={getText(`reminders.inApp.${kind}.title`)}
      message={getText(`reminders.inApp.${kind}.message`)}
      // The step is already on Home, so its reminder has nothing to open.
      onPress={kind === 'step' ? undefined : () => openReminder(kind)}
      onDismiss={() => dispatch(dismissReminder({ kind, day: today }))}
    />
  );
}
