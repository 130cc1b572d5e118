import type { ReactElement } from 'react';

import { AccountActions } from '@/components/account/AccountActions';
import { DeferredContent } from '@/components/DeferredContent';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ConfidentialityGroup } from '@/components/settings/ConfidentialityGroup';
import { DemoExitCard } from '@/components/settings/DemoExitCard';
import { PlanningGroup } from '@/components/settings/PlanningGroup';
import { ProfileGroup } from '@/components/settings/ProfileGroup';
import { ProfileSummaryCard } from '@/components/settings/ProfileSummaryCard';
import { SubscriptionRow } from '@/components/settings/SubscriptionRow';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { useSession } from '@/context/SessionContext';
import { getText } from '@/i18n/getText';

export function SettingsScreen(): ReactElement {
  const { isDemo } = useSession();

  return (
    <Screen leading="back" title={getText('settings.title')}>
      {isDemo ? <DemoExitCard /> : <ProfileSummaryCard />}
      <ProfileGroup />
      <PlanningGroup />
      <DeferredContent>
        <ConfidentialityGroup />
        {!isDemo && (
          <RowGroup title={getText('settings.service.title')}>
            <SubscriptionRow />
            <SyncStatusRow />
          </RowGroup>
        )}
        <AccountActions />
      </DeferredContent>
    </Screen>
  );
}
