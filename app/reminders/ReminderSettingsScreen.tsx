import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { NotificationStatusBanner } from '@/components/reminders/NotificationStatusBanner';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { DAILY_REMINDER_KINDS, STEP_REMINDER_KINDS } from '@/domain/reminders/reminderPreferences';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectIsWeekendIncluded, setIsWeekendIncluded } from '@/store/reminders/remindersSlice';

export function ReminderSettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isWeekendIncluded = useAppSelector(selectIsWeekendIncluded);

  return (
    <Screen title={getText('reminders.title')} leading="back">
      <AppText variant="secondary">{getText('reminders.settings.privacy')}</AppText>
      <NotificationStatusBanner />
      <RowGroup
        title={getText('reminders.settings.stepsTitle')}
        footnote={getText('reminders.settings.stepsFootnote')}
      >
        {STEP_REMINDER_KINDS.map((kind) => (
          <ReminderRow key={kind} kind={kind} />
        ))}
      </RowGroup>
      <RowGroup
        title={getText('reminders.settings.dailyTitle')}
        footnote={getText('reminders.settings.dailyFootnote')}
      >
        {DAILY_REMINDER_KINDS.map((kind) => (
          <ReminderRow key={kind} kind={kind} />
        ))}
        <SwitchRow
          icon="calendar-outline"
          title={getText('reminders.settings.weekends')}
          isOn={isWeekendIncluded}
          onChange={(isOn) => dispatch(setIsWeekendIncluded(isOn))}
        />
      </RowGroup>
      <RowGroup title={getText('reminders.settings.planTitle')}>
        <ReminderRow kind="review" />
      </RowGroup>
    </Screen>
  );
}
