import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { OnboardingStepContent } from '@/components/onboarding/OnboardingStepContent';
import { PageHeading } from '@/components/PageHeading';
import { Screen } from '@/components/Screen';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getText } from '@/i18n/getText';

export function OnboardingScreen(): ReactElement {
  const onboarding = useOnboarding();
  const { step, stepNumber, stepCount, isSubmitting, goToNextStep, goToPreviousStep } = onboarding;
  const title = getText(`onboarding.${step}.title`);
  useAnnouncement(title);

  return (
    <Screen
      scrollKey={onboarding.scrollKey}
      header={
        <OnboardingHeader stepNumber={stepNumber} stepCount={stepCount} onBack={goToPreviousStep} />
      }
      footer={
        <Button label={getText('common.continue')} isBusy={isSubmitting} onPress={goToNextStep} />
      }
    >
      <PageHeading title={title} description={getText(`onboarding.${step}.description`)} />
      <OnboardingStepContent onboarding={onboarding} />
    </Screen>
  );
}
