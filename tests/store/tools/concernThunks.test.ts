import { selectConcernItems, selectSheetMonths } from '@/store/tools/concernSelectors';
import { addConcernItem, moveConcernItem } from '@/store/tools/concernThunks';
import { buildConcernItem } from '@/tests/support/builders/tools';
import { createTestStore } from '@/tests/support/createTestStore';

it('adds an item written just after midnight on the first to the month that is ending', async () => {
  const { store } = await createTestStore({ now: '2027-03-01T01:30:00.000Z' });

  store.dispatch(addConcernItem('concerns', 'The merger'));

  expect(selectConcernItems(store.getState(), '2027-02')).toMatchObject([{ text: 'The merger' }]);
});

it('adds the same text to a list once', async () => {
  const { store } = await createTestStore();

  store.dispatch(addConcernItem('concerns', 'The merger'));
  store.dispatch(addConcernItem('concerns', 'The merger '));

  expect(selectConcernItems(store.getState(), '2027-03')).toHaveLength(1);
});

it.each([
  ['concerns', 'influence'],
  ['influence', 'concerns'],
] as const)('moves an item from %s to %s', async (list, expectedList) => {
  const item = buildConcernItem({ list });
  const { store } = await createTestStore({ records: { concernItems: [item] } });

  store.dispatch(moveConcernItem(item));

  expect(selectConcernItems(store.getState(), item.month)).toMatchObject([{ list: expectedList }]);
});

it('offers the current month and each month that has items', async () => {
  const { store } = await createTestStore({
    records: { concernItems: [buildConcernItem({ month: '2026-11' })] },
  });

  expect(selectSheetMonths(store.getState(), '2027-03')).toEqual(['2026-11', '2027-03']);
});
