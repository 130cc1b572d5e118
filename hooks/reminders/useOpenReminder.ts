import type { ReminderKind } from '@/domain/reminders/reminderPreferences';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

/** Returns a function that opens a reminder's screen. Coach applies the subscription lock itself. */
export function useOpenReminder(): (kind: ReminderKind) => void {
  const navigation = useAppNavigation();

  return (kind) => {
    switch (kind) {
      // Without `pop`, a second tab navigator would be pushed over any open screen.
      case 'step':
        return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      case 'followUp':
        return navigation.navigate('Tabs', { screen: 'Coach' }, { pop: true });
      case 'morningCheckIn':
        return navigation.navigate('CheckIn', { slot: 'morning' });
      case 'eveningCheckIn':
        return navigation.navigate('CheckIn', { slot: 'evening' });
      case 'diary':
        return navigation.navigate('Diary');
      case 'review':
        return navigation.navigate('PlanReview');
    }
  };
}
