import type { ReactElement } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import {
  REMINDER_KINDS_BY_TOPIC,
  type ReminderTopic,
} from '@/domain/reminders/reminderPreferences';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectIsReminderTopicDecided } from '@/store/reminders/remindersSelectors';
import { disableReminders, enableReminders } from '@/store/reminders/remindersThunks';

/** Offers the reminders of `topic` until the user accepts or dismisses them. */
export function ReminderOffer({ topic }: { topic: ReminderTopic }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { isDemo } = useSession();
  const isDecided = useAppSelector((state) => selectIsReminderTopicDecided(state, topic));
  const kinds = REMINDER_KINDS_BY_TOPIC[topic];

  async function acceptOffer(): Promise<void> {
    const permission = await dispatch(enableReminders(kinds));
    showToast({
      message: getText(
        permission === 'granted' ? 'reminders.offer.enabled' : 'reminders.offer.enabledInApp',
      ),
      actionLabel: getText('reminders.offer.openSettings'),
      onAction: () => navigation.navigate('ReminderSettings'),
    });
  }

  if (isDecided || isDemo) return null;
  return (
    <PromptCard
      icon="notifications-outline"
      title={getText('reminders.offer.accept')}
      message={getText(`reminders.offer.${topic}`)}
      onPress={acceptOffer}
      onDismiss={() => dispatch(disableReminders(kinds))}
    />
  );
}
