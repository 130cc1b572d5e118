import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { hasEvidence } from '@/domain/promotion/evidence';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectEvidence } from '@/store/promotion/evidenceSelectors';

export function PromotionCaseRow(): ReactElement {
  const navigation = useAppNavigation();
  const { skills } = useAppSelector(selectEvidence);
  const coveredCount = skills.filter(hasEvidence).length;

  return (
    <Row
      icon="document-text-outline"
      title={translate('promotion.title')}
      subtitle={
        coveredCount > 0
          ? translate('promotion.coverage', { coveredCount, skillCount: skills.length })
          : translate('promotion.description')
      }
      onPress={() => navigation.navigate('PromotionCase')}
    />
  );
}
