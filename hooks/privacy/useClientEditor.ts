import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { pickChangedFields } from '@/domain/forms/pickChangedFields';
import { MAX_CLIENT_COUNT } from '@/domain/limits';
import type { Client } from '@/domain/privacy/schemas';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useZodForm } from '@/hooks/useZodForm';
import { addClient, saveListedEntry } from '@/store/privacy/privacyThunks';
import { deleteRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';

import {
  createNameFieldsValidator,
  getNameFieldValues,
  type NameFieldsInput,
  type NameFieldsOutput,
  nameFieldsSchema,
  translateNameError,
} from './nameValidation';

interface ClientEditor {
  /** As it was when the editor opened, or null for a new client. */
  client: Client | null;
  form: UseFormReturn<NameFieldsInput, unknown, NameFieldsOutput>;
  discardDialogProps: DiscardDialogProps;
  submitForm: () => void;
  removeClient: (clientId: string) => void;
}

export function useClientEditor(clientId: string | undefined): ClientEditor {
  const dispatch = useAppDispatch();
  const clients = useAppSelector((state) => selectRecords(state, 'clients'));
  const storedClient = clients.find(({ id }) => id === clientId) ?? null;
  const [client] = useState(storedClient);

  const schema = nameFieldsSchema
    .superRefine(createNameFieldsValidator(client, clients))
    .refine(() => storedClient !== null || clients.length < MAX_CLIENT_COUNT, {
      path: ['name'],
      message: translateNameError('clientLimit'),
    });
  const form = useZodForm(schema, getNameFieldValues(client));
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function saveClient(values: NameFieldsOutput): void {
    // A client that another device has removed in the meantime is added again.
    if (client && storedClient) {
      dispatch(saveListedEntry('clients', client.id, pickChangedFields(client, values)));
    } else {
      dispatch(addClient(values.name, values.aliases));
    }
  }

  return {
    client,
    form,
    discardDialogProps,
    submitForm: form.handleSubmit((values) => commitAndClose(() => saveClient(values))),
    removeClient: (id) => commitAndClose(() => dispatch(deleteRecord('clients', id))),
  };
}
