import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { VStack } from '@/components/VStack';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { NoteKindLabel } from '@/components/tools/NoteKindLabel';
import { resolveSkillIds } from '@/domain/promotion/evidence';
import type { Win } from '@/domain/tools/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';
import { selectSkillIdMap } from '@/store/promotion/evidenceSelectors';

export function WinNote({ win }: { win: Win }): ReactElement {
  const navigation = useAppNavigation();
  const skillGaps = useAppSelector((state) => selectPlanSkillGaps(state));
  const skillIds = resolveSkillIds(win, useAppSelector(selectSkillIdMap));
  const taggedSkills = skillGaps.filter(({ id }) => skillIds.includes(id));
  const { result, witness } = win;

  return (
    <Card gap="xs" onPress={() => navigation.navigate('WinEditor', { winId: win.id })}>
      <NoteKindLabel kind="win">
        <RecordSyncMarker collection="wins" id={win.id} />
      </NoteKindLabel>
      <AppText variant="bodyStrong" numberOfLines={6}>
        {win.text}
      </AppText>
      {(result !== null || witness !== null) && (
        <VStack gap="none">
          {result !== null && (
            <AppText variant="secondary">{getText('tools.wins.result', { result })}</AppText>
          )}
          {witness !== null && (
            <AppText variant="secondary">{getText('tools.wins.witness', { witness })}</AppText>
          )}
        </VStack>
      )}
      {taggedSkills.length > 0 && (
        <HStack wrap>
          {taggedSkills.map(({ id, skill }) => (
            <Badge key={id} label={skill} />
          ))}
        </HStack>
      )}
    </Card>
  );
}
