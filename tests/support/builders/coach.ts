import type { CoachMessage, CoachStep, ReplyReport } from '@/domain/coach/schemas';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';

export function buildCoachStep(overrides: Partial<CoachStep> = {}): CoachStep {
  return {
    id: 'step-1',
    date: TEST_TODAY,
    milestoneId: 'milestone-1',
    text: 'After your next call with the lead partner, ask what the committee expects.',
    rationale: 'You need the criteria before you can build a case.',
    minutes: 20,
    suggestedDay: TEST_TODAY,
    deepWork: false,
    embeddedTaskId: null,
    scheduledDay: null,
    scheduleCount: 0,
    state: 'proposed',
    parentStepId: null,
    attempt: 1,
    provenance: 'ai',
    isCrisisDetected: false,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildCoachMessage(overrides: Partial<CoachMessage> = {}): CoachMessage {
  return {
    id: 'message-1',
    date: TEST_TODAY,
    provenance: 'user',
    text: 'How do I find a sponsor?',
    isCrisisDetected: false,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildReplyReport(overrides: Partial<ReplyReport> = {}): ReplyReport {
  return {
    id: 'report-1',
    reportedRecordId: 'message-1',
    text: 'Skip the review.',
    reason: 'inaccurate',
    createdAt: TEST_NOW,
    ...overrides,
  };
}
