import { detectAnsweredQuestions } from './detectAnsweredQuestions';

export const DIARY_QUESTIONS = ['wins', 'drain', 'progress', 'tomorrow', 'rest'] as const;

export type DiaryQuestion = (typeof DIARY_QUESTIONS)[number];

export interface DiaryDraft {
  /** The day on which the user began, which the entry keeps however late it is submitted. */
  date: string;
  transcript: string;
  /** Questions that the user ticked or unticked by hand. */
  answerOverrides: Partial<Record<DiaryQuestion, boolean>>;
  recordedSeconds: number;
}

export function createEmptyDraft(date: string): DiaryDraft {
  return { date, transcript: '', answerOverrides: {}, recordedSeconds: 0 };
}

/** A tick or untick by hand takes precedence over detection. */
export function getAnsweredQuestions(
  transcript: string,
  answerOverrides: DiaryDraft['answerOverrides'],
): boolean[] {
  const detected = detectAnsweredQuestions(transcript);
  return DIARY_QUESTIONS.map(
    (question, index) => answerOverrides[question] ?? detected[index] === true,
  );
}

/** Updates only the ticks whose detection the edit changed, so that ticks set by hand remain. */
export function updateAnsweredQuestions(
  answered: readonly boolean[],
  previousTranscript: string,
  editedTranscript: string,
): boolean[] {
  const previouslyDetected = detectAnsweredQuestions(previousTranscript);
  return detectAnsweredQuestions(editedTranscript).map((isDetected, index) =>
    isDetected === previouslyDetected[index] ? answered[index] === true : isDetected,
  );
}
