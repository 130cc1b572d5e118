import { MAX_CLIENT_COUNT } from '@/domain/limits';
import { pseudonymizeText } from '@/domain/privacy/pseudonymizer';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';
import { addClient, saveListedEntry } from '@/store/privacy/privacyThunks';
import { createRecord } from '@/store/records/recordActions';
import { selectRecord, selectRecords } from '@/store/records/recordSelectors';
import { addSponsor } from '@/store/sponsors/sponsorThunks';
import { buildTask } from '@/tests/support/builders/planner';
import { buildClient } from '@/tests/support/builders/privacy';
import { buildSponsor } from '@/tests/support/builders/sponsors';
import { createTestStore } from '@/tests/support/createTestStore';

const client = buildClient({ name: 'Northwind', codeName: 'Client-A' });
const sponsor = buildSponsor({ name: 'Odalys Brandt', codeName: 'Person-A' });
const records = { clients: [client], sponsors: [sponsor] };

describe('addClient', () => {
  it('assigns the next code name', async () => {
    const { store } = await createTestStore({ records });

    const result = store.dispatch(addClient(' Tarn  Works '));

    expect(result.client).toMatchObject({ name: 'Tarn Works', codeName: 'Client-B' });
  });

  it('adds no second record for a listed name', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(addClient('north wind'));

    expect(selectRecords(store.getState(), 'clients')).toEqual([client]);
  });

  it('refuses a client beyond the limit', async () => {
    const clients = Array.from({ length: MAX_CLIENT_COUNT }, (_, index) =>
      buildClient({ id: `client-${index}`, name: `Company ${index}` }),
    );
    const { store } = await createTestStore({ records: { clients } });

    expect(store.dispatch(addClient('Veldora')).error).toBe('clientLimit');
  });
});

describe('addSponsor', () => {
  it('numbers people separately from clients', async () => {
    const { store } = await createTestStore({ records: { clients: [client] } });

    expect(store.dispatch(addSponsor(sponsor)).codeName).toBe('Person-A');
  });
});

describe('selectProtectedNames', () => {
  it("covers a sponsor's first name and surname", async () => {
    const { store } = await createTestStore({ records });

    const names = selectProtectedNames(store.getState());

    expect(pseudonymizeText('Odalys, or Ms Brandt', names)).toBe('Person-A, or Ms Person-A');
  });

  it('covers every earlier name of a renamed client', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(saveListedEntry('clients', client.id, { name: 'Veldora' }));
    store.dispatch(saveListedEntry('clients', client.id, { name: 'Tarn' }));

    const names = selectProtectedNames(store.getState());
    expect(pseudonymizeText('Northwind, Veldora, Tarn', names)).toBe(
      'Client-A, Client-A, Client-A',
    );
  });

  it('covers the earlier surname of a renamed sponsor', async () => {
    const { store } = await createTestStore({ records });

    store.dispatch(saveListedEntry('sponsors', sponsor.id, { name: 'Odalys Pell' }));

    expect(pseudonymizeText('Ask Brandt', selectProtectedNames(store.getState()))).toBe(
      'Ask Person-A',
    );
  });

  it('keeps its reference when another collection changes', async () => {
    const { store } = await createTestStore({ records });
    const names = selectProtectedNames(store.getState());

    store.dispatch(createRecord('tasks', buildTask()));

    expect(selectProtectedNames(store.getState())).toBe(names);
  });
});

describe('a pull that brings duplicate code names', () => {
  it('gives the client with the greater id the next free one', async () => {
    const clients = [buildClient({ id: 'b', name: 'Tarn' }), buildClient({ id: 'a' })];

    const { store } = await createTestStore({ records: { clients } });

    expect(selectRecord(store.getState(), 'clients', 'b')?.codeName).toBe('Client-B');
  });

  it('gives the sponsor with the greater id the next free one', async () => {
    const sponsors = [buildSponsor({ id: 'b', name: 'Jo Pell' }), buildSponsor({ id: 'a' })];

    const { store } = await createTestStore({ records: { sponsors } });

    expect(selectRecord(store.getState(), 'sponsors', 'b')?.codeName).toBe('Person-B');
  });
});
