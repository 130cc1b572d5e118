import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { getLevelLabel } from '@/content/career/ladders';
import { hasEvidence, type SkillEvidence } from '@/domain/promotion/evidence';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

interface EvidenceSummaryProps {
  targetLevel: string;
  skills: readonly SkillEvidence[];
}

export function EvidenceSummary({ targetLevel, skills }: EvidenceSummaryProps): ReactElement {
  const { country } = useAppSelector(selectProfile);
  const skillCount = skills.length;
  const coveredCount = skills.filter(hasEvidence).length;

  return (
    <Card
      variant="featured"
      leadIn={getText('promotion.leadIn', { level: getLevelLabel(targetLevel, country) })}
      title={getText('promotion.coverage', { coveredCount, skillCount })}
    >
      <ProgressBar ratio={coveredCount / skillCount} height={8} accessibilityLabel={null} />
      <AppText variant="secondary">
        {getText(
          coveredCount < skillCount ? 'promotion.coverageHint' : 'promotion.coverageCompleteHint',
        )}
      </AppText>
    </Card>
  );
}
