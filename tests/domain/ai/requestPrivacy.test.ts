import { MAX_CONTEXT_TEXT_LENGTH } from '@/domain/ai/coachContext';
import {
  pseudonymizeRequest,
  restoreReply,
  truncateOutsideNames,
} from '@/domain/ai/requestPrivacy';
import { truncatePseudonymizedText } from '@/domain/ai/truncation';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import { buildClient } from '@/tests/support/builders/privacy';
import { CONTEXT, STEP_REQUEST } from '@/tests/support/functions/callableFixtures';

const names = [buildClient({ name: 'Northwind Traders', codeName: 'Client-A' })];

it('pseudonymises a field that the contract does not have yet', () => {
  const request = { transcript: 'A quiet day.', addedLater: [{ note: 'Call Northwind Traders' }] };

  expect(pseudonymizeRequest(request, names).addedLater).toEqual([{ note: 'Call Client-A' }]);
});

it('leaves ids and enum values unchanged when a client has the same name', () => {
  const clients = ['Milestone', 'Lawyer', 'GB', '2027'].map((name) => buildClient({ name }));

  expect(pseudonymizeRequest(STEP_REQUEST, clients)).toEqual(STEP_REQUEST);
});

it('leaks no part of a name that spans the length limit of a context text', () => {
  const text = `${'x'.repeat(MAX_CONTEXT_TEXT_LENGTH - 14)} Northwind Traders signed the mandate`;
  const context = { ...CONTEXT, wins: [{ day: CONTEXT.today, text }] };

  const payload = pseudonymizeRequest({ ...STEP_REQUEST, context }, names);

  expect(payload.context.wins[0]?.text).toMatch(/^x+ Client-A…$/);
});

it('truncates an earlier chat message that code names lengthen, but not the last one', () => {
  const message = { author: 'user' as const, text: 'BP, '.repeat(1000) };

  const { messages } = pseudonymizeRequest({ context: CONTEXT, messages: [message, message] }, [
    buildClient({ name: 'BP' }),
  ]);

  expect(messages[0]?.text.length).toBeLessThanOrEqual(MAX_CHAT_MESSAGE_LENGTH);
  expect(messages[1]?.text).toBe('Client-A, '.repeat(1000));
});

it('never truncates a code name into the code name of another client', () => {
  expect(truncatePseudonymizedText('Call Client-AB today', 14)).toBe('Call…');
});

it('never truncates within a surrogate pair', () => {
  expect(truncatePseudonymizedText('😀😀😀', 4)).toBe('😀…');
});

it('restores names in nested reply fields', () => {
  const reply = { step: { text: 'Call Client-A' }, wins: ['Won Client-A'] };

  expect(restoreReply(reply, names)).toEqual({
    step: { text: 'Call Northwind Traders' },
    wins: ['Won Northwind Traders'],
  });
});

it('keeps a reply within its record limit when restored names lengthen it', () => {
  const { reply } = restoreReply({ reply: 'Client-A '.repeat(440) }, names);

  expect(reply.length).toBeLessThanOrEqual(MAX_CHAT_MESSAGE_LENGTH);
  expect(reply).toMatch(/Northwind Traders…$/);
});

it('truncates a stored text before a name instead of within it', () => {
  expect(truncateOutsideNames('Please call Northwind Traders', names, 25)).toBe('Please call…');
});
