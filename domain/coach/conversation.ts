import type { CoachMessage, CoachStep } from '@/domain/coach/schemas';
import {
  type ActiveStep,
  type AnsweredStep,
  compareByCreation,
  findActiveStep,
  isStepAnswered,
} from '@/domain/coach/stepLifecycle';

type RecordItem =
  | { type: 'message'; id: string; day: string; record: CoachMessage }
  | { type: 'pastStep'; id: string; day: string; record: AnsweredStep }
  | { type: 'activeStep'; id: string; day: string; record: ActiveStep };

export type ConversationItem = RecordItem & { isFirstOfDay: boolean; hasSupportLink: boolean };

/** An active step from an earlier day moves to the start of today, where it stays visible. */
function findActiveStepIndex(items: RecordItem[], activeStep: ActiveStep, today: string): number {
  const previousIndex = items.findLastIndex(
    ({ day, record }) => day < today || compareByCreation(record, activeStep) < 0,
  );
  return previousIndex + 1;
}

/** Merges messages and steps, newest first. Superseded proposals are omitted. */
export function buildConversation(
  messages: readonly CoachMessage[],
  steps: readonly CoachStep[],
  today: string,
): ConversationItem[] {
  const items = [
    ...messages.map((record): RecordItem => ({
      type: 'message',
      id: record.id,
      day: record.date,
      record,
    })),
    ...steps
      .filter(isStepAnswered)
      .map((record): RecordItem => ({ type: 'pastStep', id: record.id, day: record.date, record })),
  ].sort((left, right) => compareByCreation(left.record, right.record));

  const activeStep = findActiveStep(steps, today);
  if (activeStep) {
    const item: RecordItem = {
      type: 'activeStep',
      id: activeStep.id,
      day: today,
      record: activeStep,
    };
    items.splice(findActiveStepIndex(items, activeStep, today), 0, item);
  }

  return items
    .map((item, index) => ({
      ...item,
      isFirstOfDay: item.day !== items[index - 1]?.day,
      // A flagged message and its flagged reply share one link.
      hasSupportLink: item.record.isCrisisDetected && !items[index + 1]?.record.isCrisisDetected,
    }))
    .reverse();
}
