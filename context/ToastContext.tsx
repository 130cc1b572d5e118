import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';

export interface ToastOptions {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  /** Called once when the toast times out or is replaced. Not called if the action was taken. */
  onClose?: () => void;
}

interface ToastControls {
  showToast: (options: ToastOptions) => void;
  /** Hides the current toast and calls its `onClose`. */
  closeToast: () => void;
  /** Hides the current toast and calls its `onAction`. */
  runToastAction: () => void;
}

// Two contexts, so that showing a toast renders the host and none of the callers.
const ToastControlsContext = createContext<ToastControls | null>(null);
const CurrentToastContext = createContext<ToastOptions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [currentToast, setCurrentToast] = useState<ToastOptions | null>(null);
  // Updated synchronously, so that two calls before the next render each see the latest toast.
  const latestToastRef = useRef<ToastOptions | null>(null);

  const [controls] = useState<ToastControls>(() => {
    function swapToast(nextToast: ToastOptions | null): ToastOptions | null {
      const previousToast = latestToastRef.current;
      latestToastRef.current = nextToast;
      setCurrentToast(nextToast);
      return previousToast;
    }

    return {
      showToast: (options) => swapToast(options)?.onClose?.(),
      closeToast: () => swapToast(null)?.onClose?.(),
      runToastAction: () => swapToast(null)?.onAction?.(),
    };
  });

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}

export function useCurrentToast(): ToastOptions | null {
  return use(CurrentToastContext);
}
