import type { ReactElement } from 'react';

import { BurnoutWarnings } from '@/components/burnout/BurnoutWarnings';
import { CheckInPrompt } from '@/components/burnout/CheckInPrompt';
import { HomeStepCard } from '@/components/coach/HomeStepCard';
import { DiaryHome } from '@/components/diary/DiaryHome';
import { PendingDiaryCard } from '@/components/diary/PendingDiaryCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { PlannerHome } from '@/components/planner/PlannerHome';
import { InAppReminders } from '@/components/reminders/InAppReminders';
import { Screen } from '@/components/Screen';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/store/profile/profileSelectors';

export function HomeScreen(): ReactElement {
  const mode = useAppSelector((state) => selectProfile(state).mode);

  const notices = (
    <>
      <SyncNotices />
      <InAppReminders />
    </>
  );
  const plannerHeader = (
    <>
      {notices}
      <HomeStepCard />
      <BurnoutWarnings />
      <PendingDiaryCard />
      <CheckInPrompt />
    </>
  );

  return (
    <Screen isScrollable={false} header={<HomeHeader />}>
      {mode === 'planner' ? <PlannerHome header={plannerHeader} /> : <DiaryHome header={notices} />}
    </Screen>
  );
}
