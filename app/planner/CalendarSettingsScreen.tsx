import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { CalendarList } from '@/components/planner/CalendarList';
import { Screen } from '@/components/Screen';
import { translate } from '@/i18n/translate';

export function CalendarSettingsScreen(): ReactElement {
  return (
    <Screen title={translate('planner.calendar.title')} leading="back">
      <CalendarList />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={translate('planner.calendar.privacy')}
      />
      <Banner
        tone="neutral"
        icon="create-outline"
        message={translate('planner.calendar.manualHint')}
      />
    </Screen>
  );
}
