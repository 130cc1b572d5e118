import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
import { selectProfile } from '@/store/profile/profileSelectors';

/** For the screens that Tools or a reminder can open before a plan exists. */
export function NoPlanState({ message }: { message?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { currentLevel, targetLevel } = useAppSelector(selectProfile);

  return (
    <EmptyState
      icon="flag-outline"
      title={translate('career.noPlan.title')}
      message={message ?? translate('career.noPlan.message')}
      actionLabel={translate('career.empty.build')}
      onAction={() => navigation.replace('PlanDraft', { currentLevel, targetLevel })}
    />
  );
}
