import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { LIST_WINDOW_SIZE, listContentStyle } from '@/components/Screen';
import { VStack } from '@/components/VStack';
import { DiaryNote } from '@/components/tools/DiaryNote';
import { StepNote } from '@/components/tools/StepNote';
import { WinNote } from '@/components/tools/WinNote';
import { useToday } from '@/context/ClockContext';
import type { NoteCard } from '@/domain/tools/notes';
import { formatRelativeDay } from '@/i18n/format';
import { spacing } from '@/theme/spacing';

/** About one screenful, so that the first render stays short. */
const INITIAL_CARD_COUNT = 4;

interface NoteListProps {
  /** Ordered by day. */
  cards: readonly NoteCard[];
  emptyState: ReactElement;
}

/** One flat list with inline day headings, because `SectionList` slows down with many sections. */
export function NoteList({ cards, emptyState }: NoteListProps): ReactElement {
  const today = useToday();

  return (
    <FlatList
      data={cards}
      keyExtractor={({ kind, record }) => `${kind}/${record.id}`}
      renderItem={({ item: card, index }) => (
        <VStack gap="xs">
          {card.day !== cards[index - 1]?.day && (
            <AppText
              role="heading"
              variant="overline"
              color="textSecondary"
              style={index > 0 && styles.laterHeading}
            >
              {formatRelativeDay(card.day, today)}
            </AppText>
          )}
          {card.kind === 'win' && <WinNote win={card.record} />}
          {card.kind === 'diary' && <DiaryNote entry={card.record} />}
          {card.kind === 'step' && <StepNote step={card.record} />}
        </VStack>
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({ laterHeading: { marginTop: spacing.sm } });
