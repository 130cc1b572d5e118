import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Toast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { useCurrentToast, useToast } from '@/context/ToastContext';

export const TOAST_DURATION_MS = 4000;
export const ACTION_TOAST_DURATION_MS = 8000;

/** Draws the current toast and closes it after a timeout. Mount it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const { appState } = useServices();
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

  // Outside the foreground the timer is suspended, and the process can end before `onClose` runs.
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status !== 'active') closeToast();
      }),
    [appState, closeToast],
  );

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
