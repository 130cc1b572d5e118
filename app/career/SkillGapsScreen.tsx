import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SkillGapRow } from '@/components/career/SkillGapRow';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

export function SkillGapsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const skillGaps = useAppSelector(selectPlanSkillGaps);

  return (
    <Screen
      title={getText('career.skills.title')}
      leading="back"
      footer={
        <Button
          icon="add"
          label={getText('career.skills.add')}
          onPress={() => navigation.navigate('SkillEditor')}
        />
      }
    >
      {skillGaps.length > 0 ? (
        <>
          <AppText variant="secondary">{getText('career.skills.intro')}</AppText>
          <RowGroup>
            {skillGaps.map((skillGap) => (
              <SkillGapRow
                key={skillGap.id}
                skillGap={skillGap}
                onPress={() => navigation.navigate('SkillEditor', { skillGapId: skillGap.id })}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          title={getText('career.skills.emptyTitle')}
          message={getText('career.skills.emptyMessage')}
        />
      )}
    </Screen>
  );
}
