import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProfile } from '@/store/profile/profileSelectors';

/** For the screens that Tools or a reminder can open before a plan exists. */
export function NoPlanState({ message }: { message?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { currentLevel, targetLevel } = useAppSelector(selectProfile);

  return (
    <EmptyState
      icon="flag-outline"
      title={getText('career.noPlan.title')}
      message={message ?? getText('career.noPlan.message')}
      actionLabel={getText('career.empty.build')}
      onAction={() => navigation.replace('PlanDraft', { currentLevel, targetLevel })}
    />
  );
}
