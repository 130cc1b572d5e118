import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { NoteList } from '@/components/tools/NoteList';
import { buildNoteCards } from '@/domain/tools/notes';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectEvidence } from '@/store/promotion/evidenceSelectors';
import { selectRecords } from '@/store/records/recordSelectors';

/** Lists every win, or the evidence for one skill, or the wins that have no skill yet. */
export function WinsScreen(): ReactElement {
  const { skillGapId, isUntaggedOnly = false } = useRouteParams<'Wins'>() ?? {};
  const navigation = useAppNavigation();
  const allWins = useAppSelector((state) => selectRecords(state, 'wins'));
  const { skills, untaggedWins } = useAppSelector(selectEvidence);

  const skillEvidence = skills.find(({ skillGap }) => skillGap.id === skillGapId);
  const wins = isUntaggedOnly ? untaggedWins : (skillEvidence?.wins ?? allWins);

  function openEditor(): void {
    navigation.navigate('WinEditor', { skillGapId });
  }

  const emptyState = isUntaggedOnly ? (
    <EmptyState
      icon="checkmark-done"
      title={getText('tools.wins.allTaggedTitle')}
      message={getText('tools.wins.allTaggedMessage')}
      actionLabel={getText('common.done')}
      onAction={() => navigation.goBack()}
    />
  ) : (
    <EmptyState
      icon="trophy-outline"
      title={getText('tools.wins.emptyTitle')}
      message={getText('tools.wins.emptyMessage')}
      actionLabel={getText('tools.wins.add')}
      onAction={openEditor}
    />
  );

  return (
    <Screen
      title={getText('tools.wins.title')}
      subtitle={isUntaggedOnly ? getText('tools.wins.untagged') : skillEvidence?.skillGap.skill}
      leading="back"
      footer={
        wins.length > 0 && (
          <Button icon="add" label={getText('tools.wins.add')} onPress={openEditor} />
        )
      }
      isScrollable={false}
    >
      <NoteList cards={buildNoteCards(wins, [], [])} emptyState={emptyState} />
    </Screen>
  );
}
