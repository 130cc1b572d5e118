import type { Profession } from '@/domain/profile/schemas';

const BRANCH_STEPS = {
  lawyer: ['practiceAreas', 'pqe'],
  consultant: ['focusAreas', 'ladder'],
} as const;

const COMMON_STEPS = [
  'currentLevel',
  'targetLevel',
  'country',
  'focusHours',
  'mode',
  'wellbeing',
  'calendar',
] as const;

export type OnboardingStep =
  'profession' | (typeof BRANCH_STEPS)[Profession][number] | (typeof COMMON_STEPS)[number];

/** Both branches have the same length, so the step count is known before `profession` is. */
export function listOnboardingSteps(profession: Profession | null): OnboardingStep[] {
  return ['profession', ...BRANCH_STEPS[profession ?? 'lawyer'], ...COMMON_STEPS];
}
