import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { hasEvidence } from '@/domain/promotion/evidence';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectEvidence } from '@/store/promotion/evidenceSelectors';

export function PromotionCaseRow(): ReactElement {
  const navigation = useAppNavigation();
  const { skills } = useAppSelector(selectEvidence);
  const coveredCount = skills.filter(hasEvidence).length;

  return (
    <Row
      icon="document-text-outline"
      title={getText('promotion.title')}
      subtitle={
        coveredCount > 0
          ? getText('promotion.coverage', { coveredCount, skillCount: skills.length })
          : getText('promotion.description')
      }
      onPress={() => navigation.navigate('PromotionCase')}
    />
  );
}
