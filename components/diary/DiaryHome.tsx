import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { DayScoreCard } from '@/components/burnout/DayScoreCard';
import { HighScoreNotice } from '@/components/burnout/HighScoreNotice';
import { HomePrompts } from '@/components/home/HomePrompts';
import { listContentStyle } from '@/components/Screen';
import { useToday } from '@/context/ClockContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveWarnings, selectLastWeekScores } from '@/store/burnout/burnoutSelectors';

import { RecentEntries } from './RecentEntries';
import { TodayDiaryCard } from './TodayDiaryCard';

/** The scrolling body of Home in diary mode. `header` scrolls with it. */
export function DiaryHome({ header }: { header: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  // Until today has a score, the gauge shows the latest one of the last week, with its date.
  const scoreDay =
    useAppSelector((state) => selectLastWeekScores(state, today).at(-1)?.date) ?? today;
  const warnings = useAppSelector((state) => selectActiveWarnings(state, today));

  return (
    <ScrollView
      contentContainerStyle={listContentStyle}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
    >
      {header}
      <DayScoreCard day={scoreDay} onPress={() => navigation.navigate('BurnoutHistory')} />
      <View>
        <TodayDiaryCard />
        <HomePrompts />
      </View>
      {!warnings.includes('sustained_high') && <HighScoreNotice day={scoreDay} />}
      <RecentEntries />
    </ScrollView>
  );
}
