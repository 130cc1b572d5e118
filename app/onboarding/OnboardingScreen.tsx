import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { OnboardingStepContent } from '@/components/onboarding/OnboardingStepContent';
import { PageHeading } from '@/components/PageHeading';
import { Screen } from '@/components/Screen';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { translate } from '@/i18n/translate';

export function OnboardingScreen(): ReactElement {
  const onboarding = useOnboarding();
  const { step, stepNumber, stepCount, isSubmitting, goToNextStep, goToPreviousStep } = onboarding;
  const title = translate(`onboarding.${step}.title`);
  useAnnouncement(title);

  return (
    <Screen
      scrollKey={onboarding.scrollKey}
      header={
        <OnboardingHeader stepNumber={stepNumber} stepCount={stepCount} onBack={goToPreviousStep} />
      }
      footer={
        <Button label={translate('common.continue')} isBusy={isSubmitting} onPress={goToNextStep} />
      }
    >
      <PageHeading title={title} description={translate(`onboarding.${step}.description`)} />
      <OnboardingStepContent onboarding={onboarding} />
    </Screen>
  );
}
