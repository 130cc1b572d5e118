import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

import { SkillGapRow } from './SkillGapRow';

const VISIBLE_SKILL_COUNT = 3;

export function LargestSkillGaps(): ReactElement {
  const navigation = useAppNavigation();
  const skillGaps = useAppSelector(selectPlanSkillGaps);
  const unratedCount = skillGaps.filter((skillGap) => !skillGap.isSelfRated).length;

  return (
    <RowGroup
      title={translate('career.skills.title')}
      footnote={
        unratedCount > 0 ? translate('career.skills.unrated', { count: unratedCount }) : undefined
      }
      actionLabel={translate('career.seeAll')}
      actionAccessibilityLabel={translate('career.skills.seeAll')}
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
          title={translate('career.skills.add')}
          onPress={() => navigation.navigate('SkillEditor')}
        />
      )}
    </RowGroup>
  );
}
