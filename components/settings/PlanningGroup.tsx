import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { formatDuration, formatTime } from '@/i18n/format';
import { translate } from '@/i18n/translate';
import { selectProfile } from '@/store/profile/profileSelectors';
import { saveProfile } from '@/store/profile/profileThunks';

export function PlanningGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isDemo } = useSession();
  const profile = useAppSelector(selectProfile);

  return (
    <RowGroup title={translate('settings.planning.title')}>
      <SwitchRow
        icon="mic-outline"
        title={translate('settings.planning.diaryMode')}
        subtitle={translate('settings.planning.diaryModeSubtitle')}
        isOn={profile.mode === 'diary'}
        onChange={(isOn) => dispatch(saveProfile({ mode: isOn ? 'diary' : 'planner' }))}
      />
      <Row
        icon="time-outline"
        title={translate('settings.planning.workingDay')}
        subtitle={translate('settings.planning.workingDaySubtitle', {
          start: formatTime(profile.focusStart),
          end: formatTime(profile.focusEnd),
          capacity: formatDuration(profile.dailyCapacityMin),
        })}
        onPress={() => navigation.navigate('ProfileSettings', { section: 'workingDay' })}
      />
      {!isDemo && (
        <Row
          icon="calendar-outline"
          title={translate('settings.planning.calendar')}
          subtitle={translate('settings.planning.calendarSubtitle')}
          onPress={() => navigation.navigate('CalendarSettings')}
        />
      )}
      {!isDemo && (
        <Row
          icon="notifications-outline"
          title={translate('settings.planning.reminders')}
          subtitle={translate('settings.planning.remindersSubtitle')}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
      )}
    </RowGroup>
  );
}
