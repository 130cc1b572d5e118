import type { CheckInFormValues } from '@/domain/burnout/checkIns';
import { getToday } from '@/services/clock/clockService';
import { selectDayScore, selectScoresInRange } from '@/store/burnout/burnoutSelectors';
import { saveCheckIn } from '@/store/burnout/burnoutThunks';
import { hideRecord, unhideRecord } from '@/store/records/hiddenRecordsSlice';
import { deleteRecord } from '@/store/records/recordActions';
import { selectRecords } from '@/store/records/recordSelectors';
import { selectUnsyncedCount } from '@/store/sync/syncSelectors';
import { buildBurnoutScore } from '@/tests/support/builders/burnout';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  createTestServer,
  launchTestDevice,
  listServerRecords,
  syncInOrder,
} from '@/tests/support/sync/createTestDevice';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const INPUTS_SCORING_0 = { energy: 10, sleepHours: 8, workload: 0, detachment: 10 };
const CHECK_IN_SCORING_0: CheckInFormValues = { inputs: INPUTS_SCORING_0, note: '' };
const CHECK_IN_SCORING_82: CheckInFormValues = {
  inputs: { energy: 2, sleepHours: 5, workload: 9, detachment: 2 },
  note: '',
};
const diaryScoring0 = buildDiaryEntry(INPUTS_SCORING_0);

describe('check-ins', () => {
  it('edits the check-in when its slot is repeated', async () => {
    const { store } = await createTestStore();

    store.dispatch(saveCheckIn(TEST_TODAY, 'morning', CHECK_IN_SCORING_0));
    store.dispatch(saveCheckIn(TEST_TODAY, 'morning', CHECK_IN_SCORING_82));

    expect(selectRecords(store.getState(), 'checkIns')).toMatchObject([{ workload: 9 }]);
  });

  it('Scenario 9: keeps a Berlin evening on 11 March after reopening in Singapore', async () => {
    const { store, services, restartStore } = await createTestStore({
      now: '2027-03-11T21:30:00.000Z',
      timeZone: 'Europe/Berlin',
    });
    store.dispatch(saveCheckIn(getToday(services.clock), 'evening', CHECK_IN_SCORING_82));

    services.clock.setTimeZone('Asia/Singapore');
    const state = (await restartStore()).store.getState();

    expect(selectRecords(state, 'checkIns')).toMatchObject([{ date: '2027-03-11' }]);
    expect(selectScoresInRange(state, '2027-03-10', '2027-03-12')).toEqual([
      { date: '2027-03-11', score: 82 },
    ]);
  });
});

describe('the stored score', () => {
  it('averages a check-in with a confirmed diary, and names both sources', async () => {
    const { store } = await createTestStore({ records: { diaryEntries: [diaryScoring0] } });

    store.dispatch(saveCheckIn(TEST_TODAY, 'morning', CHECK_IN_SCORING_82));

    expect(selectRecords(store.getState(), 'burnoutScores')).toEqual([
      { id: TEST_TODAY, date: TEST_TODAY, score: 41, sources: ['checkin', 'diary'] },
    ]);
  });

  it('is not created for an unconfirmed analysis', async () => {
    const { store } = await createTestStore({
      records: { diaryEntries: [buildDiaryEntry({ status: 'analysed' })] },
    });

    expect(selectRecords(store.getState(), 'burnoutScores')).toEqual([]);
  });

  it('becomes null when the day’s last input is deleted', async () => {
    const { store } = await createTestStore({ records: { diaryEntries: [diaryScoring0] } });

    store.dispatch(deleteRecord('diaryEntries', diaryScoring0.id));

    expect(selectRecords(store.getState(), 'burnoutScores')).toMatchObject([
      { score: null, sources: [] },
    ]);
  });

  it('still counts a diary whose deletion is undone', async () => {
    const { store } = await createTestStore({ records: { diaryEntries: [diaryScoring0] } });

    store.dispatch(hideRecord('diaryEntries', diaryScoring0.id));
    store.dispatch(saveCheckIn(TEST_TODAY, 'morning', CHECK_IN_SCORING_82));
    store.dispatch(unhideRecord('diaryEntries', diaryScoring0.id));

    expect(selectDayScore(store.getState(), TEST_TODAY)).toBe(41);
  });

  it('is corrected when a pulled score disagrees with the day’s inputs', async () => {
    const records = {
      diaryEntries: [diaryScoring0],
      burnoutScores: [buildBurnoutScore({ score: 55 })],
    };

    const { store } = await createTestStore({ records });

    expect(selectDayScore(store.getState(), TEST_TODAY)).toBe(0);
  });
});

describe('two devices that each recorded one slot', () => {
  async function syncBothSlots() {
    const server = createTestServer();
    const firstDevice = await launchTestDevice(server);
    const secondDevice = await launchTestDevice(server);
    firstDevice.store.dispatch(saveCheckIn(TEST_TODAY, 'morning', CHECK_IN_SCORING_0));
    secondDevice.store.dispatch(saveCheckIn(TEST_TODAY, 'evening', CHECK_IN_SCORING_82));
    await syncInOrder(firstDevice, secondDevice, firstDevice);
    return { server, states: [firstDevice, secondDevice].map(({ store }) => store.getState()) };
  }

  it('agree with the server on the score of both check-ins', async () => {
    const { server, states } = await syncBothSlots();

    expect(states.map((state) => selectDayScore(state, TEST_TODAY))).toEqual([41, 41]);
    expect(await listServerRecords(server, 'burnoutScores')).toMatchObject([{ score: 41 }]);
  });

  it('have nothing left to push', async () => {
    const { states } = await syncBothSlots();

    expect(states.map(selectUnsyncedCount)).toEqual([0, 0]);
  });
});
