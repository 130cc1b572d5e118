import type { DiaryConfirmation } from '@/domain/diary/diaryForms';
import { listDiaryWins } from '@/domain/diary/diaryWins';
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/limits';
import { selectAiRequests } from '@/store/ai/aiSelectors';
import { selectDayScore } from '@/store/burnout/burnoutSelectors';
import type { ReduxStore } from '@/store/configureAppStore';
import { selectDiaryDraft } from '@/store/diary/diarySelectors';
import { confirmDiary, editDiaryEntry, submitDiary } from '@/store/diary/diaryThunks';
import { updateDiaryDraft } from '@/store/diary/draftThunks';
import { setWellbeingConsent } from '@/store/profile/profileThunks';
import { hideRecord } from '@/store/records/hiddenRecordsSlice';
import { deleteRecord } from '@/store/records/recordActions';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { buildCareerPlan, buildSkillGap } from '@/tests/support/builders/career';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildClient } from '@/tests/support/builders/privacy';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import { createTestStore } from '@/tests/support/createTestStore';
import {
  createTestServer,
  launchTestDevice,
  listServerRecords,
  syncInOrder,
} from '@/tests/support/sync/createTestDevice';
import { TEST_TODAY } from '@/tests/support/testDefaults';
import { flushPromises, waitUntil } from '@/tests/support/waitUntil';

const CONFIRMATION: DiaryConfirmation = {
  inputs: { energy: 2, sleepHours: 5, workload: 9, detachment: 2 },
  wins: [{ text: 'Closed the deal', skillGapIds: ['skill-1'] }],
  progress: '',
};
const analysedEntry = buildDiaryEntry({ status: 'analysed' });
const WITH_ANALYSED_ENTRY = { records: { diaryEntries: [analysedEntry] } };

function submitTranscript(store: ReduxStore, transcript = 'We closed the deal.'): string {
  store.dispatch(updateDiaryDraft({ transcript }));
  return store.dispatch(submitDiary())!;
}

function getEntry(store: ReduxStore, entryId: string) {
  return selectRecord(store.getState(), 'diaryEntries', entryId)!;
}

function waitForAnalysis(store: ReduxStore, entryId: string) {
  return waitUntil(() => getEntry(store, entryId).status === 'analysed');
}

describe('submitting a diary', () => {
  it('creates one entry for a double tap', async () => {
    const { store } = await createTestStore();

    submitTranscript(store);
    store.dispatch(submitDiary());

    expect(selectRecords(store.getState(), 'diaryEntries')).toHaveLength(1);
  });

  it('stores the detected ticks together with those set by hand', async () => {
    const { store } = await createTestStore();
    store.dispatch(updateDiaryDraft({ answerOverrides: { rest: true } }));

    const entryId = submitTranscript(store, 'We won.');

    expect(getEntry(store, entryId).answered).toEqual([true, false, false, false, true]);
  });

  it('keeps a transcript over the length limit as the draft', async () => {
    const { store } = await createTestStore();
    const transcript = 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1);

    submitTranscript(store, transcript);

    expect(selectDiaryDraft(store.getState(), TEST_TODAY).transcript).toBe(transcript);
  });

  it.each([
    ['is lapsed', { subscription: 'expired' as const }],
    [
      'declined AI processing',
      { records: { profiles: [buildLawyerProfile({ aiConsentStatus: 'declined' })] } },
    ],
  ])('queues no analysis for a user who %s', async (_description, options) => {
    const { store } = await createTestStore(options);

    submitTranscript(store);

    expect(selectAiRequests(store.getState())).toEqual([]);
  });

  it('sends no diary that the user has deleted, even while Undo is offered', async () => {
    const { store, services } = await createTestStore();
    services.network.setOnline(false);
    store.dispatch(hideRecord('diaryEntries', submitTranscript(store)));

    services.network.setOnline(true);
    await waitUntil(() => selectAiRequests(store.getState()).length === 0);

    expect(services.ai.calls).toEqual([]);
  });

  it('keeps the diaries that two devices wrote for one day', async () => {
    const server = createTestServer();
    const firstDevice = await launchTestDevice(server);
    const secondDevice = await launchTestDevice(server);

    submitTranscript(firstDevice.store, 'From the first phone.');
    submitTranscript(secondDevice.store, 'From the second phone.');
    await syncInOrder(firstDevice, secondDevice, firstDevice);

    expect(firstDevice.listRecords('diaryEntries')).toHaveLength(2);
  });

  it('Scenario 11: scores Thursday for a diary submitted after midnight and analysed on Saturday', async () => {
    const { store, services } = await createTestStore({ now: '2027-03-11T23:57:00.000Z' });
    const releaseReplies = services.ai.deferReplies();
    store.dispatch(updateDiaryDraft({ transcript: 'A long day.' }));
    services.clock.setNow('2027-03-12T00:03:00.000Z');
    const entryId = store.dispatch(submitDiary())!;

    services.clock.setNow('2027-03-13T10:00:00.000Z');
    releaseReplies();
    await waitForAnalysis(store, entryId);
    store.dispatch(confirmDiary(entryId, CONFIRMATION));

    expect(getEntry(store, entryId).date).toBe('2027-03-11');
    expect(selectRecords(store.getState(), 'burnoutScores')).toMatchObject([
      { date: '2027-03-11', score: 82 },
    ]);
  });
});

describe('the analysis', () => {
  it('sends code names and stores client names', async () => {
    const client = buildClient({ name: 'Northwind', codeName: 'Client-A' });
    const { store, services } = await createTestStore({ records: { clients: [client] } });
    services.ai.setReplyOverrides({ analyseDiary: { summary: 'Signed Client-A.' } });

    const entryId = submitTranscript(store, 'We signed north wind.');
    await waitForAnalysis(store, entryId);

    expect(services.ai.calls[0]?.request).toMatchObject({ transcript: 'We signed Client-A.' });
    expect(getEntry(store, entryId).summary).toBe('Signed Northwind.');
  });

  it('suggests only skills of the plan', async () => {
    const plan = buildCareerPlan();
    const skillGap = buildSkillGap({ planId: plan.id, skill: 'Negotiation' });
    const { store, services } = await createTestStore({
      records: { careerPlans: [plan], skillGaps: [skillGap] },
    });
    services.ai.setReplyOverrides({
      analyseDiary: { wins: ['Settled'], winSkills: [['negotiation', 'Juggling']] },
    });

    const entryId = submitTranscript(store);
    await waitForAnalysis(store, entryId);

    expect(listDiaryWins(getEntry(store, entryId))).toEqual([
      { text: 'Settled', skillGapIds: [skillGap.id] },
    ]);
  });

  it('rounds sleep to a value that the slider can show', async () => {
    const { store, services } = await createTestStore();
    services.ai.setReplyOverrides({ analyseDiary: { sleepHours: 6.4 } });

    const entryId = submitTranscript(store);
    await waitForAnalysis(store, entryId);

    expect(getEntry(store, entryId).sleepHours).toBe(6.5);
  });

  it('completes after a restart when the first attempt failed', async () => {
    const { store, services, restartStore } = await createTestStore();
    services.ai.setFailure('unreachable');
    const entryId = submitTranscript(store);
    await waitUntil(() => services.ai.calls.length === 1);

    services.ai.setFailure(null);
    const { store: restartedStore } = await restartStore();

    await expect(waitForAnalysis(restartedStore, entryId)).resolves.toBeUndefined();
  });

  it('does not overwrite values that the user confirmed by hand meanwhile', async () => {
    const { store, services } = await createTestStore();
    const releaseReplies = services.ai.deferReplies();
    const entryId = submitTranscript(store);
    await waitUntil(() => services.ai.calls.length === 1);

    store.dispatch(confirmDiary(entryId, CONFIRMATION));
    releaseReplies();
    await flushPromises();

    expect(getEntry(store, entryId)).toMatchObject({
      ...CONFIRMATION.inputs,
      status: 'confirmed',
      provenance: 'user',
    });
  });

  it('is not sent after the wellbeing consent is withdrawn', async () => {
    const { store, services } = await createTestStore();

    submitTranscript(store);
    store.dispatch(setWellbeingConsent(false));
    await waitUntil(() => selectAiRequests(store.getState()).length === 0);

    expect(services.ai.calls).toEqual([]);
  });
});

describe('confirming a diary', () => {
  it('creates a Win with the entry’s date and the chosen skills', async () => {
    const entry = buildDiaryEntry({ status: 'analysed', date: '2027-03-02' });
    const { store } = await createTestStore({ records: { diaryEntries: [entry] } });

    store.dispatch(confirmDiary(entry.id, CONFIRMATION));

    expect(selectRecords(store.getState(), 'wins')).toMatchObject([
      { date: '2027-03-02', text: 'Closed the deal', source: 'diary', skillGapIds: ['skill-1'] },
    ]);
  });

  it('creates no Win for a blank field', async () => {
    const { store } = await createTestStore(WITH_ANALYSED_ENTRY);

    store.dispatch(
      confirmDiary(analysedEntry.id, { ...CONFIRMATION, wins: [{ text: ' ', skillGapIds: [] }] }),
    );

    expect(selectRecords(store.getState(), 'wins')).toEqual([]);
  });

  it('does not recreate a deleted Win when it is repeated', async () => {
    const { store } = await createTestStore(WITH_ANALYSED_ENTRY);
    store.dispatch(confirmDiary(analysedEntry.id, CONFIRMATION));
    store.dispatch(deleteRecord('wins', `${analysedEntry.id}-0`));

    store.dispatch(confirmDiary(analysedEntry.id, CONFIRMATION));

    expect(selectRecords(store.getState(), 'wins')).toEqual([]);
  });

  it('creates each Win once when two devices confirm', async () => {
    const server = createTestServer(WITH_ANALYSED_ENTRY.records);
    const devices = [await launchTestDevice(server), await launchTestDevice(server)];

    devices.forEach(({ store }) => store.dispatch(confirmDiary(analysedEntry.id, CONFIRMATION)));
    await syncInOrder(...devices);

    expect(await listServerRecords(server, 'wins')).toHaveLength(1);
  });
});

describe('editing a diary', () => {
  it('recomputes the score of a confirmed entry', async () => {
    const entry = buildDiaryEntry({ status: 'confirmed' });
    const { store } = await createTestStore({ records: { diaryEntries: [entry] } });

    store.dispatch(editDiaryEntry(entry.id, { inputs: CONFIRMATION.inputs }));

    expect(selectDayScore(store.getState(), entry.date)).toBe(82);
  });

  it('does not analyse a confirmed entry again', async () => {
    const entry = buildDiaryEntry({ status: 'confirmed' });
    const { store } = await createTestStore({ records: { diaryEntries: [entry] } });

    store.dispatch(editDiaryEntry(entry.id, { transcript: 'Corrected.' }));

    expect(getEntry(store, entry.id)).toMatchObject({
      transcript: 'Corrected.',
      status: 'confirmed',
    });
  });

  it('analyses the new text of an unconfirmed entry', async () => {
    const { store, services } = await createTestStore(WITH_ANALYSED_ENTRY);

    store.dispatch(editDiaryEntry(analysedEntry.id, { transcript: 'Corrected.' }));
    await waitForAnalysis(store, analysedEntry.id);

    expect(services.ai.calls).toMatchObject([{ request: { transcript: 'Corrected.' } }]);
  });
});
