import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useToday } from '@/context/ClockContext';
import { useOpenReminder } from '@/hooks/reminders/useOpenReminder';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLocalTime } from '@/hooks/useLocalTime';
import { translate } from '@/i18n/translate';
import {
  selectBannerReminderKind,
  selectOfferedReminderTopic,
} from '@/store/reminders/remindersSelectors';
import { dismissReminder } from '@/store/reminders/remindersSlice';

import { ReminderOffer } from './ReminderOffer';

/** At most one banner on Home: a reminder that could not be a notification, or else an offer. */
export function InAppReminders(): ReactElement | null {
  const dispatch = useAppDispatch();
  const openReminder = useOpenReminder();
  const today = useToday();
  const localTime = useLocalTime();
  const kind = useAppSelector((state) => selectBannerReminderKind(state, today, localTime));
  const offeredTopic = useAppSelector((state) => selectOfferedReminderTopic(state, today));

  if (kind === null) return offeredTopic && <ReminderOffer topic={offeredTopic} />;

  return (
    <Banner
      tone="accent"
      icon="notifications-outline"
      message={translate(`reminders.inApp.${kind}.message`)}
      // The step is already on Home, so its reminder has nothing to open.
      actionLabel={kind === 'step' ? undefined : translate(`reminders.inApp.${kind}.action`)}
      onAction={() => openReminder(kind)}
      onDismiss={() => dispatch(dismissReminder({ kind, day: today }))}
    />
  );
}
