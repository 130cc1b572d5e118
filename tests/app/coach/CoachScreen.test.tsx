import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import { getText } from '@/i18n/getText';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildCoachMessage, buildCoachStep } from '@/tests/support/builders/coach';
import { buildCoachTask } from '@/tests/support/builders/planner';
import {
  AI_UNDECIDED_RECORDS,
  buildChainAwaitingFollowUp,
  FOLLOW_UP_RECORDS,
  FOLLOW_UP_STEP,
  PLAN_RECORDS,
  YESTERDAY,
} from '@/tests/support/coachFixtures';
import type { TestOptions } from '@/tests/support/createTestServices';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';

async function renderCoach(options: TestOptions = {}) {
  const { services } = await renderApp(options);
  await navigateTo('Coach');
  return services;
}

async function pressText(text: string) {
  await userEvent.press(await screen.findByText(text));
}

it('names the provider, and protects a name typed on the consent sheet in the first request', async () => {
  const services = await renderCoach({ records: AI_UNDECIDED_RECORDS });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Contoso is late');
  await userEvent.press(screen.getByLabelText('Send'));
  await screen.findByText(services.config.aiProviderName, { exact: false });

  fireEvent.changeText(screen.getByLabelText('Client names to replace'), 'Contoso');
  await pressText('Agree and use AI');

  await screen.findByText('AI coach');
  expect(services.ai.calls).toMatchObject([
    { request: { messages: [{ text: 'Client-A is late' }] } },
  ]);
});

it('proposes a labelled built-in step when the user declines AI', async () => {
  const services = await renderCoach({ records: { ...PLAN_RECORDS, ...AI_UNDECIDED_RECORDS } });

  await pressText('Get my first step');
  await pressText('Continue without AI');

  expect(await screen.findByText('Built-in suggestion')).toBeOnTheScreen();
  expect(services.ai.calls).toEqual([]);
});

it('labels a request that is made offline', async () => {
  const services = await renderCoach({ records: PLAN_RECORDS });
  await act(async () => services.network.setOnline(false));

  await pressText('Get my first step');

  expect(screen.getByText('Will analyse when online')).toBeOnTheScreen();
});

it('names the limit of a message that is too long', async () => {
  await renderCoach();

  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(MAX_CHAT_MESSAGE_LENGTH + 1));

  expect(screen.getByText(/4,000/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('preselects Done when the task is ticked', async () => {
  await renderCoach({
    records: { ...FOLLOW_UP_RECORDS, tasks: [buildCoachTask({ day: YESTERDAY, done: true })] },
  });

  expect(screen.getByLabelText('Done')).toBeSelected();
});

it('offers a win and the next step after Done', async () => {
  await renderCoach({ records: FOLLOW_UP_RECORDS });

  await pressText('Done');

  expect(screen.getByText('Add a win')).toBeOnTheScreen();
  expect(screen.getByText('Get next step')).toBeOnTheScreen();
});

it('accepts a manual edit only once it differs from the missed step', async () => {
  const services = await renderCoach({ records: FOLLOW_UP_RECORDS });
  services.ai.setReplyOverrides({ coachStep: { text: FOLLOW_UP_STEP.text } });
  await pressText('No time');
  await pressText('Write my own step');
  await pressText('Save');
  await screen.findByText(/the same as an earlier attempt/);

  fireEvent.changeText(screen.getByLabelText('Step'), 'Send the partner one question.');
  await pressText('Save');

  expect(await screen.findByText('Written by you')).toBeOnTheScreen();
});

it('offers another milestone after the third miss', async () => {
  await renderCoach({ records: { ...PLAN_RECORDS, coachSteps: buildChainAwaitingFollowUp(2) } });
  await userEvent.press(screen.getByLabelText('No time'));

  await pressText('Try another milestone');
  await pressText('Write the business case');

  expect(await screen.findByText('Towards: Write the business case')).toBeOnTheScreen();
});

it('stores a report about an AI reply', async () => {
  await renderCoach({ records: { coachMessages: [buildCoachMessage({ provenance: 'ai' })] } });

  await pressText('Report');
  await pressText('Wrong or misleading');
  await pressText('Send report');

  expect(selectRecords(getStore().getState(), 'replyReports')).toMatchObject([
    { reportedRecordId: 'message-1', reason: 'inaccurate' },
  ]);
});

it('links to support from a reply that detected a crisis', async () => {
  await renderCoach({
    records: { coachMessages: [buildCoachMessage({ provenance: 'ai', isCrisisDetected: true })] },
  });

  expect(screen.getByText(getText('burnout.support.open'))).toBeOnTheScreen();
});

it('lets a lapsed user read a proposal, but not schedule it', async () => {
  const step = buildCoachStep();
  await renderCoach({ records: { ...PLAN_RECORDS, coachSteps: [step] }, subscription: 'expired' });

  await userEvent.press(screen.getByLabelText('Past conversation'));

  expect(screen.getByText(step.text)).toBeOnTheScreen();
  expect(screen.queryByText('Add to planner')).toBeNull();
});
