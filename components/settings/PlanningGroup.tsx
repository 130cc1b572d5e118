import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { formatDuration, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';
import { saveProfile } from '@/store/profile/profileThunks';

export function PlanningGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isDemo } = useSession();
  const profile = useAppSelector(selectProfile);

  return (
    <RowGroup title={getText('settings.planning.title')}>
      <SwitchRow
        icon="mic-outline"
        title={getText('settings.planning.diaryMode')}
        subtitle={getText('settings.planning.diaryModeSubtitle')}
        isOn={profile.mode === 'diary'}
        onChange={(isOn) => dispatch(saveProfile({ mode: isOn ? 'diary' : 'planner' }))}
      />
      <Row
        icon="time-outline"
        title={getText('settings.planning.workingDay')}
        subtitle={getText('settings.planning.workingDaySubtitle', {
          start: formatTime(profile.focusStart),
          end: formatTime(profile.focusEnd),
          capacity: formatDuration(profile.dailyCapacityMin),
        })}
        onPress={() => navigation.navigate('ProfileSettings', { section: 'workingDay' })}
      />
      {!isDemo && (
        <Row
          icon="calendar-outline"
          title={getText('settings.planning.calendar')}
          subtitle={getText('settings.planning.calendarSubtitle')}
          onPress={() => navigation.navigate('CalendarSettings')}
        />
      )}
      {!isDemo && (
        <Row
          icon="notifications-outline"
          title={getText('settings.planning.reminders')}
          subtitle={getText('settings.planning.remindersSubtitle')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      )}
    </RowGroup>
  );
}
