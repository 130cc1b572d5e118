import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS, ToastHost } from '@/components/ToastHost';
import { ServicesContext } from '@/context/ServicesContext';
import { ToastProvider, useToast } from '@/context/ToastContext';
import { createTestServices } from '@/tests/support/createTestServices';

jest.useFakeTimers();

const services = createTestServices();

function Wrapper({ children }: PropsWithChildren) {
  return (
    <ServicesContext value={services}>
      <ToastProvider>
        {children}
        <ToastHost />
      </ToastProvider>
    </ServicesContext>
  );
}

function showUndoToast() {
  const callbacks = { onAction: jest.fn(), onClose: jest.fn() };
  const { showToast } = renderHook(useToast, { wrapper: Wrapper }).result.current;
  act(() => showToast({ message: 'Task deleted', actionLabel: 'Undo', ...callbacks }));
  return { ...callbacks, showToast };
}

it('hides the toast after its timeout', () => {
  showUndoToast();

  act(() => jest.advanceTimersByTime(ACTION_TOAST_DURATION_MS));

  expect(screen.queryByText('Task deleted')).toBeNull();
});

it('calls onClose after the timeout', () => {
  const { onClose } = showUndoToast();

  act(() => jest.advanceTimersByTime(ACTION_TOAST_DURATION_MS));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onClose when another toast replaces it', () => {
  const { onClose, showToast } = showUndoToast();

  act(() => showToast({ message: 'Saved' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each(['inactive', 'background'] as const)('calls onClose when the app becomes %s', (status) => {
  const { onClose } = showUndoToast();

  act(() => services.appState.setStatus(status));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onAction instead of onClose when the action is taken', () => {
  const { onAction, onClose } = showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  act(() => jest.advanceTimersByTime(ACTION_TOAST_DURATION_MS));

  expect(onAction).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it('gives a replacement its own full timeout', () => {
  const { showToast } = showUndoToast();
  act(() => jest.advanceTimersByTime(ACTION_TOAST_DURATION_MS - 1));

  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
