import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useOpenUrl } from '@/hooks/account/useOpenUrl';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

import { ExportRow } from './ExportRow';
import { SignOutRow } from './SignOutRow';

/** What every user can do, with or without a profile or a subscription. */
export function AccountActions(): ReactElement {
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { isDemo } = useSession();
  const openUrl = useOpenUrl();
  const externalLinkProps = {
    hasChevron: false,
    trailing: <Icon name="open-outline" size={18} color="textMuted" />,
  };

  return (
    <>
      <RowGroup title={getText('account.help.title')}>
        <Row
          icon="call-outline"
          title={getText('account.help.support')}
          subtitle={getText('account.help.supportSubtitle')}
          onPress={() => navigation.navigate('Support')}
        />
        <Row
          {...externalLinkProps}
          icon="document-text-outline"
          title={getText('account.help.terms')}
          onPress={() => openUrl(config.termsUrl)}
        />
        <Row
          {...externalLinkProps}
          icon="document-lock-outline"
          title={getText('account.help.privacyPolicy')}
          onPress={() => openUrl(config.privacyUrl)}
        />
      </RowGroup>
      <RowGroup title={getText('account.title')}>
        <ExportRow />
        {!isDemo && <SignOutRow />}
        {!isDemo && (
          <Row
            icon="trash-outline"
            title={getText('account.deletion.title')}
            isDanger
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
    </>
  );
}
