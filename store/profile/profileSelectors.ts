import { type Profile, PROFILE_ID } from '@/domain/profile/schemas';
import { selectRecord } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

/** Null until Onboarding is complete. */
export function selectOptionalProfile(state: RootState): Profile | null {
  return selectRecord(state, 'profiles', PROFILE_ID) ?? null;
}

/** For code that runs only after Onboarding. */
export function selectProfile(state: RootState): Profile {
  const profile = selectOptionalProfile(state);
  if (profile === null) throw new Error(`Record profiles/${PROFILE_ID} does not exist`);
  return profile;
}

export function selectHasWellbeingConsent(state: RootState): boolean {
  return Boolean(selectOptionalProfile(state)?.wellbeingConsentAt);
}
