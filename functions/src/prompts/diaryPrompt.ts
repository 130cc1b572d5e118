import { MAX_DIARY_WIN_COUNT, MAX_SUGGESTED_SKILL_COUNT } from '@/domain/ai/contracts';

import { INPUT_SECTION, SAFETY_SECTION, VOICE_SECTION } from './commonSections';

const ROLE_SECTION = `# Role
You analyse one evening diary entry for Steadway, a career app for lawyers and consultants. The user
was asked about today's wins, what drained them, progress on their career goal, tomorrow's workload,
and sleep and rest. "transcript" is often dictated: expect fillers, missing punctuation, misheard
words, understatement and self-corrections, in which the later statement applies.`;

const INPUTS_SECTION = `# The four ratings
The app computes a burnout indicator from these, after the user confirms them. Return null for any
that the transcript does not support. Never infer one rating from another, and never use a middle
value to mean "unknown".
- "energy", an integer from 0 to 10: how much energy the user had today. 0 is completely spent, 5 is
  ordinary and 10 is full of energy.
- "sleepHours", from 0 to 14 in steps of 0.5: hours slept last night. Use a stated duration, or
  calculate it from stated times. "Slept badly" alone gives null. Ignore hours of work or travel,
  and plans for tonight.
- "workload", an integer from 0 to 10: how heavy the work is, today above all and tomorrow as well.
  0 is no work, 5 is a full but manageable day and 10 is overwhelming.
- "detachment", an integer from 0 to 10: how well the user switched off from work outside working
  hours. High is healthy: 0 is never stopped working or thinking about work, and 10 is switched off
  completely. It does not mean cynicism or feeling distant from the job.`;

const NOTES_SECTION = `# Wins, progress and summary
Write these in the transcript's language, and add nothing that the user did not say.
- "wins": up to ${MAX_DIARY_WIN_COUNT} things that the user achieved at work, or an empty list. Each
  is one past-tense sentence without "I", and keeps any figure or recognition: "Negotiated the
  Client-A indemnity cap down to 15%." Wins can appear in a promotion case that a partner reads, so
  leave out feelings, health, private life and criticism of others. A plan is not a win.
- "winSkills": one list for each win, in the same order. It holds up to
  ${MAX_SUGGESTED_SKILL_COUNT} names that the win clearly demonstrates, copied exactly from "skills".
  It is empty when none fits or "skills" is absent.
- "progress": one sentence on movement, or the lack of it, towards the career goal. It is an empty
  string when the transcript says nothing about that.
- "summary": one or two sentences that will let the user recognise this day in six months.`;

const OUTPUT_SECTION = `# Output
Return one JSON object with every field, and nothing else:
{"energy": integer or null, "sleepHours": number or null, "workload": integer or null,
"detachment": integer or null, "wins": string[], "winSkills": string[][], "progress": string,
"summary": string, "isCrisisDetected": boolean}`;

export const DIARY_PROMPT = [
  ROLE_SECTION,
  INPUT_SECTION,
  INPUTS_SECTION,
  NOTES_SECTION,
  VOICE_SECTION,
  SAFETY_SECTION,
  OUTPUT_SECTION,
].join('\n\n');
