import { act, fireEvent, screen } from '@testing-library/react-native';

import { PLAN_RECORDS } from '@/tests/support/coachFixtures';
import { getStore, navigateTo, renderApp, terminateApp } from '@/tests/support/renderApp';
import { flushPromises, waitUntil } from '@/tests/support/waitUntil';

async function pressControl(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
  await act(flushPromises);
}

async function openMilestonesStep() {
  await navigateTo('PlanReview');
  await pressControl('Continue');
  await pressControl('Continue');
}

async function renderUnfinishedReview() {
  const { services } = await renderApp({ records: PLAN_RECORDS });
  await openMilestonesStep();
  await pressControl('Add a milestone');
  fireEvent.changeText(screen.getByLabelText('New milestone 1'), 'Secondment');
  await act(flushPromises);
  return services;
}

it('restores an unfinished review after termination', async () => {
  const services = await renderUnfinishedReview();

  await terminateApp();
  await renderApp({ services });
  await openMilestonesStep();

  expect(screen.getByDisplayValue('Secondment')).toBeOnTheScreen();
});

it('keeps no draft of a finished review', async () => {
  await renderUnfinishedReview();

  await pressControl('Continue');
  await pressControl('Finish review');

  expect(getStore().getState().drafts).toEqual({});
});

it('keeps no draft of a discarded review', async () => {
  await renderUnfinishedReview();
  const { drafts } = getStore().getState();

  await pressControl('Close');
  await pressControl('Discard');
  // The dialog discards once it has finished closing.
  await act(() => waitUntil(() => getStore().getState().drafts !== drafts));

  expect(getStore().getState().drafts).toEqual({});
});
