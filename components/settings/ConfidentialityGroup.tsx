import type { ReactElement } from 'react';

import { AppLockRow } from '@/components/privacy/AppLockRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { translate } from '@/i18n/translate';

export function ConfidentialityGroup(): ReactElement {
  const navigation = useAppNavigation();
  const { isDemo } = useSession();

  return (
    <RowGroup title={translate('settings.confidentiality.title')}>
      <Row
        icon="business-outline"
        title={translate('privacy.clients.title')}
        subtitle={translate('settings.confidentiality.clientsSubtitle')}
        onPress={() => navigation.navigate('Clients')}
      />
      <Row
        icon="receipt-outline"
        title={translate('privacy.requestLog.title')}
        subtitle={translate('settings.confidentiality.requestLogSubtitle')}
        onPress={() => navigation.navigate('RequestLog')}
      />
      <Row
        icon="shield-checkmark-outline"
        title={translate('privacy.screen.title')}
        subtitle={translate('settings.confidentiality.privacySubtitle')}
        onPress={() => navigation.navigate('Privacy')}
      />
      {!isDemo && <AppLockRow />}
    </RowGroup>
  );
}
