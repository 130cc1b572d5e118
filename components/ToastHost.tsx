import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Toast } from '@/components/Toast';
import { useCurrentToast, useToast } from '@/context/ToastContext';

export const TOAST_DURATION_MS = 4000;
export const ACTION_TOAST_DURATION_MS = 8000;

/** Draws the current toast and closes it after a timeout. Mount it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const toast = useCurrentToast();
  const { closeToast, runToastAction } = useToast();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const durationMs = toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(closeToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, closeToast]);

  if (toast === null) {
    return null;
  }
  const content = (
    <Toast message={toast.message} actionLabel={toast.actionLabel} onAction={runToastAction} />
  );
  // iOS presents modal screens above the root view, so the toast attaches to the window.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}
