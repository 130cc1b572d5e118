import {
  DEFAULT_REMINDER_PREFERENCES,
  type ReminderKind,
  reminderKindSchema,
} from '@/domain/reminders/reminderPreferences';
import {
  deriveReminderSchedule,
  listDueReminderKinds,
  type ReminderInputs,
} from '@/domain/reminders/reminderSchedule';
import { listDays } from '@/domain/time/days';

const BERLIN = 'Europe/Berlin';
const WEDNESDAY = '2027-03-10';
const THURSDAY = '2027-03-11';
const WEDNESDAY_AT_SIX = new Date('2027-03-10T06:00+01:00');

/** One step is scheduled for Thursday. */
function buildInputs(
  enabledKinds: ReminderKind[],
  overrides: Partial<ReminderInputs> = {},
): ReminderInputs {
  const preferences = structuredClone(DEFAULT_REMINDER_PREFERENCES);
  for (const kind of enabledKinds) preferences[kind].isEnabled = true;
  return {
    preferences,
    isWeekendIncluded: true,
    scheduledSteps: [{ scheduledDay: THURSDAY, isTaskDone: false }],
    pauses: [],
    isCompletedToday: { morningCheckIn: false, eveningCheckIn: false, diary: false },
    nextReviewDay: null,
    ...overrides,
  };
}

function listScheduledIds(inputs: ReminderInputs, now = WEDNESDAY_AT_SIX): string[] {
  return deriveReminderSchedule(inputs, now, BERLIN).map(({ id }) => id);
}

describe('deriveReminderSchedule', () => {
  it('schedules nothing by default', () => {
    expect(listScheduledIds(buildInputs([]))).toEqual([]);
  });

  it('schedules a step on its day and the follow-up on the next morning', () => {
    const schedule = deriveReminderSchedule(
      buildInputs(['step', 'followUp']),
      WEDNESDAY_AT_SIX,
      BERLIN,
    );

    expect(schedule).toMatchObject([
      { kind: 'step', triggerAt: '2027-03-11T08:00:00.000Z' },
      { kind: 'followUp', triggerAt: '2027-03-12T07:30:00.000Z' },
    ]);
  });

  it('Scenario 4: keeps the local time of a follow-up across a clock change', () => {
    const inputs = buildInputs(['followUp'], {
      scheduledSteps: [{ scheduledDay: '2027-10-31', isTaskDone: false }],
    });

    const [followUp] = deriveReminderSchedule(inputs, new Date('2027-10-29T12:00+02:00'), BERLIN);

    expect(followUp?.triggerAt).toBe(new Date('2027-11-01T08:30+01:00').toISOString());
  });

  it('Scenario 6: skips a reminder whose time has passed and keeps the follow-up', () => {
    const ids = listScheduledIds(
      buildInputs(['step', 'followUp']),
      new Date('2027-03-11T15:00+01:00'),
    );

    expect(ids).toEqual(['followUp-2027-03-12']);
  });

  it('skips a reminder less than a minute ahead', () => {
    expect(listScheduledIds(buildInputs(['step']), new Date('2027-03-11T08:59:01+01:00'))).toEqual(
      [],
    );
  });

  it('drops the step reminder once its task is ticked', () => {
    const inputs = buildInputs(['step', 'followUp'], {
      scheduledSteps: [{ scheduledDay: THURSDAY, isTaskDone: true }],
    });

    expect(listScheduledIds(inputs)).toEqual(['followUp-2027-03-12']);
  });

  it('schedules one reminder for two steps on the same day', () => {
    const step = { scheduledDay: THURSDAY, isTaskDone: false };

    expect(listScheduledIds(buildInputs(['step'], { scheduledSteps: [step, step] }))).toEqual([
      'step-2027-03-11',
    ]);
  });

  it('stops step reminders during a pause and resumes them on its resume day', () => {
    const pauses = [{ startDay: WEDNESDAY, resumeDay: '2027-03-12' }];

    expect(listScheduledIds(buildInputs(['step', 'followUp'], { pauses }))).toEqual([
      'followUp-2027-03-12',
    ]);
  });

  it('keeps check-in reminders during a pause', () => {
    const pauses = [{ startDay: WEDNESDAY, resumeDay: '2027-04-01' }];

    expect(listScheduledIds(buildInputs(['morningCheckIn'], { pauses }))).toHaveLength(14);
  });

  it('skips today for a daily reminder that is already completed', () => {
    const isCompletedToday = { morningCheckIn: false, eveningCheckIn: false, diary: true };

    expect(listScheduledIds(buildInputs(['diary'], { isCompletedToday }))[0]).toBe(
      'diary-2027-03-11',
    );
  });

  it('skips Saturday and Sunday when weekends are excluded', () => {
    const ids = listScheduledIds(buildInputs(['diary'], { isWeekendIncluded: false }));

    expect(ids.slice(2, 4)).toEqual(['diary-2027-03-12', 'diary-2027-03-15']);
  });

  it('schedules a time after midnight at the end of its logical day', () => {
    const inputs = buildInputs(['diary']);
    inputs.preferences.diary.time = '00:30';

    const [reminder] = deriveReminderSchedule(inputs, WEDNESDAY_AT_SIX, BERLIN);

    expect(reminder).toMatchObject({
      day: WEDNESDAY,
      triggerAt: new Date('2027-03-11T00:30+01:00').toISOString(),
    });
  });

  it('schedules the review however far ahead it is', () => {
    const inputs = buildInputs(reminderKindSchema.options, { nextReviewDay: '2027-06-10' });

    expect(listScheduledIds(inputs).at(-1)).toBe('review-2027-06-10');
  });

  it('stays within the 64 notifications that iOS keeps', () => {
    const scheduledSteps = listDays(THURSDAY, 30).map((scheduledDay) => ({
      scheduledDay,
      isTaskDone: false,
    }));

    expect(
      listScheduledIds(buildInputs(reminderKindSchema.options, { scheduledSteps })),
    ).toHaveLength(64);
  });
});

describe('listDueReminderKinds', () => {
  it.each([
    ['08:59', []],
    ['09:00', ['step']],
    ['01:00', ['diary', 'step']],
  ])('at %s lists %j', (localTime, expectedKinds) => {
    expect(listDueReminderKinds(buildInputs(['step', 'diary']), THURSDAY, localTime)).toEqual(
      expectedKinds,
    );
  });

  it('omits a step of another day', () => {
    expect(listDueReminderKinds(buildInputs(['step']), WEDNESDAY, '12:00')).toEqual([]);
  });
});
