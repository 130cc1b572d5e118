import type { ReactElement } from 'react';

import type { Onboarding } from '@/hooks/onboarding/useOnboarding';

import { AreasField } from './AreasField';
import { CalendarStep } from './CalendarStep';
import { CountryField } from './CountryField';
import { CurrentLevelField } from './CurrentLevelField';
import { FocusHoursField } from './FocusHoursField';
import { LadderField } from './LadderField';
import { ModeField } from './ModeField';
import { PqeField } from './PqeField';
import { ProfessionField } from './ProfessionField';
import { TargetLevelField } from './TargetLevelField';
import { WellbeingStep } from './WellbeingStep';

export function OnboardingStepContent({ onboarding }: { onboarding: Onboarding }): ReactElement {
  const { step, form, hasWellbeingConsent, setHasWellbeingConsent } = onboarding;

  switch (step) {
    case 'profession':
      return <ProfessionField form={form} />;
    case 'practiceAreas':
    case 'focusAreas':
      return <AreasField form={form} />;
    case 'pqe':
      return <PqeField form={form} autoFocus />;
    case 'ladder':
      return <LadderField form={form} />;
    case 'currentLevel':
      return <CurrentLevelField form={form} />;
    case 'targetLevel':
      return <TargetLevelField form={form} />;
    case 'country':
      return <CountryField form={form} />;
    case 'focusHours':
      return <FocusHoursField form={form} />;
    case 'mode':
      return <ModeField form={form} />;
    case 'wellbeing':
      return (
        <WellbeingStep hasConsent={hasWellbeingConsent} onConsentChange={setHasWellbeingConsent} />
      );
    case 'calendar':
      return <CalendarStep />;
  }
}
