import {
  CONSENT_VERSION,
  DEFAULT_DAILY_CAPACITY_MINUTES,
  type Profile,
  PROFILE_ID,
} from '@/domain/profile/schemas';

/** The profile fields that Onboarding asks for and Settings edits. */
export type ProfileAnswers = Pick<
  Profile,
  | 'profession'
  | 'practiceAreas'
  | 'pqeYears'
  | 'focusAreas'
  | 'ladder'
  | 'currentLevel'
  | 'targetLevel'
  | 'country'
  | 'focusStart'
  | 'focusEnd'
  | 'mode'
>;

export function createProfile(
  answers: ProfileAnswers,
  hasWellbeingConsent: boolean,
  now: Date,
): Profile {
  const createdAt = now.toISOString();

  return {
    ...answers,
    id: PROFILE_ID,
    dailyCapacityMin: DEFAULT_DAILY_CAPACITY_MINUTES,
    wellbeingConsentAt: hasWellbeingConsent ? createdAt : null,
    wellbeingConsentVersion: hasWellbeingConsent ? CONSENT_VERSION : null,
    aiConsentStatus: 'undecided',
    aiConsentAt: null,
    aiConsentVersion: null,
    employerSupportPhone: null,
    createdAt,
  };
}
