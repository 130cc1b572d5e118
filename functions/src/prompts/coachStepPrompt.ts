import type { ContextDay } from '@/domain/ai/coachContext';

import { buildCoachPrompt, STEP_FIELDS_FORMAT } from './coachSections';

const TASK_SECTION = `# Task
Propose exactly one step.

When "context.stepChain" is not empty, its last entry is the step that you are adapting, and
"attempt" numbers your proposal within the chain.
- After "no_time", the step did not fit. Keep its purpose and change its form: make it smaller, fold
  it into a planned task, or move it to a day with more free time. From attempt 3, offer the
  smallest action that still counts.
- After "partly", propose only what is likely to remain.
- The text must describe a different action from every entry in the chain. Rewording is not enough.
- At least one of "minutes", the day and "embeddedTaskId" must differ from the last entry.
- The rationale says what you changed, without blame.

A "rejectionReason" means that the app discarded your previous answer to this request.
- "repeated_text": it matched an earlier step. Choose a clearly different action.
- "unchanged_schedule": it kept the same minutes, day and task. Change at least one.`;

const OUTPUT_SECTION = `# Output
Return one JSON object with every field, and nothing else:
{${STEP_FIELDS_FORMAT}, "isCrisisDetected": boolean}`;

export function buildCoachStepPrompt(days: readonly ContextDay[]): string {
  return buildCoachPrompt(TASK_SECTION, OUTPUT_SECTION, days);
}
