import { z } from 'zod/v3';

import { coachContextSchema } from '@/domain/ai/coachContext';
import { scaleValueSchema, sleepHoursSchema } from '@/domain/burnout/schemas';
import {
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TRANSCRIPT_LENGTH,
  MIN_TASK_MINUTES,
} from '@/domain/limits';
import { daySchema, idSchema } from '@/domain/records/fieldSchemas';

export const MIN_STEP_MINUTES = MIN_TASK_MINUTES;
export const MAX_STEP_MINUTES = 120;
export const MAX_RATIONALE_LENGTH = 600;
export const MAX_REQUEST_MESSAGE_COUNT = 12;
export const MAX_DIARY_SKILL_COUNT = 30;
export const MAX_DIARY_WIN_COUNT = 10;
export const MAX_SUGGESTED_SKILL_COUNT = 3;

export const AI_CALLABLE_NAMES = ['coachStep', 'sendCoachMessage', 'analyseDiary'] as const;

export const stepProposalSchema = z.object({
  text: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  rationale: z.string().trim().min(1).max(MAX_RATIONALE_LENGTH),
  /** An id in `context.plan.milestones`. */
  milestoneId: idSchema,
  minutes: z.number().int().min(MIN_STEP_MINUTES).max(MAX_STEP_MINUTES),
  /** A day in `context.days`. */
  suggestedDay: daySchema,
  deepWork: z.boolean(),
  /** The id of a task on `suggestedDay` that the step is folded into. */
  embeddedTaskId: idSchema.nullable(),
});

/** `repeated_text`: equal to an earlier step. `unchanged_schedule`: same minutes, day and task. */
const rejectionReasonSchema = z.enum(['repeated_text', 'unchanged_schedule']);

export const coachStepRequestSchema = z.object({
  context: coachContextSchema,
  attempt: z.number().int().min(1),
  parentStepId: idSchema.nullable(),
  /** Set on the single re-request that follows a proposal that the device rejected. */
  rejectionReason: rejectionReasonSchema.nullish(),
});

export const coachStepReplySchema = stepProposalSchema.extend({ isCrisisDetected: z.boolean() });

const chatTurnSchema = z.object({
  author: z.enum(['user', 'coach']),
  text: z.string().min(1).max(MAX_CHAT_MESSAGE_LENGTH),
});

export const sendCoachMessageRequestSchema = z.object({
  context: coachContextSchema,
  /** Oldest first. The last one is the user's unanswered message. */
  messages: z.array(chatTurnSchema).min(1).max(MAX_REQUEST_MESSAGE_COUNT),
});

export const sendCoachMessageReplySchema = z.object({
  reply: z.string().trim().min(1).max(MAX_CHAT_MESSAGE_LENGTH),
  /** Always null when `context.canProposeStep` is false. */
  step: stepProposalSchema.nullable(),
  isCrisisDetected: z.boolean(),
});

const skillNameSchema = z.string().min(1).max(MAX_TITLE_LENGTH);

export const analyseDiaryRequestSchema = z.object({
  transcript: z.string().trim().min(1).max(MAX_TRANSCRIPT_LENGTH),
  /** Names of the plan's skills, from which `winSkills` is chosen. */
  skills: z.array(skillNameSchema).max(MAX_DIARY_SKILL_COUNT).nullish(),
});

/** Each of the four inputs is null when the transcript does not support a value. */
export const analyseDiaryReplySchema = z.object({
  energy: scaleValueSchema.nullable(),
  sleepHours: sleepHoursSchema.nullable(),
  workload: scaleValueSchema.nullable(),
  detachment: scaleValueSchema.nullable(),
  wins: z.array(z.string().trim().min(1).max(MAX_NOTE_LENGTH)).max(MAX_DIARY_WIN_COUNT),
  /** `winSkills[index]` holds the suggested skills of `wins[index]`. */
  winSkills: z
    .array(z.array(skillNameSchema).max(MAX_SUGGESTED_SKILL_COUNT))
    .max(MAX_DIARY_WIN_COUNT),
  /** Empty when the transcript says nothing about the career goal. */
  progress: z.string().trim().max(MAX_NOTE_LENGTH),
  summary: z.string().trim().min(1).max(MAX_NOTE_LENGTH),
  isCrisisDetected: z.boolean(),
});

export type AiCallableName = (typeof AI_CALLABLE_NAMES)[number];
export type StepProposal = z.infer<typeof stepProposalSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;
export type ChatTurn = z.infer<typeof chatTurnSchema>;
export type CoachStepRequest = z.infer<typeof coachStepRequestSchema>;
export type CoachStepReply = z.infer<typeof coachStepReplySchema>;
export type SendCoachMessageRequest = z.infer<typeof sendCoachMessageRequestSchema>;
export type SendCoachMessageReply = z.infer<typeof sendCoachMessageReplySchema>;
export type AnalyseDiaryRequest = z.infer<typeof analyseDiaryRequestSchema>;
export type AnalyseDiaryReply = z.infer<typeof analyseDiaryReplySchema>;

export interface AiRequestByName {
  coachStep: CoachStepRequest;
  sendCoachMessage: SendCoachMessageRequest;
  analyseDiary: AnalyseDiaryRequest;
}

export interface AiReplyByName {
  coachStep: CoachStepReply;
  sendCoachMessage: SendCoachMessageReply;
  analyseDiary: AnalyseDiaryReply;
}

type AiContracts = {
  [Name in AiCallableName]: {
    requestSchema: z.ZodType<AiRequestByName[Name]>;
    replySchema: z.ZodType<AiReplyByName[Name]>;
  };
};

export const AI_CONTRACTS: AiContracts = {
  coachStep: { requestSchema: coachStepRequestSchema, replySchema: coachStepReplySchema },
  sendCoachMessage: {
    requestSchema: sendCoachMessageRequestSchema,
    replySchema: sendCoachMessageReplySchema,
  },
  analyseDiary: { requestSchema: analyseDiaryRequestSchema, replySchema: analyseDiaryReplySchema },
};
