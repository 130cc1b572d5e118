import type { AiCallableName } from '@/domain/ai/contracts';
import type { AiRequestHandler } from '@/store/ai/aiRequestHandler';
import { coachMessageHandler } from '@/store/coach/coachMessageHandler';
import { coachStepHandler } from '@/store/coach/coachStepHandler';
import { diaryAnalysisHandler } from '@/store/diary/diaryAnalysisHandler';

const HANDLERS: { [Name in AiCallableName]: AiRequestHandler<Name> } = {
  coachStep: coachStepHandler,
  sendCoachMessage: coachMessageHandler,
  analyseDiary: diaryAnalysisHandler,
};

export function getAiRequestHandler<Name extends AiCallableName>(
  kind: Name,
): AiRequestHandler<Name> {
  return HANDLERS[kind];
}
