import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SkillGapRow } from '@/components/career/SkillGapRow';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectPlanSkillGaps } from '@/store/career/careerSelectors';

export function SkillGapsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const skillGaps = useAppSelector(selectPlanSkillGaps);

  return (
    <Screen
      title={translate('career.skills.title')}
      leading="back"
      footer={
        <Button
          icon="add"
          label={translate('career.skills.add')}
          onPress={() => navigation.navigate('SkillEditor')}
        />
      }
    >
      {skillGaps.length > 0 ? (
        <>
          <AppText variant="secondary">{translate('career.skills.intro')}</AppText>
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
          title={translate('career.skills.emptyTitle')}
          message={translate('career.skills.emptyMessage')}
        />
      )}
    </Screen>
  );
}
