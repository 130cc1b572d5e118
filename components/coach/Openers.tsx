import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { translate } from '@/i18n/translate';
import { spacing } from '@/theme/spacing';

const OPENER_TOPICS = ['week', 'skills', 'sponsors', 'step', 'wellbeing'] as const;

/** Suggested messages. The on-device coach can answer each of them too. */
export function Openers({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const texts = OPENER_TOPICS.map((topic) => translate(`coach.openers.${topic}`));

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
