import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { CalendarList } from '@/components/planner/CalendarList';
import { Screen } from '@/components/Screen';
import { getText } from '@/i18n/getText';

export function CalendarSettingsScreen(): ReactElement {
  return (
    <Screen title={getText('planner.calendar.title')} leading="back">
      <CalendarList />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={getText('planner.calendar.privacy')}
      />
      <Banner
        tone="neutral"
        icon="create-outline"
        message={getText('planner.calendar.manualHint')}
      />
    </Screen>
  );
}
