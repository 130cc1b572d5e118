import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { TextLink } from '@/components/TextLink';
import { VStack } from '@/components/VStack';
import { useServices } from '@/context/ServicesContext';
import { useOpenUrl } from '@/hooks/account/useOpenUrl';
import { getText } from '@/i18n/getText';

export function LegalNotice(): ReactElement {
  const { termsUrl, privacyUrl } = useServices().config;
  const openUrl = useOpenUrl();

  return (
    <VStack gap="none">
      <AppText variant="caption">{getText('auth.signUp.legal')}</AppText>
      <HStack gap="md" wrap>
        <TextLink
          role="link"
          color="textPrimary"
          label={getText('account.help.terms')}
          onPress={() => openUrl(termsUrl)}
        />
        <TextLink
          role="link"
          color="textPrimary"
          label={getText('account.help.privacyPolicy')}
          onPress={() => openUrl(privacyUrl)}
        />
      </HStack>
    </VStack>
  );
}
