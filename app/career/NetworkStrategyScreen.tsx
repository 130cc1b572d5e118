import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { NetworkItemRow } from '@/components/career/NetworkItemRow';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectPlanNetworkItems } from '@/store/career/careerSelectors';

export function NetworkStrategyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const networkItems = useAppSelector(selectPlanNetworkItems);

  return (
    <Screen
      title={getText('career.network.title')}
      leading="back"
      footer={
        <Button
          icon="add"
          label={getText('career.network.add')}
          onPress={() => navigation.navigate('NetworkItemEditor')}
        />
      }
    >
      {networkItems.length > 0 ? (
        <>
          <AppText variant="secondary">{getText('career.network.intro')}</AppText>
          <RowGroup>
            {networkItems.map((item) => (
              <NetworkItemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="people-outline"
          title={getText('career.network.emptyTitle')}
          message={getText('career.network.emptyMessage')}
        />
      )}
    </Screen>
  );
}
