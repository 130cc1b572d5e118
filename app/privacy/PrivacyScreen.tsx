import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { IconTile } from '@/components/IconTile';
import { AiConsentRow } from '@/components/privacy/AiConsentRow';
import { WellbeingConsentRow } from '@/components/privacy/WellbeingConsentRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { VStack } from '@/components/VStack';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { translate } from '@/i18n/translate';

const DESTINATIONS = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'stored', icon: 'server-outline' },
  { name: 'ai', icon: 'sparkles-outline' },
  { name: 'signIn', icon: 'key-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { config } = useServices();
  const { isDemo } = useSession();

  return (
    <Screen leading="back" title={translate('privacy.screen.title')}>
      <Card variant="featured" gap="xxs" title={translate('privacy.screen.promiseTitle')}>
        <AppText variant="secondary">{translate('privacy.screen.promise')}</AppText>
      </Card>
      {!isDemo && (
        <RowGroup title={translate('privacy.consents.title')}>
          <WellbeingConsentRow />
          <AiConsentRow />
        </RowGroup>
      )}
      <VStack>
        <SectionHeader title={translate('privacy.screen.dataTitle')} />
        {DESTINATIONS.map(({ name, icon }) => (
          <Card key={name}>
            <HStack gap="sm">
              <IconTile icon={icon} />
              <AppText role="heading" variant="bodyStrong" flex>
                {translate(`privacy.screen.${name}Title`, { provider: config.aiProviderName })}
              </AppText>
            </HStack>
            <AppText variant="secondary">{translate(`privacy.screen.${name}`)}</AppText>
          </Card>
        ))}
        <Banner tone="neutral" message={translate('privacy.screen.codeNamesNote')} />
      </VStack>
    </Screen>
  );
}
