import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { listOnboardingSteps, type OnboardingStep } from '@/domain/onboarding/steps';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useZodForm } from '@/hooks/useZodForm';
import { completeOnboarding } from '@/store/onboarding/onboardingThunks';

import {
  getInitialFormValues,
  type ProfileForm,
  profileFormSchema,
  type ProfileFormValues,
} from './profileForm';

const FIELD_NAMES_BY_STEP: Record<OnboardingStep, (keyof ProfileFormValues)[]> = {
  profession: ['profession'],
  practiceAreas: ['areas', 'typedArea'],
  pqe: ['pqeYears'],
  focusAreas: ['areas', 'typedArea'],
  ladder: ['ladder'],
  currentLevel: ['currentLevel'],
  targetLevel: ['targetLevel'],
  country: ['country'],
  focusHours: ['focusStart', 'focusEnd'],
  mode: ['mode'],
  wellbeing: [],
  calendar: [],
};

const TEXT_FIELD_NAMES = ['typedArea', 'pqeYears'] as const;

export interface Onboarding {
  form: ProfileForm;
  step: OnboardingStep;
  stepNumber: number;
  stepCount: number;
  /** Changes when the screen should scroll to its top, where a missing choice is reported. */
  scrollKey: string;
  hasWellbeingConsent: boolean;
  setHasWellbeingConsent: (hasConsent: boolean) => void;
  isSubmitting: boolean;
  goToNextStep: () => Promise<void>;
  goToPreviousStep: () => void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const form = useZodForm(profileFormSchema, getInitialFormValues(getLocales()[0].regionCode));
  const profession = useWatch({ control: form.control, name: 'profession' });
  const { isSubmitting } = useFormState({ control: form.control });
  const [stepIndex, setStepIndex] = useState(0);
  const [scrollResetCount, setScrollResetCount] = useState(0);
  const [hasWellbeingConsent, setHasWellbeingConsent] = useState(false);

  const steps = listOnboardingSteps(profession);
  const step = steps[stepIndex] ?? 'profession';
  const submitAnswers = form.handleSubmit((answers) =>
    dispatch(completeOnboarding(answers, hasWellbeingConsent)),
  );

  async function goToNextStep(): Promise<void> {
    if (stepIndex === steps.length - 1) {
      await submitAnswers();
    } else if (await form.trigger(FIELD_NAMES_BY_STEP[step])) {
      setStepIndex(stepIndex + 1);
    } else if (!TEXT_FIELD_NAMES.some((name) => form.getFieldState(name).invalid)) {
      setScrollResetCount(scrollResetCount + 1);
    }
  }

  function goToPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  useAndroidBack(stepIndex > 0, goToPreviousStep);

  return {
    form,
    step,
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    scrollKey: `${step}-${scrollResetCount}`,
    hasWellbeingConsent,
    setHasWellbeingConsent,
    isSubmitting,
    goToNextStep,
    goToPreviousStep,
  };
}
