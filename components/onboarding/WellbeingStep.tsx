import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { VStack } from '@/components/VStack';
import { getText } from '@/i18n/getText';

interface WellbeingStepProps {
  hasConsent: boolean;
  onConsentChange: (hasConsent: boolean) => void;
}

export function WellbeingStep({ hasConsent, onConsentChange }: WellbeingStepProps): ReactElement {
  return (
    <VStack>
      <Banner
        tone="neutral"
        icon="medkit-outline"
        message={getText('onboarding.wellbeing.disclaimer')}
      />
      <Card tone={hasConsent ? 'accent' : undefined}>
        <Checkbox
          label={getText('onboarding.wellbeing.consent')}
          description={getText('onboarding.wellbeing.consentDetail')}
          isChecked={hasConsent}
          onChange={onConsentChange}
        />
      </Card>
      <AppText variant="caption">{getText('onboarding.wellbeing.optional')}</AppText>
    </VStack>
  );
}
