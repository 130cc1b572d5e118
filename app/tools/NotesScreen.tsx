import { type ReactElement, useDeferredValue, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { VStack } from '@/components/VStack';
import { NoteList } from '@/components/tools/NoteList';
import { type NoteFilter, searchNoteCards } from '@/domain/tools/notes';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useNoteCards } from '@/hooks/tools/useNoteCards';
import { getText } from '@/i18n/getText';

const NOTE_FILTERS: readonly NoteFilter[] = ['all', 'win', 'diary', 'step'];

export function NotesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { cards: allCards, isPartial } = useNoteCards();
  const [filter, setFilter] = useState<NoteFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const cards = searchNoteCards(allCards, filter, deferredQuery);
  const countText = isPartial
    ? getText('common.loading')
    : getText('tools.notes.count', { count: cards.length });

  function clearFilters(): void {
    setFilter('all');
    setQuery('');
  }

  const header = (
    <VStack gap="xs">
      <TextField
        label={getText('tools.notes.search')}
        placeholder={getText('tools.notes.search')}
        isLabelHidden
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          query === '' ? undefined : (
            <IconButton
              icon="close-circle"
              color="textMuted"
              accessibilityLabel={getText('tools.notes.clearSearch')}
              onPress={() => setQuery('')}
            />
          )
        }
      />
      <SegmentedControl
        accessibilityLabel={getText('tools.notes.filterLabel')}
        options={NOTE_FILTERS.map((value) => ({
          value,
          label: getText(`tools.notes.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </VStack>
  );
  const emptyState =
    allCards.length === 0 ? (
      <EmptyState
        icon="albums-outline"
        title={getText('tools.notes.emptyTitle')}
        message={getText('tools.notes.emptyMessage')}
        actionLabel={getText('tools.wins.add')}
        onAction={() => navigation.navigate('WinEditor')}
      />
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title={getText('tools.notes.noMatchTitle')}
        message={getText('tools.notes.noMatchMessage')}
        actionLabel={getText('tools.notes.showAll')}
        onAction={clearFilters}
      />
    );

  return (
    <Screen
      title={getText('tools.notes.title')}
      subtitle={allCards.length > 0 ? countText : undefined}
      leading="back"
      header={allCards.length > 0 && header}
      isScrollable={false}
    >
      {/* The key returns the list to its top when the results change. */}
      <NoteList key={`${filter}/${deferredQuery}`} cards={cards} emptyState={emptyState} />
    </Screen>
  );
}
