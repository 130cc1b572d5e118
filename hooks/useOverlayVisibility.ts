import { useEffect, useEffectEvent, useState } from 'react';

import { useOverlayQueue } from '@/context/OverlayQueueContext';

/**
 * Returns whether to mount an overlay: `isOpen`, delayed until any other overlay has finished
 * closing. Calls `onClosed` when this one has finished closing.
 */
export function useOverlayVisibility(isOpen: boolean, onClosed?: () => void): boolean {
  const queue = useOverlayQueue();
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
      queue.startDismissal();
      queue.runAfterDismissal(() => notifyClosed());
    };
  }, [isOpen, queue]);

  return isOpen && canPresent;
}
