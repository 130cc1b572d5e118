import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { type Sponsor, sponsorSchema } from '@/domain/sponsors/schemas';
import {
  createNameFieldsValidator,
  getNameFieldValues,
  nameFieldsSchema,
} from '@/hooks/privacy/nameValidation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useZodForm } from '@/hooks/useZodForm';
import { saveListedEntry } from '@/store/privacy/privacyThunks';
import { deleteRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import { addSponsor } from '@/store/sponsors/sponsorThunks';

const sponsorFormSchema = sponsorSchema.omit({ id: true, codeName: true }).merge(nameFieldsSchema);

export type SponsorFormInput = z.input<typeof sponsorFormSchema>;
type SponsorFormOutput = z.output<typeof sponsorFormSchema>;

interface SponsorEditor {
  /** As it was when the editor opened, or null for a new person. */
  sponsor: Sponsor | null;
  form: UseFormReturn<SponsorFormInput, unknown, SponsorFormOutput>;
  discardDialogProps: DiscardDialogProps;
  submitForm: () => void;
  removeSponsor: (sponsorId: string) => void;
}

export function useSponsorEditor(sponsorId: string | undefined): SponsorEditor {
  const dispatch = useAppDispatch();
  const sponsors = useAppSelector((state) => selectRecords(state, 'sponsors'));
  const storedSponsor = sponsors.find(({ id }) => id === sponsorId) ?? null;
  const [sponsor] = useState(storedSponsor);

  const form = useZodForm(
    sponsorFormSchema.superRefine(createNameFieldsValidator(sponsor, sponsors)),
    {
      ...getNameFieldValues(sponsor),
      role: sponsor?.role ?? 'sponsor',
      stance: sponsor?.stance ?? 'unknown',
      lastContactOn: sponsor?.lastContactOn ?? null,
      nextRequest: sponsor?.nextRequest ?? '',
    },
  );
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function saveSponsor(values: SponsorFormOutput): void {
    // A person that another device has removed in the meantime is added again.
    if (sponsor && storedSponsor) {
      dispatch(saveListedEntry('sponsors', sponsor.id, pickChangedFields(sponsor, values)));
    } else {
      dispatch(addSponsor(values));
    }
  }

  return {
    sponsor,
    form,
    discardDialogProps,
    submitForm: form.handleSubmit((values) => commitAndClose(() => saveSponsor(values))),
    removeSponsor: (id) => commitAndClose(() => dispatch(deleteRecord('sponsors', id))),
  };
}
