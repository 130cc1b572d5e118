import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { SwitchRow } from '@/components/SwitchRow';
import { TimeField } from '@/components/TimeField';
import type { ReminderKind } from '@/domain/reminders/reminderPreferences';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectReminderPreferences, setReminderTime } from '@/store/reminders/remindersSlice';
import { disableReminders, enableReminders } from '@/store/reminders/remindersThunks';
import { spacing } from '@/theme/spacing';

const ICONS: Record<ReminderKind, IconName> = {
  step: 'footsteps-outline',
  followUp: 'chatbubble-ellipses-outline',
  morningCheckIn: 'sunny-outline',
  eveningCheckIn: 'moon-outline',
  diary: 'mic-outline',
  review: 'flag-outline',
};

interface ReminderRowProps {
  kind: ReminderKind;
  /** Defaults to the name of `kind`. */
  title?: string;
}

export function ReminderRow({ kind, title }: ReminderRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => selectReminderPreferences(state)[kind]);

  function toggleReminder(isOn: boolean): void {
    if (isOn) void dispatch(enableReminders([kind]));
    else dispatch(disableReminders([kind]));
  }

  return (
    <View>
      <SwitchRow
        icon={ICONS[kind]}
        title={title ?? getText(`reminders.settings.kind.${kind}`)}
        isOn={preference.isEnabled}
        onChange={toggleReminder}
      />
      {preference.isEnabled && (
        <View style={styles.time}>
          <TimeField
            label={getText(`reminders.settings.time.${kind}`)}
            value={preference.time}
            onChange={(time) => dispatch(setReminderTime({ kind, time }))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
