import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Task } from '@/domain/planner/schemas';
import { deleteRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildTask } from '@/tests/support/builders/planner';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const task = buildTask({ title: 'Send the invoice' });

function listTasks(): Task[] {
  return selectRecords(getStore().getState(), 'tasks');
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('a new task', () => {
  async function openNewTask(tasks: Task[] = []): Promise<void> {
    await renderApp({ records: { tasks } });
    await pressButton('Add task');
    await fillField('Title', 'Draft the memo');
  }

  it('takes a title and one more tap', async () => {
    await openNewTask();

    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Draft the memo' })).toBeOnTheScreen();
    expect(listTasks()).toMatchObject([{ day: TEST_TODAY, minutes: 30, source: 'user' }]);
  });

  it.each(['America/New_York', 'Pacific/Auckland'])(
    'Scenario 1: stays on Thursday 11 March in %s',
    async (timeZone) => {
      await renderApp({ timeZone });
      await userEvent.press(screen.getByRole('radio', { name: /Thursday,? 11 March/ }));

      await pressButton('Add task');
      expect(screen.getByRole('button', { name: 'Day' })).toHaveTextContent(/Thursday,? 11 March/);
      await fillField('Title', 'Draft the memo');
      await pressButton('Save');

      expect(
        await screen.findByRole('radio', { name: /Thursday,? 11 March, 30 min planned/ }),
      ).toBeChecked();
      expect(listTasks()).toMatchObject([{ day: '2027-03-11' }]);
    },
  );

  it('accepts a prefilled title', async () => {
    await renderApp();
    await navigateTo('TaskEditor', { title: 'Ask for feedback' });

    await pressButton('Save');

    expect(listTasks()).toMatchObject([{ title: 'Ask for feedback' }]);
  });

  it('is confirmed as saved when the focus filter hides it', async () => {
    await renderApp({ now: `${TEST_TODAY}T09:30:00Z` });
    await navigateTo('TaskEditor', { title: 'Book travel' });

    await pressButton('Save');

    expect(await screen.findByText('Saved for after your focus hours')).toBeOnTheScreen();
  });

  it('saves a typed duration and the deep-work flag', async () => {
    await openNewTask();

    await fillField('Estimated time', '1h30');
    await userEvent.press(screen.getByRole('switch', { name: 'Deep work' }));
    await pressButton('Save');

    expect(listTasks()).toMatchObject([{ minutes: 90, deepWork: true }]);
  });

  it('is created once by a double tap', async () => {
    await openNewTask();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listTasks()).toHaveLength(1);
  });

  it.each([
    ['Estimated time', /from 5 min to 10 h/, '601'],
    ['Title', /200 characters/, 'x'.repeat(201)],
  ])('names the limit of %s and keeps the text', async (label, expectedMessage, text) => {
    await openNewTask();

    await fillField(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(listTasks()).toEqual([]);
  });

  it('asks before discarding a typed title', async () => {
    await openNewTask();

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('shows "Overloaded week" before it is saved', async () => {
    const heavyTasks = ['2027-03-10', '2027-03-11', '2027-03-12'].map((day) =>
      buildTask({ id: day, day, minutes: 450 }),
    );

    await openNewTask(heavyTasks);

    expect(screen.getByText('Overloaded week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('goes to the lightest day with one tap on the warning', async () => {
    await openNewTask([buildTask({ minutes: 480 })]);

    await pressButton(/Lightest day: Tomorrow/);
    await pressButton('Save');

    expect(listTasks()).toContainEqual(
      expect.objectContaining({ title: 'Draft the memo', day: '2027-03-10' }),
    );
  });
});

describe('a saved task', () => {
  async function openSavedTask(savedTask = task): Promise<void> {
    await renderApp({ records: { tasks: [savedTask] } });
    await pressButton(`Edit ${savedTask.title}`);
  }

  it('moves to another day', async () => {
    await openSavedTask();

    await userEvent.press(screen.getByRole('radio', { name: /Friday.*free/ }));
    await pressButton('Save');

    expect(listTasks()).toEqual([{ ...task, day: '2027-03-12' }]);
  });

  it('counts once towards the day warning', async () => {
    await openSavedTask({ ...task, minutes: 400 });

    await fillField('Estimated time', '433');

    expect(screen.getByText('This takes Tuesday to 7 h 13 min.')).toBeOnTheScreen();
  });

  it('returns after Delete and Undo', async () => {
    await openSavedTask();

    await pressButton('Delete task');
    expect(listTasks()).toEqual([]);
    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: task.title })).toBeOnTheScreen();
  });

  it('keeps a change that arrived for an unedited field', async () => {
    await openSavedTask();
    await fillField('Title', 'Send the final invoice');
    await act(async () => getStore().dispatch(saveRecord('tasks', task.id, { minutes: 15 })));

    await pressButton('Save');

    expect(listTasks()).toMatchObject([{ title: 'Send the final invoice', minutes: 15 }]);
  });

  it('is saved as a new task when it was deleted during the edit', async () => {
    await openSavedTask();
    await fillField('Title', 'Send the final invoice');
    await act(async () => getStore().dispatch(deleteRecord('tasks', task.id)));

    await pressButton('Save');

    expect(listTasks()).toMatchObject([{ title: 'Send the final invoice' }]);
  });
});
