import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { selectRecords } from '@/store/records/recordSelectors';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildWin } from '@/tests/support/builders/tools';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';

function listWins() {
  return selectRecords(getStore().getState(), 'wins');
}

it('lists a new win after saving it', async () => {
  await renderApp();
  await navigateTo('Tools');
  await userEvent.press(screen.getByRole('button', { name: 'Wins' }));
  await userEvent.press(screen.getByRole('button', { name: 'Add a win' }));

  await userEvent.paste(screen.getByLabelText('What went well'), 'Won the pitch');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Won the pitch')).toBeOnTheScreen();
});

it('creates one win for a double tap on Save', async () => {
  await renderApp();
  await navigateTo('WinEditor', { text: 'Asked for the criteria', source: 'coach' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Win saved');
  expect(listWins()).toMatchObject([{ text: 'Asked for the criteria', source: 'coach' }]);
});

it('names the limit when a win is too long', async () => {
  await renderApp();
  await navigateTo('WinEditor', { text: 'a'.repeat(2001) });

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Keep this to 2,000 characters or fewer.')).toBeOnTheScreen();
});

it('stores an emptied result as null', async () => {
  await renderApp({ records: { wins: [buildWin({ result: 'Signed early' })] } });
  await navigateTo('WinEditor', { winId: 'win-1' });

  await userEvent.clear(screen.getByLabelText('Measurable result (optional)'));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(listWins()).toEqual([buildWin({ result: null })]);
});

it('restores a deleted win with Undo', async () => {
  await renderApp({ records: { wins: [buildWin()] } });
  await navigateTo('WinEditor', { winId: 'win-1' });

  await userEvent.press(screen.getByRole('button', { name: 'Delete win' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(listWins()).toHaveLength(1);
});

describe('Notes', () => {
  beforeEach(async () => {
    const wins = [buildWin({ text: 'Closed the Société deal' })];
    const coachSteps = [buildCoachStep({ text: 'Ask for the criteria', state: 'done' })];
    await renderApp({ records: { wins, coachSteps } });
    await navigateTo('Notes');
  });

  it('shows only the cards that match the search', async () => {
    await userEvent.paste(screen.getByLabelText('Search notes'), 'societe');

    expect(screen.getByText('Closed the Société deal')).toBeOnTheScreen();
    expect(screen.queryByText('Ask for the criteria')).toBeNull();
  });

  it('shows only the cards of the chosen type', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Steps' }));

    expect(screen.getByText('Ask for the criteria')).toBeOnTheScreen();
    expect(screen.queryByText('Closed the Société deal')).toBeNull();
  });
});

it('lists old notes as well as recent ones', async () => {
  const wins = [
    buildWin({ id: 'old-win', date: '2025-01-15', text: 'Won the first pitch' }),
    buildWin({ id: 'recent-win', date: TEST_TODAY }),
  ];
  await renderApp({ records: { wins } });

  await navigateTo('Notes');

  expect(screen.getByText('Won the first pitch')).toBeOnTheScreen();
});
