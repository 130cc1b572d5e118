import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { sendDeletionRequest } from '@/store/account/accountThunks';

interface AccountDeletion {
  hasFailed: boolean;
  retryDeletion: () => void;
}

/** Deletes the account on mount, then signs out, which erases the local data and reminders. */
export function useAccountDeletion(): AccountDeletion {
  const dispatch = useAppDispatch();
  const { signOut } = useSession();
  const [hasFailed, setHasFailed] = useState(false);

  function runDeletion(): void {
    dispatch(sendDeletionRequest())
      .then(signOut)
      .catch(() => setHasFailed(true));
  }

  function retryDeletion(): void {
    setHasFailed(false);
    runDeletion();
  }

  const startDeletion = useEffectEvent(runDeletion);
  useEffect(() => startDeletion(), []);

  return { hasFailed, retryDeletion };
}
