import { findRejectionReason } from '@/domain/coach/adaptation';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { THURSDAY } from '@/tests/support/coachFixtures';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const firstAttempt = buildCoachStep({ text: 'Ask the partner for feedback.', minutes: 30 });
const parentStep = buildCoachStep({
  text: 'Draft one question.',
  minutes: 10,
  scheduledDay: TEST_TODAY,
});
const declinedStep = buildCoachStep({ text: 'Write an article.', state: 'superseded' });
const history = { chain: [firstAttempt, parentStep], recentSteps: [declinedStep] };

it.each([
  ['its parent, apart from case, spacing and punctuation', '  draft ONE-question!'],
  ['an earlier attempt of its chain', firstAttempt.text],
  ['a recently declined proposal', declinedStep.text],
])('rejects a proposal with the text of %s', (_description, text) => {
  expect(findRejectionReason({ ...parentStep, text, minutes: 5 }, history)).toBe('repeated_text');
});

it('rejects a new text with the minutes, day and embedding of its parent', () => {
  const proposal = { ...parentStep, text: 'Book a coffee.' };

  expect(findRejectionReason(proposal, history)).toBe('unchanged_schedule');
});

it.each([{ minutes: 5 }, { suggestedDay: THURSDAY }, { embeddedTaskId: 'task-1' }])(
  'accepts a new text that also changes %j',
  (change) => {
    const proposal = { ...parentStep, text: 'Book a coffee.', ...change };

    expect(findRejectionReason(proposal, history)).toBeNull();
  },
);

it('distinguishes texts in a script other than Latin', () => {
  const recentSteps = [buildCoachStep({ text: 'Позвоните партнёру' })];
  const proposal = { ...parentStep, text: 'Напишите клиенту' };

  expect(findRejectionReason(proposal, { chain: [], recentSteps })).toBeNull();
});
