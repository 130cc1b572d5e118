import type { RecordsByCollection } from '@/store/records/recordTypes';
import {
  selectInAppReminderKind,
  selectOfferedReminderTopic,
} from '@/store/reminders/remindersSelectors';
import { dismissReminder } from '@/store/reminders/remindersSlice';
import { disableReminders, enableReminders } from '@/store/reminders/remindersThunks';
import { buildCheckIn } from '@/tests/support/builders/burnout';
import { buildCareerPlan } from '@/tests/support/builders/career';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

describe('selectInAppReminderKind', () => {
  async function createStoreWithDiaryReminder(permission: 'granted' | 'denied') {
    const { store, services } = await createTestStore();
    services.notifications.setPromptResult(permission);
    await store.dispatch(enableReminders(['diary']));
    return store;
  }

  it('returns a due reminder when notifications are denied', async () => {
    const store = await createStoreWithDiaryReminder('denied');

    expect(selectInAppReminderKind(store.getState(), TEST_TODAY, '21:00')).toBe('diary');
  });

  it('returns nothing when notifications are granted', async () => {
    const store = await createStoreWithDiaryReminder('granted');

    expect(selectInAppReminderKind(store.getState(), TEST_TODAY, '21:00')).toBeNull();
  });

  it('applies a dismissal to its day only', async () => {
    const store = await createStoreWithDiaryReminder('denied');

    store.dispatch(dismissReminder({ kind: 'diary', day: TEST_TODAY }));

    expect(selectInAppReminderKind(store.getState(), TEST_TODAY, '21:00')).toBeNull();
    expect(selectInAppReminderKind(store.getState(), '2027-03-10', '21:00')).toBe('diary');
  });
});

describe('selectOfferedReminderTopic', () => {
  const coachSteps = [buildCoachStep({ state: 'scheduled', scheduledDay: TEST_TODAY })];

  it.each<[string, string | null, RecordsByCollection]>([
    ['a proposed step', null, { coachSteps: [buildCoachStep()] }],
    ['a scheduled step', 'steps', { coachSteps }],
    ['a check-in today', 'checkIns', { checkIns: [buildCheckIn()] }],
    ['a diary today', 'diary', { diaryEntries: [buildDiaryEntry()] }],
    [
      'a review in 14 days',
      'review',
      { careerPlans: [buildCareerPlan({ nextReviewAt: '2027-03-23' })] },
    ],
    [
      'a review in 15 days',
      null,
      { careerPlans: [buildCareerPlan({ nextReviewAt: '2027-03-24' })] },
    ],
  ])('for %s is %s', async (_situation, expectedTopic, records) => {
    const { store } = await createTestStore({ records });

    expect(selectOfferedReminderTopic(store.getState(), TEST_TODAY)).toBe(expectedTopic);
  });

  it('does not repeat a declined offer after a restart', async () => {
    const { store, restartStore } = await createTestStore({ records: { coachSteps } });
    store.dispatch(disableReminders(['step', 'followUp']));

    const restarted = await restartStore();

    expect(selectOfferedReminderTopic(restarted.store.getState(), TEST_TODAY)).toBeNull();
  });
});
