import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardDialogProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export interface DiscardGuard {
  /** Spread onto `DiscardDialog`. */
  dialogProps: DiscardDialogProps;
  /** Disables the guard. Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Intercepts the header button, the swipe and Android's back button while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because a save navigates before `hasUnsavedChanges` has rendered as false.
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  function dispatchBlockedAction(): void {
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving,
    dialogProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onDiscard: dispatchBlockedAction,
    },
  };
}
