import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { useOverlayQueue } from '@/context/OverlayQueueContext';

/**
 * Returns whether to mount an overlay: `isOpen`, delayed until any other overlay has finished
 * closing. Calls `onClosed` when this one has finished closing.
 */
export function useOverlayVisibility(isOpen: boolean, onClosed?: () => void): boolean {
  const queue = useOverlayQueue();
  // Undefined outside a navigator.
  const navigation = use(NavigationContext);
  const [canPresent, setCanPresent] = useState(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const cancelPresentation = queue.runAfterDismissal(() => setCanPresent(true));
    return () => {
      cancelPresentation();
      setCanPresent(false);
      queue.startDismissal('overlay');
      queue.runAfterDismissal(() => notifyClosed());
    };
  }, [isOpen, queue]);

  // A notification can open another screen. Android would keep the overlay above that screen, and
  // iOS would dismiss it without telling React, so it is unmounted until its own screen returns.
  useEffect(() => {
    if (!isOpen || navigation === undefined) {
      return undefined;
    }
    let cancelPresentation: (() => void) | undefined;
    const unsubscribeFromBlur = navigation.addListener('blur', () => setCanPresent(false));
    const unsubscribeFromFocus = navigation.addListener('focus', () => {
      queue.startDismissal('screen');
      cancelPresentation = queue.runAfterDismissal(() => setCanPresent(navigation.isFocused()));
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
      cancelPresentation?.();
    };
  }, [isOpen, navigation, queue]);

  return isOpen && canPresent;
}
