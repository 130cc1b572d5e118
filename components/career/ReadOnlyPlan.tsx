import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import type { PlanDraft } from '@/domain/career/generatePlan';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

import { SkillGapRow } from './SkillGapRow';
import { StagedTimeline } from './StagedTimeline';
import { TimelineItem } from './TimelineItem';

/** The whole content of a draft or of a past plan. */
export function ReadOnlyPlan({ milestones, skillGaps, networkStrategy }: PlanDraft): ReactElement {
  return (
    <>
      <StagedTimeline
        milestones={milestones}
        renderMilestone={(milestone, isLast) => (
          <TimelineItem key={milestones.indexOf(milestone)} milestone={milestone} isLast={isLast} />
        )}
      />
      {skillGaps.length > 0 && (
        <RowGroup title={getText('career.skills.title')}>
          {skillGaps.map((skillGap, index) => (
            <SkillGapRow key={index} skillGap={skillGap} />
          ))}
        </RowGroup>
      )}
      {networkStrategy.length > 0 && (
        <RowGroup title={getText('career.network.title')}>
          {networkStrategy.map((text, index) => (
            <AppText key={index} style={styles.networkItem}>
              {text}
            </AppText>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  networkItem: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
