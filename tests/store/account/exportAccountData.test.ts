import type { ExportDocument } from '@/domain/account/exportDocument';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { addDays } from '@/domain/time/days';
import { exportAccountData } from '@/store/account/accountThunks';
import { createRecord, deleteRecord } from '@/store/records/recordActions';
import { buildCareerPlan, buildNetworkItem } from '@/tests/support/builders/career';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { buildConcernItem } from '@/tests/support/builders/tools';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_NOW, TEST_TODAY, TEST_UID } from '@/tests/support/testDefaults';

async function readExport({
  store,
  services,
}: Awaited<ReturnType<typeof createTestStore>>): Promise<ExportDocument> {
  await store.dispatch(exportAccountData());
  return JSON.parse(services.sharing.sharedTextFiles[0]?.content ?? '');
}

it('Scenario 17: exports every diary while lapsed and offline, including an unsynced one', async () => {
  const diaryEntries = Array.from({ length: 399 }, (_, index) =>
    buildDiaryEntry({ id: `diary-${index}`, date: addDays(TEST_TODAY, index - 399) }),
  );
  const unsyncedEntry = buildDiaryEntry({ id: 'unsynced', transcript: 'Müller "Q3" 😀\nSigned.' });
  const device = await createTestStore({ records: { diaryEntries }, subscription: 'expired' });
  device.services.network.setOnline(false);
  device.store.dispatch(createRecord('diaryEntries', unsyncedEntry));

  const exportDocument = await readExport(device);

  expect(exportDocument.diaryEntries).toEqual([...diaryEntries, unsyncedEntry]);
});

it('states the format version, the time and the account', async () => {
  expect(await readExport(await createTestStore())).toMatchObject({
    format: 'steadway-export',
    version: 1,
    exportedAt: TEST_NOW,
    userId: TEST_UID,
    subscription: { active: true },
  });
});

it('has a list for every collection', async () => {
  const exportDocument = await readExport(await createTestStore());

  expect(Object.keys(exportDocument)).toEqual(expect.arrayContaining(COLLECTION_NAMES));
});

it('exports sponsors under their real names', async () => {
  const sponsors = [buildSponsor()];

  const exportDocument = await readExport(await createTestStore({ records: { sponsors } }));

  expect(exportDocument.sponsors).toEqual(sponsors);
});

it('omits a deleted record', async () => {
  const sponsor = buildSponsor();
  const device = await createTestStore({ records: { sponsors: [sponsor] } });
  device.store.dispatch(deleteRecord('sponsors', sponsor.id));

  expect((await readExport(device)).sponsors).toEqual([]);
});

it('groups concern items into one sheet per month', async () => {
  const concernItems = [
    buildConcernItem({ id: 'a', month: '2027-02', list: 'concerns', text: 'Budget' }),
    buildConcernItem({ id: 'b', month: '2027-03', list: 'concerns', text: 'Merger' }),
    buildConcernItem({ id: 'c', month: '2027-03', list: 'influence', text: 'My case' }),
  ];

  const { concernSheets } = await readExport(await createTestStore({ records: { concernItems } }));

  expect(concernSheets).toEqual([
    { month: '2027-02', concerns: ['Budget'], influence: [] },
    { month: '2027-03', concerns: ['Merger'], influence: ['My case'] },
  ]);
});

it("lists a plan's own network items in order as its strategy", async () => {
  const plan = buildCareerPlan();
  const networkItems = [
    buildNetworkItem({ id: 'a', planId: plan.id, order: 1, text: 'Second' }),
    buildNetworkItem({ id: 'b', planId: plan.id, order: 0, text: 'First' }),
    buildNetworkItem({ id: 'c', planId: 'another-plan' }),
  ];

  const { careerPlans } = await readExport(
    await createTestStore({ records: { careerPlans: [plan], networkItems } }),
  );

  expect(careerPlans[0]?.networkStrategy).toEqual(['First', 'Second']);
});
