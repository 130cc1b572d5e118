import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { useToday } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectConversation } from '@/store/coach/coachSelectors';
import { spacing } from '@/theme/spacing';

const OPENER_TOPICS = ['week', 'skills', 'sponsors', 'step', 'wellbeing'] as const;
/** A shorter window cannot show a whole step card above the openers. */
const MIN_WINDOW_HEIGHT_WITH_STEP = 720;

/** Suggested messages. The on-device coach can answer each of them too. */
export function Openers({ onSelect }: { onSelect: (text: string) => void }): ReactElement | null {
  const today = useToday();
  const { height } = useWindowDimensions();
  const isStepNewest = useAppSelector(
    (state) => selectConversation(state, today)[0]?.type === 'activeStep',
  );
  const texts = OPENER_TOPICS.map((topic) => getText(`coach.openers.${topic}`));

  if (isStepNewest && height < MIN_WINDOW_HEIGHT_WITH_STEP) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {texts.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends across the footer's side padding, so that the chips scroll to the screen's edge.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
