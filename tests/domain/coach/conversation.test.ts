import { buildConversation } from '@/domain/coach/conversation';
import { buildCoachMessage, buildCoachStep } from '@/tests/support/builders/coach';
import { YESTERDAY } from '@/tests/support/coachFixtures';
import { TEST_TODAY } from '@/tests/support/testDefaults';

it('omits superseded proposals', () => {
  expect(buildConversation([], [buildCoachStep({ state: 'superseded' })], TEST_TODAY)).toEqual([]);
});

it('moves an active step from an earlier day to the start of today', () => {
  const step = buildCoachStep({
    id: 'step',
    date: '2027-03-01',
    createdAt: '2027-03-01T09:00:00.000Z',
  });
  const messages = [
    buildCoachMessage({
      id: 'yesterday',
      date: YESTERDAY,
      createdAt: `${YESTERDAY}T09:00:00.000Z`,
    }),
    buildCoachMessage({ id: 'today' }),
  ];

  const items = buildConversation(messages, [step], TEST_TODAY);

  expect(items.map(({ id }) => id)).toEqual(['today', 'step', 'yesterday']);
});

it('gives a flagged message and its flagged reply one support link, after the reply', () => {
  const messages = ['message', 'message-reply'].map((id) =>
    buildCoachMessage({ id, isCrisisDetected: true }),
  );

  const items = buildConversation(messages, [], TEST_TODAY);

  expect(items.filter((item) => item.hasSupportLink)).toMatchObject([{ id: 'message-reply' }]);
});
