import type { ReactElement } from 'react';

import { AppLockRow } from '@/components/privacy/AppLockRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

export function ConfidentialityGroup(): ReactElement {
  const navigation = useAppNavigation();
  const { isDemo } = useSession();

  return (
    <RowGroup title={getText('settings.confidentiality.title')}>
      <Row
        icon="business-outline"
        title={getText('privacy.clients.title')}
        subtitle={getText('settings.confidentiality.clientsSubtitle')}
        onPress={() => navigation.navigate('Clients')}
      />
      <Row
        icon="receipt-outline"
        title={getText('privacy.requestLog.title')}
        subtitle={getText('settings.confidentiality.requestLogSubtitle')}
        onPress={() => navigation.navigate('RequestLog')}
      />
      <Row
        icon="shield-checkmark-outline"
        title={getText('privacy.screen.title')}
        subtitle={getText('settings.confidentiality.privacySubtitle')}
        onPress={() => navigation.navigate('Privacy')}
      />
      {!isDemo && <AppLockRow />}
    </RowGroup>
  );
}
