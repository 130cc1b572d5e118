import { createProfile, type ProfileAnswers } from '@/domain/onboarding/createProfile';
import { requestCalendarPermission } from '@/store/planner/calendarThunks';
import { selectOptionalProfile } from '@/store/profile/profileSelectors';
import { createRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

/** Shows the system's calendar prompt, then creates the profile whatever the user chose there. */
export function completeOnboarding(
  answers: ProfileAnswers,
  hasWellbeingConsent: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    await dispatch(requestCalendarPermission());

    // A pull may have delivered another device's profile while the prompt was open.
    if (selectOptionalProfile(getState()) === null) {
      dispatch(
        createRecord('profiles', createProfile(answers, hasWellbeingConsent, clock.getNow())),
      );
    }
  };
}
