import { selectDiaryDraft } from '@/store/diary/diarySelectors';
import { dictateDiary, updateDiaryDraft } from '@/store/diary/draftThunks';
import { buildClient } from '@/tests/support/builders/privacy';
import { createTestStore } from '@/tests/support/createTestStore';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const NEXT_DAY = '2027-03-10';

describe('dictating a diary', () => {
  it('appends speech to the typed text', async () => {
    const { store, services } = await createTestStore();
    store.dispatch(updateDiaryDraft({ transcript: 'Typed first.' }));

    void store.dispatch(dictateDiary(new AbortController()));
    services.speech.emitText('Then spoken.');
    services.speech.endDictation('stopped');

    expect(selectDiaryDraft(store.getState(), TEST_TODAY).transcript).toBe(
      'Typed first. Then spoken.',
    );
  });

  it('passes client names and their aliases as contextual strings', async () => {
    const client = buildClient({ name: 'Northwind', aliases: ['NW Group'] });
    const { store, services } = await createTestStore({ records: { clients: [client] } });

    void store.dispatch(dictateDiary(new AbortController()));
    const contextualStrings = services.speech.getContextualStrings();
    services.speech.endDictation('stopped');

    expect(contextualStrings).toEqual(['Northwind', 'NW Group']);
  });

  it('ends as interrupted when the app is backgrounded', async () => {
    const { store, services } = await createTestStore();
    const endReason = store.dispatch(dictateDiary(new AbortController()));

    services.appState.setStatus('background');

    expect(await endReason).toBe('interrupted');
  });

  it('Scenario 12: restores the draft with its interim words after termination', async () => {
    const { store, services, restartStore } = await createTestStore();
    void store.dispatch(dictateDiary(new AbortController()));
    services.speech.emitText('We won. I am tired.');
    services.speech.emitText('and tomorrow');

    services.appState.setStatus('background');
    const state = (await restartStore()).store.getState();

    expect(selectDiaryDraft(state, TEST_TODAY).transcript).toBe('We won. I am tired. and tomorrow');
  });
});

describe('the draft’s date', () => {
  it('stays the day on which the text was begun', async () => {
    const { store } = await createTestStore();

    store.dispatch(updateDiaryDraft({ transcript: 'Half a thought' }));

    expect(selectDiaryDraft(store.getState(), NEXT_DAY).date).toBe(TEST_TODAY);
  });

  it('is today when an earlier draft has no text', async () => {
    const { store } = await createTestStore();

    store.dispatch(updateDiaryDraft({ transcript: ' ' }));

    expect(selectDiaryDraft(store.getState(), NEXT_DAY).date).toBe(NEXT_DAY);
  });
});
