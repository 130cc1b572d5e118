// The product's core rules. App code imports each module by path, so that launch loads only what it uses.
export { calculateBurnoutScore } from './burnout/burnoutScore';
export type { BurnoutInputs } from './burnout/schemas';
export { hasRisingTrend } from './burnout/warnings';
export { calculateNextReviewDate } from './career/reviewSchedule';
export { detectAnsweredQuestions } from './diary/detectAnsweredQuestions';
export { parseHours } from './hours/parseHours';
export { calculateBusyMinutes, type CalendarEvent } from './planner/calendarEvents';
export { pseudonymizeText, restoreClientNames } from './privacy/pseudonymizer';
export { COLLECTION_DEFINITIONS } from './records/collections';
export { getLogicalDate } from './time/zonedTime';
