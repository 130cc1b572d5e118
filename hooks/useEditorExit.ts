import { useRef } from 'react';

import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { type DiscardDialogProps, useDiscardGuard } from '@/hooks/useDiscardGuard';

interface EditorExit {
  discardDialogProps: DiscardDialogProps;
  /** Runs `commitChange` and closes the editor. A second call, from a double tap, does nothing. */
  commitAndClose: (commitChange: () => void) => void;
}

export function useEditorExit(hasUnsavedChanges: boolean): EditorExit {
  const navigation = useAppNavigation();
  const guard = useDiscardGuard(hasUnsavedChanges);
  const hasCommittedRef = useRef(false);

  function commitAndClose(commitChange: () => void): void {
    if (hasCommittedRef.current) return;
    hasCommittedRef.current = true;
    commitChange();
    guard.allowLeaving();
    navigation.goBack();
  }

  return { discardDialogProps: guard.dialogProps, commitAndClose };
}
