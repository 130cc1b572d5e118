import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { UiProvider } from '@/components/UiProvider';

jest.useFakeTimers();

function DeletionDialog({ onDelete }: { onDelete: (id: string | null) => void }) {
  const [pendingId, setPendingId] = useState<string | null>('task-1');
  return (
    <ConfirmDialog
      isOpen={pendingId !== null}
      title="Delete this task?"
      message="This is final."
      confirmLabel="Delete"
      onClose={() => setPendingId(null)}
      onConfirm={() => onDelete(pendingId)}
    />
  );
}

function answerDialog(buttonName: string) {
  const onDelete = jest.fn();
  render(<DeletionDialog onDelete={onDelete} />, { wrapper: UiProvider });
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  act(() => jest.advanceTimersByTime(1000));
  return onDelete;
}

it('confirms once, with the state from before it closed', () => {
  const onDelete = answerDialog('Delete');

  expect(onDelete.mock.calls).toEqual([['task-1']]);
});

it('does not confirm when cancelled', () => {
  const onDelete = answerDialog('Cancel');

  expect(onDelete).not.toHaveBeenCalled();
});
