import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import type { Profile } from '@/domain/profile/schemas';
import {
  getProfileFormValues,
  type ProfileForm,
  profileFormSchema,
} from '@/hooks/onboarding/profileForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useZodForm } from '@/hooks/useZodForm';
import { selectProfile } from '@/store/profile/profileSelectors';
import { saveProfile } from '@/store/profile/profileThunks';

interface ProfileEditor {
  form: ProfileForm;
  hasErrors: boolean;
  discardDialogProps: DiscardDialogProps;
  /** `otherFields` are saved together with the form's. */
  submitForm: (otherFields?: Partial<Profile>) => Promise<void>;
}

/** Edits the profile with Onboarding's form. `hasOtherChanges` covers fields outside that form. */
export function useProfileEditor(hasOtherChanges = false): ProfileEditor {
  // react-hook-form mutates `errors` in place, so a memoised `hasErrors` would be stale.
  'use no memo';

  const dispatch = useAppDispatch();
  const [initialProfile] = useState(useAppSelector(selectProfile));
  const form = useZodForm(profileFormSchema, getProfileFormValues(initialProfile));
  const { isDirty, errors } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty || hasOtherChanges);

  function submitForm(otherFields?: Partial<Profile>): Promise<void> {
    return form.handleSubmit((answers) => {
      const editedFields = pickChangedFields(initialProfile, { ...answers, ...otherFields });
      commitAndClose(() => dispatch(saveProfile(editedFields)));
    })();
  }

  return { form, hasErrors: Object.keys(errors).length > 0, discardDialogProps, submitForm };
}
