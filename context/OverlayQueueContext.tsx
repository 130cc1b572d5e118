import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useRequiredContext } from '@/context/useRequiredContext';

const IOS_DISMISSAL_DURATION_MS = { overlay: 400, screen: 700 };

type DismissalKind = keyof typeof IOS_DISMISSAL_DURATION_MS;

/** iOS ignores a request to present or dismiss a view controller while another is fading out. */
interface OverlayQueue {
  startDismissal: (kind: DismissalKind) => void;
  /** Runs `callback` as soon as no dismissal is in progress. Returns a function that cancels it. */
  runAfterDismissal: (callback: () => void) => () => void;
  cancelAll: () => void;
}

function createOverlayQueue(): OverlayQueue {
  let pendingCallbacks: (() => void)[] = [];
  let dismissalTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelAll(): void {
    clearTimeout(dismissalTimer);
    dismissalTimer = undefined;
    pendingCallbacks = [];
  }

  function finishDismissal(): void {
    const callbacks = pendingCallbacks;
    cancelAll();
    callbacks.forEach((callback) => callback());
  }

  function startDismissal(kind: DismissalKind): void {
    if (Platform.OS === 'ios') {
      clearTimeout(dismissalTimer);
      dismissalTimer = setTimeout(finishDismissal, IOS_DISMISSAL_DURATION_MS[kind]);
    }
  }

  function runAfterDismissal(callback: () => void): () => void {
    if (dismissalTimer === undefined) {
      callback();
    } else {
      pendingCallbacks.push(callback);
    }
    return () => {
      pendingCallbacks = pendingCallbacks.filter((pending) => pending !== callback);
    };
  }

  return { startDismissal, runAfterDismissal, cancelAll };
}

const OverlayQueueContext = createContext<OverlayQueue | null>(null);

export function OverlayQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue] = useState(createOverlayQueue);

  // Deferred, because the children's cleanups run after this one and may start a dismissal.
  useEffect(() => () => queueMicrotask(queue.cancelAll), [queue]);

  return <OverlayQueueContext value={queue}>{children}</OverlayQueueContext>;
}

export function useOverlayQueue(): OverlayQueue {
  return useRequiredContext(OverlayQueueContext, 'OverlayQueueContext');
}
