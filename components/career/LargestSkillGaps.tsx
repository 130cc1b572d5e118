import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

import { SkillGapRow } from './SkillGapRow';

const VISIBLE_SKILL_COUNT = 3;

export function LargestSkillGaps(): ReactElement {
  const navigation = useAppNavigation();
  const skillGaps = useAppSelector(selectPlanSkillGaps);
  const unratedCount = skillGaps.filter((skillGap) => !skillGap.isSelfRated).length;

  return (
    <RowGroup
      title={getText('career.skills.title')}
      footnote={
        unratedCount > 0 ? getText('career.skills.unrated', { count: unratedCount }) : undefined
      }
      actionLabel={getText('career.seeAll')}
      actionAccessibilityLabel={getText('career.skills.seeAll')}
      onAction={() => navigation.navigate('SkillGaps')}
    >
      {skillGaps.slice(0, VISIBLE_SKILL_COUNT).map((skillGap) => (
        <SkillGapRow
          key={skillGap.id}
          skillGap={skillGap}
          onPress={() => navigation.navigate('SkillEditor', { skillGapId: skillGap.id })}
        />
      ))}
      {skillGaps.length === 0 && (
        <Row
          icon="add"
          title={getText('career.skills.add')}
          onPress={() => navigation.navigate('SkillEditor')}
        />
      )}
    </RowGroup>
  );
}
