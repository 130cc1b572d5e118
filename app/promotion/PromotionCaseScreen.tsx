import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { NoPlanState } from '@/components/career/NoPlanState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { EvidenceSummary } from '@/components/promotion/EvidenceSummary';
import { SkillEvidenceRow } from '@/components/promotion/SkillEvidenceRow';
import { hasEvidence } from '@/domain/promotion/evidence';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectCurrentPlan } from '@/store/career/careerSelectors';
import { selectEvidence } from '@/store/promotion/evidenceSelectors';

export function PromotionCaseScreen(): ReactElement {
  const navigation = useAppNavigation();
  const plan = useAppSelector(selectCurrentPlan);
  const { skills, untaggedWins } = useAppSelector(selectEvidence);

  if (!plan) {
    return (
      <Screen title={getText('promotion.title')} leading="back">
        <NoPlanState message={getText('promotion.noPlanMessage')} />
      </Screen>
    );
  }

  const skillGroups = [
    {
      title: getText('promotion.withoutEvidence'),
      entries: skills.filter((entry) => !hasEvidence(entry)),
    },
    { title: getText('promotion.withEvidence'), entries: skills.filter(hasEvidence) },
  ].filter(({ entries }) => entries.length > 0);

  return (
    <Screen
      title={getText('promotion.title')}
      leading="back"
      footer={
        <Button
          label={getText('promotion.exportAction')}
          icon="share-outline"
          onPress={() => navigation.navigate('CaseExport')}
        />
      }
    >
      <EvidenceSummary targetLevel={plan.targetLevel} skills={skills} />
      {skillGroups.map(({ title, entries }) => (
        <RowGroup key={title} title={title}>
          {entries.map((entry) => (
            <SkillEvidenceRow key={entry.skillGap.id} {...entry} />
          ))}
        </RowGroup>
      ))}
      <RowGroup>
        {untaggedWins.length > 0 && (
          <Row
            icon="pricetags-outline"
            title={getText('promotion.untaggedWins', { count: untaggedWins.length })}
            subtitle={getText('promotion.untaggedHint')}
            onPress={() => navigation.navigate('Wins', { isUntaggedOnly: true })}
          />
        )}
        <Row
          icon="add"
          title={getText('career.skills.add')}
          subtitle={getText('promotion.addCriterionHint')}
          onPress={() => navigation.navigate('SkillEditor')}
        />
      </RowGroup>
    </Screen>
  );
}
