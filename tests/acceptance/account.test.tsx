import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EmulatorAccount } from '@/dev/seed/emulatorAccounts';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { selectRecords } from '@/store/records/recordSelectors';
import { enableReminders } from '@/store/reminders/remindersThunks';
import { buildBurnoutScore, buildCheckIn } from '@/tests/support/builders/burnout';
import { buildTask } from '@/tests/support/builders/planner';
import { buildClient } from '@/tests/support/builders/privacy';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { getStore } from '@/tests/support/renderApp';
import { renderAppOnEmulators } from '@/tests/support/renderAppOnEmulators';

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('account deletion', () => {
  async function createAndDeleteAccount() {
    const { account, services } = await renderAppOnEmulators({
      records: { tasks: [buildTask()], clients: [buildClient()], sponsors: [buildSponsor()] },
    });
    await act(() => getStore().dispatch(enableReminders(['morningCheckIn'])));
    await waitFor(() => expect(services.notifications.getScheduledNotifications()).not.toEqual([]));

    await pressButton('Settings');
    await pressButton('Delete account');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
    await pressButton('Delete my account');
    await screen.findByRole('button', { name: 'Enter the demo' });
    return { account, services };
  }

  async function submitCredentials(action: 'Sign in' | 'Create account', account: EmulatorAccount) {
    await pressButton(action);
    fireEvent.changeText(screen.getByLabelText('Email'), account.email);
    fireEvent.changeText(screen.getByLabelText('Password'), account.password);
    await pressButton(action);
  }

  it('Acceptance check 11: signs out and leaves no data or reminder on the phone', async () => {
    const { services } = await createAndDeleteAccount();

    expect(services.storage.getSnapshot()).toEqual({});
    expect(services.notifications.getScheduledNotifications()).toEqual([]);
  });

  it('Acceptance check 11: rejects the old credentials', async () => {
    const { account } = await createAndDeleteAccount();

    await submitCredentials('Sign in', account);

    expect(await screen.findByText(/email and password do not match/)).toBeOnTheScreen();
  });

  it('Acceptance check 11: gives an empty app to the same address when it registers again', async () => {
    const { account } = await createAndDeleteAccount();

    await submitCredentials('Create account', account);
    await screen.findByText('What do you do?');

    const state = getStore().getState();
    expect(COLLECTION_NAMES.flatMap((collection) => selectRecords(state, collection))).toEqual([]);
  });
});

describe('an expired subscription', () => {
  it('Acceptance check 12: shows the paywall in Coach', async () => {
    await renderAppOnEmulators({ subscription: 'expired' });

    fireEvent.press(await screen.findByRole('tab', { name: 'Coach' }));

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('Acceptance check 12: leaves the burnout history viewable', async () => {
    const checkIn = buildCheckIn({ energy: 2, sleepHours: 5, workload: 9, detachment: 2 });
    await renderAppOnEmulators({
      subscription: 'expired',
      records: { checkIns: [checkIn], burnoutScores: [buildBurnoutScore({ score: 82 })] },
    });

    fireEvent.press(await screen.findByRole('tab', { name: 'Tools' }));
    await pressButton('Burnout history');

    expect(
      await screen.findByLabelText(/Chart of burnout scores\. One score: 82/),
    ).toBeOnTheScreen();
  });
});
