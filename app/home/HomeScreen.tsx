import type { ReactElement } from 'react';

import { CrisisSupportCard } from '@/components/burnout/CrisisSupportCard';
import { HomeStepCard } from '@/components/coach/HomeStepCard';
import { DiaryHome } from '@/components/diary/DiaryHome';
import { HomeHeader } from '@/components/home/HomeHeader';
import { PlannerHome } from '@/components/planner/PlannerHome';
import { Screen } from '@/components/Screen';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { useUnconfirmedEntries } from '@/hooks/diary/useUnconfirmedEntries';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/store/profile/profileSelectors';

export function HomeScreen(): ReactElement {
  const mode = useAppSelector((state) => selectProfile(state).mode);
  const isCrisisDetected = useUnconfirmedEntries().some((entry) => entry.isCrisisDetected);

  const header = (
    <>
      <SyncNotices />
      {isCrisisDetected && <CrisisSupportCard />}
      <HomeStepCard />
    </>
  );

  return (
    <Screen isScrollable={false} header={<HomeHeader />}>
      {mode === 'planner' ? <PlannerHome header={header} /> : <DiaryHome header={header} />}
    </Screen>
  );
}
