import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HStack } from '@/components/HStack';
import { listContentStyle, Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SponsorCard } from '@/components/sponsors/SponsorCard';
import { StatTile } from '@/components/StatTile';
import { useToday } from '@/context/ClockContext';
import { isSponsorOverdue, sortSponsorsByDueDay } from '@/domain/sponsors/contactSchedule';
import { SUPPORTING_STANCES } from '@/domain/sponsors/schemas';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectRecords } from '@/store/records/recordSelectors';

export function SponsorsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const sponsors = sortSponsorsByDueDay(
    useAppSelector((state) => selectRecords(state, 'sponsors')),
  );

  if (sponsors.length === 0) {
    return (
      <Screen leading="back" title={getText('sponsors.title')}>
        <EmptyState
          icon="people-outline"
          title={getText('sponsors.emptyTitle')}
          message={getText('sponsors.emptyMessage')}
          actionLabel={getText('sponsors.add')}
          onAction={() => navigation.navigate('SponsorEditor')}
        />
      </Screen>
    );
  }

  const supporterCount = sponsors.filter(({ stance }) =>
    SUPPORTING_STANCES.includes(stance),
  ).length;
  const overdueSponsors = sponsors.filter((sponsor) => isSponsorOverdue(sponsor, today));
  const otherSponsors = sponsors.filter((sponsor) => !isSponsorOverdue(sponsor, today));
  const sections = [
    { key: 'overdue', title: getText('sponsors.sections.overdue'), data: overdueSponsors },
    { key: 'inTouch', title: getText('sponsors.sections.inTouch'), data: otherSponsors },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen
      leading="back"
      title={getText('sponsors.title')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={getText('sponsors.add')}
          onPress={() => navigation.navigate('SponsorEditor')}
        />
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={(sponsor) => sponsor.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <HStack gap="sm" align="stretch">
            <StatTile
              label={getText('sponsors.summary.supporters')}
              value={getText('sponsors.summary.supporterCount', {
                supporterCount,
                totalCount: sponsors.length,
              })}
            />
            <StatTile
              label={getText('sponsors.summary.overdue')}
              value={String(overdueSponsors.length)}
              color={overdueSponsors.length > 0 ? 'warning' : undefined}
            />
          </HStack>
        }
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item: sponsor }) => (
          <SponsorCard
            sponsor={sponsor}
            onEdit={() => navigation.navigate('SponsorEditor', { sponsorId: sponsor.id })}
          />
        )}
      />
    </Screen>
  );
}
