import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { translate } from '@/i18n/translate';

/** For the screens that Tools or a reminder can open before a plan exists. */
export function NoPlanState(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="flag-outline"
      title={translate('career.noPlan.title')}
      message={translate('career.noPlan.message')}
      actionLabel={translate('career.noPlan.action')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Career' })}
    />
  );
}
