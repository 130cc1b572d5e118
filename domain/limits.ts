// The forms, the Firestore rules and the functions all enforce these values.
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_CHAT_MESSAGE_LENGTH = 4_000;
export const MAX_TRANSCRIPT_LENGTH = 50_000;
export const MAX_CLIENT_COUNT = 500;
export const MAX_DAILY_AI_CALL_COUNT = 100;
export const MIN_TASK_MINUTES = 5;
export const MAX_TASK_MINUTES = 600;
