import { buildFakeChatReply } from '@/dev/functions/fakeModel/fakeChatReply';
import { buildFakeDiaryAnalysis } from '@/dev/functions/fakeModel/fakeDiaryAnalysis';
import { buildFakeStep } from '@/dev/functions/fakeModel/fakeStep';
import type { ContextStep } from '@/domain/ai/coachContext';
import { analyseDiaryReplySchema, stepProposalSchema } from '@/domain/ai/contracts';
import { CONTEXT } from '@/tests/support/functions/callableFixtures';

function buildMissedChain(attemptCount: number) {
  const stepChain: ContextStep[] = [];
  while (stepChain.length < attemptCount) {
    const step = buildFakeStep({ ...CONTEXT, stepChain });
    stepChain.push({ ...step, day: step.suggestedDay, state: 'no_time' });
  }
  return stepChain;
}

describe('buildFakeStep', () => {
  it('proposes a shorter step after "No time"', () => {
    const [firstStep, secondStep] = buildMissedChain(2);

    expect(secondStep!.minutes).toBeLessThan(firstStep!.minutes);
  });

  it('repeats no text within a chain', () => {
    const texts = buildMissedChain(7).map(({ text }) => text);

    expect(new Set(texts).size).toBe(7);
  });

  it('proposes a valid step for a long milestone that the user wrote', () => {
    const milestones = [{ ...CONTEXT.plan.milestones[0]!, title: 'Chair the forum '.repeat(12) }];

    const step = buildFakeStep({ ...CONTEXT, plan: { ...CONTEXT.plan, milestones } });

    expect(stepProposalSchema.parse(step).text).toContain('Chair the forum');
  });
});

describe('buildFakeChatReply', () => {
  it('repeats a code name from the message', () => {
    expect(buildFakeChatReply('How do I use the Client-B deal?', CONTEXT).reply).toContain(
      'Client-B',
    );
  });

  it('flags a crisis', () => {
    expect(buildFakeChatReply('I want to end it all', CONTEXT).isCrisisDetected).toBe(true);
  });
});

describe('buildFakeDiaryAnalysis', () => {
  it('extracts the four inputs', () => {
    const transcript =
      'I am exhausted. Tomorrow is packed. I could not switch off, and slept five and a half hours.';

    expect(buildFakeDiaryAnalysis(transcript, [])).toMatchObject({
      energy: 2,
      workload: 8,
      detachment: 2,
      sleepHours: 5.5,
    });
  });

  it('returns null for inputs that the transcript does not mention', () => {
    expect(buildFakeDiaryAnalysis('Three hours of calls.', [])).toMatchObject({
      energy: null,
      workload: null,
      detachment: null,
      sleepHours: null,
    });
  });

  it('extracts a win with its skills', () => {
    const analysis = buildFakeDiaryAnalysis('I negotiated the cap. Lunch was late.', [
      'Drafting',
      'Negotiation',
    ]);

    expect(analysis).toMatchObject({ wins: ['Negotiated the cap.'], winSkills: [['Negotiation']] });
  });

  it('stays within the reply schema for a long unpunctuated transcript', () => {
    const analysis = buildFakeDiaryAnalysis(
      'we closed the deal and made progress '.repeat(1000),
      [],
    );

    expect(analyseDiaryReplySchema.safeParse(analysis).success).toBe(true);
  });
});
