import { CONSENT_VERSION, type Profile, PROFILE_ID } from '@/domain/profile/schemas';
import { saveRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

export function saveProfile(editedFields: Partial<Omit<Profile, 'id'>>): AppThunk {
  return (dispatch) => {
    dispatch(saveRecord('profiles', PROFILE_ID, editedFields));
  };
}

export function setWellbeingConsent(isGranted: boolean): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveProfile({
        wellbeingConsentAt: isGranted ? clock.getNow().toISOString() : null,
        wellbeingConsentVersion: isGranted ? CONSENT_VERSION : null,
      }),
    );
}

export function setAiConsent(isGranted: boolean): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      saveProfile({
        aiConsentStatus: isGranted ? 'granted' : 'declined',
        aiConsentAt: isGranted ? clock.getNow().toISOString() : null,
        aiConsentVersion: isGranted ? CONSENT_VERSION : null,
      }),
    );
}
