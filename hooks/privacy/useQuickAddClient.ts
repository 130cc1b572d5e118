import { useState } from 'react';

import type { Client } from '@/domain/privacy/schemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { addClient } from '@/store/privacy/privacyThunks';

import { translateNameError } from './nameValidation';

export interface QuickAddClient {
  name: string;
  hasTypedName: boolean;
  errorMessage: string | null;
  changeName: (name: string) => void;
  /** Returns null, and keeps the typed name, if it cannot be added. */
  submitName: (name: string) => Client | null;
}

/** State of a single text field that adds a client without opening the editor. */
export function useQuickAddClient(): QuickAddClient {
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeName(nextName: string): void {
    setName(nextName);
    setErrorMessage(null);
  }

  function submitName(submittedName: string): Client | null {
    const { client, error } = dispatch(addClient(submittedName));
    setErrorMessage(error && translateNameError(error));
    if (client && submittedName === name) setName('');
    return client;
  }

  return { name, hasTypedName: name.trim() !== '', errorMessage, changeName, submitName };
}
