import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { RecordSyncMarker } from '@/components/sync/RecordSyncMarker';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatRelativeDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectRecentDiaryEntries } from '@/store/diary/diarySelectors';

const MAX_ENTRY_COUNT = 5;
/** More than two lines hold, so that a screen reader does not read a whole transcript. */
const EXCERPT_LENGTH = 200;

export function RecentEntries(): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const entries = useAppSelector((state) => selectRecentDiaryEntries(state, today));
  const confirmedEntries = entries.filter(({ status }) => status === 'confirmed');
  if (confirmedEntries.length === 0) return null;

  return (
    <VStack gap="xs">
      <SectionHeader
        title={getText('diary.home.recent')}
        actionLabel={getText('diary.home.seeAll')}
        actionAccessibilityLabel={getText('diary.home.seeAllLabel')}
        onAction={() => navigation.navigate('Notes')}
      />
      {confirmedEntries.slice(0, MAX_ENTRY_COUNT).map(({ id, date, summary, transcript }) => (
        <Card key={id} gap="xxs" onPress={() => navigation.navigate('DiaryEntry', { entryId: id })}>
          <HStack>
            <AppText variant="bodyStrong" flex>
              {formatRelativeDay(date, today)}
            </AppText>
            <RecordSyncMarker collection="diaryEntries" id={id} />
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </HStack>
          <AppText variant="secondary" numberOfLines={2}>
            {(summary || transcript).slice(0, EXCERPT_LENGTH)}
          </AppText>
        </Card>
      ))}
    </VStack>
  );
}
