import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { HomePrompts } from '@/components/home/HomePrompts';
import { listContentStyle } from '@/components/Screen';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import { DAYS_PER_WEEK, getWeekStart } from '@/domain/time/days';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAdjacentWeekPreload } from '@/hooks/planner/useAdjacentWeekPreload';
import { useAgenda } from '@/hooks/planner/useAgenda';
import { useDayLoads } from '@/hooks/planner/useDayLoads';
import { useSelectedDay } from '@/hooks/planner/useSelectedDay';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

import { AgendaRow } from './AgendaRow';
import { CalendarPrompt } from './CalendarPrompt';
import { CapacityBar } from './CapacityBar';
import { CarryOverOffer } from './CarryOverOffer';
import { ContextCard } from './ContextCard';
import { FocusFilterNotice } from './FocusFilterNotice';
import { MeetingTimeSheet } from './MeetingTimeSheet';
import { WeekStrip } from './WeekStrip';

/** The rows that fit below the week strip. */
const INITIAL_ROW_COUNT = 6;

/** The scrolling body of Home in planner mode. `header` scrolls with it. */
export function PlannerHome({ header }: { header: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [day, selectDay] = useSelectedDay();
  const weekLoads = useDayLoads(getWeekStart(day), DAYS_PER_WEEK);
  const { items, currentMinute, focusFilter } = useAgenda(day);
  const [isMeetingSheetOpen, setIsMeetingSheetOpen] = useState(false);
  const dayLoad = weekLoads.find((load) => load.day === day);
  useAdjacentWeekPreload(day);

  const addTask = (): void => navigation.navigate('TaskEditor', { day });
  const editMeetingTime = (): void => setIsMeetingSheetOpen(true);

  return (
    <>
      <FlatList
        data={items}
        renderItem={({ item }) => <AgendaRow item={item} currentMinute={currentMinute} />}
        ListHeaderComponent={
          <>
            <VStack>
              {header}
              <WeekStrip
                weekLoads={weekLoads}
                selectedDay={day}
                onSelectDay={selectDay}
                onAddTask={addTask}
              />
              {dayLoad && <CapacityBar load={dayLoad} onEditMeetingTime={editMeetingTime} />}
            </VStack>
            <HomePrompts>
              {day === today && <CarryOverOffer />}
              <ContextCard />
            </HomePrompts>
            {focusFilter && <FocusFilterNotice {...focusFilter} />}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={getText('planner.agenda.emptyTitle')}
            message={getText('planner.agenda.emptyMessage')}
            actionLabel={getText('planner.agenda.emptyAction')}
            onAction={addTask}
          />
        }
        ListFooterComponent={<CalendarPrompt onEditMeetingTime={editMeetingTime} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[listContentStyle, styles.content]}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      />
      {isMeetingSheetOpen && (
        <MeetingTimeSheet day={day} onClose={() => setIsMeetingSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Rows space themselves, so that the timeline's border is continuous.
  content: { gap: spacing.none },
  header: { marginBottom: spacing.xxs },
  footer: { marginTop: spacing.sm },
});
