import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { VStack } from '@/components/VStack';
import { translate } from '@/i18n/translate';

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
        message={translate('onboarding.wellbeing.disclaimer')}
      />
      <Card tone={hasConsent ? 'accent' : undefined}>
        <Checkbox
          label={translate('onboarding.wellbeing.consent')}
          description={translate('onboarding.wellbeing.consentDetail')}
          isChecked={hasConsent}
          onChange={onConsentChange}
        />
      </Card>
      <AppText variant="caption">{translate('onboarding.wellbeing.optional')}</AppText>
    </VStack>
  );
}
