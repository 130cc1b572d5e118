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
import { getText } from '@/i18n/getText';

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
    <Screen leading="back" title={getText('privacy.screen.title')}>
      <Card variant="featured" gap="xxs" title={getText('privacy.screen.promiseTitle')}>
        <AppText variant="secondary">{getText('privacy.screen.promise')}</AppText>
      </Card>
      {!isDemo && (
        <RowGroup title={getText('privacy.consents.title')}>
          <WellbeingConsentRow />
          <AiConsentRow />
        </RowGroup>
      )}
      <VStack>
        <SectionHeader title={getText('privacy.screen.dataTitle')} />
        {DESTINATIONS.map(({ name, icon }) => (
          <Card key={name}>
            <HStack gap="sm">
              <IconTile icon={icon} />
              <AppText role="heading" variant="bodyStrong" flex>
                {getText(`privacy.screen.${name}Title`, { provider: config.aiProviderName })}
              </AppText>
            </HStack>
            <AppText variant="secondary">{getText(`privacy.screen.${name}`)}</AppText>
          </Card>
        ))}
        <Banner tone="neutral" message={getText('privacy.screen.codeNamesNote')} />
      </VStack>
    </Screen>
  );
}
