import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import {
  MESSAGE_DRAFT_KEY,
  moveMessageToDraft,
  reportReply,
  sendDraftMessage,
  sendMessage,
} from '@/store/coach/chatThunks';
import { selectMessageRequest, selectMessages, selectSteps } from '@/store/coach/coachSelectors';
import { selectDraft, setDraft } from '@/store/drafts/draftsSlice';
import { setAiConsent } from '@/store/profile/profileThunks';
import { selectRecords } from '@/store/records/recordSelectors';
import { buildClient } from '@/tests/support/builders/privacy';
import {
  AI_DECLINED_RECORDS,
  FOLLOW_UP_RECORDS,
  PLAN_RECORDS,
  PROPOSAL_RECORDS,
} from '@/tests/support/coachFixtures';
import { createTestStore } from '@/tests/support/createTestStore';
import { STEP } from '@/tests/support/functions/callableFixtures';
import { flushPromises } from '@/tests/support/waitUntil';

it('sends the stored history with a new message', async () => {
  const { store, services } = await createTestStore({ records: PLAN_RECORDS });
  store.dispatch(sendMessage('First question'));
  await flushPromises();

  store.dispatch(sendMessage('Second question'));
  await flushPromises();

  expect(services.ai.calls[1]?.request).toMatchObject({
    messages: [
      { author: 'user', text: 'First question' },
      { author: 'coach' },
      { author: 'user', text: 'Second question' },
    ],
  });
});

it('never sends the messages that the on-device coach answered', async () => {
  const { store, services } = await createTestStore({ records: AI_DECLINED_RECORDS });
  store.dispatch(sendMessage('Written while AI was declined'));
  store.dispatch(setAiConsent(true));

  store.dispatch(sendMessage('Written with consent'));
  await flushPromises();

  expect(services.ai.calls[0]?.request).toMatchObject({
    messages: [{ text: 'Written with consent' }],
  });
});

it('answers two messages that were written offline with one reply', async () => {
  const { store, services } = await createTestStore();
  services.network.setOnline(false);
  store.dispatch(sendMessage('First question'));
  store.dispatch(sendMessage('Second question'));

  services.network.setOnline(true);
  await flushPromises();

  expect(selectMessages(store.getState()).map(({ provenance }) => provenance)).toEqual([
    'user',
    'user',
    'ai',
  ]);
});

it('keeps the order of messages when the clock moves backwards', async () => {
  const { store, services } = await createTestStore();
  store.dispatch(sendMessage('First question'));

  services.clock.setNow('2026-01-01T09:00:00.000Z');
  store.dispatch(sendMessage('Second question'));

  expect(selectMessages(store.getState())).toMatchObject([
    { text: 'First question' },
    { text: 'Second question' },
  ]);
});

it('supersedes the open proposal with a step from chat', async () => {
  const { store } = await createTestStore({ records: PROPOSAL_RECORDS });

  store.dispatch(sendMessage('What should I do next?'));
  await flushPromises();

  expect(selectSteps(store.getState())).toMatchObject([
    { state: 'superseded' },
    { state: 'proposed' },
  ]);
});

it('ignores a step in a reply while a follow-up is due', async () => {
  const { store, services } = await createTestStore({ records: FOLLOW_UP_RECORDS });
  services.ai.setReplyOverrides({
    sendCoachMessage: { step: { ...STEP, text: 'Book a coffee.' } },
  });

  store.dispatch(sendMessage('What should I do next?'));
  await flushPromises();

  expect(selectSteps(store.getState())).toHaveLength(1);
});

it('flags a message that describes a crisis without waiting for a reply', async () => {
  const { store, services } = await createTestStore();
  services.network.setOnline(false);

  store.dispatch(sendMessage('I want to end it all'));

  expect(selectMessages(store.getState())).toMatchObject([{ isCrisisDetected: true }]);
});

it('sends a draft once after a double tap', async () => {
  const { store } = await createTestStore();
  store.dispatch(setDraft({ key: MESSAGE_DRAFT_KEY, text: 'A question' }));

  store.dispatch(sendDraftMessage());
  store.dispatch(sendDraftMessage());

  expect(selectMessages(store.getState())).toHaveLength(1);
});

it('keeps a draft that exceeds the limit', async () => {
  const { store } = await createTestStore();
  const text = 'x'.repeat(MAX_CHAT_MESSAGE_LENGTH + 1);
  store.dispatch(setDraft({ key: MESSAGE_DRAFT_KEY, text }));

  store.dispatch(sendDraftMessage());

  expect(selectDraft(store.getState(), MESSAGE_DRAFT_KEY)).toBe(text);
});

it('returns an unanswered message to the composer, and drops its request', async () => {
  const { store } = await createTestStore();
  store.dispatch(sendMessage('A question'));

  store.dispatch(moveMessageToDraft(selectMessages(store.getState())[0]!.id));

  expect(selectDraft(store.getState(), MESSAGE_DRAFT_KEY)).toBe('A question');
  expect(selectMessageRequest(store.getState())).toBeNull();
});

it('stores a report with code names, because the operator reads it', async () => {
  const { store } = await createTestStore({ records: { clients: [buildClient()] } });

  store.dispatch(
    reportReply({ reportedRecordId: 'reply-1', text: 'Mislead Northwind.', reason: 'harmful' }),
  );

  expect(selectRecords(store.getState(), 'replyReports')).toMatchObject([
    { text: 'Mislead Client-A.', reason: 'harmful' },
  ]);
});
