import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import {
  MAX_BATCH_RECORD_COUNT,
  type PageCursor,
  type RemoteRecordService,
  type RemoteWrite,
} from '@/services/remote/remoteRecordService';
import { buildTask } from '@/tests/support/builders/planner';
import { SAMPLE_RECORDS } from '@/tests/support/builders/sampleRecords';
import { buildWin } from '@/tests/support/builders/tools';

function buildTaskWrite(
  id: string,
  fields: RemoteWrite['fields'] = buildTask({ id }),
): RemoteWrite {
  return { collection: 'tasks', id, fields };
}

/** The behaviour that the in-memory fake and Firestore with its rules must share. */
export function describeRemoteRecordContract(
  createAccount: () => Promise<{ remote: RemoteRecordService; uid: string }>,
) {
  let remote: RemoteRecordService;
  let uid: string;

  beforeEach(async () => {
    ({ remote, uid } = await createAccount());
  });

  async function listTaskIds(after: PageCursor, size = 10) {
    const documents = await remote.listDocuments(uid, 'tasks', { after, size });
    return documents.map(({ id }) => id);
  }

  describe('getRevisions', () => {
    it('returns revision 0 for a new account', async () => {
      expect(await remote.getRevisions(uid)).toEqual({ revision: 0, revisionByCollection: {} });
    });

    it('returns the last revision that wrote to each collection', async () => {
      const win = buildWin();
      await remote.commitBatch(uid, 1, [buildTaskWrite('a')]);
      await remote.commitBatch(uid, 2, [{ collection: 'wins', id: win.id, fields: win }]);

      expect(await remote.getRevisions(uid)).toEqual({
        revision: 2,
        revisionByCollection: { tasks: 1, wins: 2 },
      });
    });
  });

  describe('getDocument', () => {
    it('returns null for a missing document', async () => {
      expect(await remote.getDocument(uid, 'tasks', 'a')).toBeNull();
    });

    it('returns the record exactly as it was written', async () => {
      const task = buildTask({ id: 'a', title: 'Müller "Q3" 😀\n契約' });
      await remote.commitBatch(uid, 1, [buildTaskWrite('a', task)]);

      expect(await remote.getDocument(uid, 'tasks', 'a')).toEqual({
        id: 'a',
        revision: 1,
        fields: task,
      });
    });

    it('returns a tombstone without fields', async () => {
      await remote.commitBatch(uid, 1, [buildTaskWrite('a')]);
      await remote.commitBatch(uid, 2, [buildTaskWrite('a', null)]);

      expect(await remote.getDocument(uid, 'tasks', 'a')).toEqual({
        id: 'a',
        revision: 2,
        fields: null,
      });
    });
  });

  describe('listDocuments', () => {
    beforeEach(async () => {
      await remote.commitBatch(uid, 1, [buildTaskWrite('d'), buildTaskWrite('c')]);
      await remote.commitBatch(uid, 2, [buildTaskWrite('b', null), buildTaskWrite('a')]);
    });

    it('orders records and tombstones by revision, then id', async () => {
      expect(await listTaskIds({ revision: 0 })).toEqual(['c', 'd', 'a', 'b']);
    });

    it('returns at most `size` documents', async () => {
      expect(await listTaskIds({ revision: 0 }, 1)).toEqual(['c']);
    });

    it('starts after a whole revision when the cursor has no id', async () => {
      expect(await listTaskIds({ revision: 1 })).toEqual(['a', 'b']);
    });

    it('continues within a revision when the cursor has an id', async () => {
      expect(await listTaskIds({ revision: 1, id: 'c' })).toEqual(['d', 'a', 'b']);
    });
  });

  describe('commitBatch', () => {
    it('merges the given fields into the document', async () => {
      await remote.commitBatch(uid, 1, [buildTaskWrite('a')]);

      await remote.commitBatch(uid, 2, [buildTaskWrite('a', { done: true })]);

      const document = await remote.getDocument(uid, 'tasks', 'a');
      expect(document?.fields).toEqual(buildTask({ id: 'a', done: true }));
    });

    it('commits an edit without fields', async () => {
      await remote.commitBatch(uid, 1, [buildTaskWrite('a')]);

      expect(await remote.commitBatch(uid, 2, [buildTaskWrite('a', {})])).toBe('committed');
    });

    it('commits a full batch that spans many collections', async () => {
      const writes = COLLECTION_NAMES.slice(0, MAX_BATCH_RECORD_COUNT).map((collection) => ({
        collection,
        id: SAMPLE_RECORDS[collection].id,
        fields: SAMPLE_RECORDS[collection],
      }));

      expect(await remote.commitBatch(uid, 1, writes)).toBe('committed');
    });

    it.each([1, 3])('refuses revision %i when the account is at revision 1', async (revision) => {
      await remote.commitBatch(uid, 1, [buildTaskWrite('a')]);

      expect(await remote.commitBatch(uid, revision, [buildTaskWrite('b')])).toBe('refused');
    });

    it('commits one of two concurrent batches with the same revision', async () => {
      const results = await Promise.all([
        remote.commitBatch(uid, 1, [buildTaskWrite('a')]),
        remote.commitBatch(uid, 1, [buildTaskWrite('b')]),
      ]);

      expect(results.sort()).toEqual(['committed', 'refused']);
    });

    it.each([
      ['a record', buildTaskWrite('a')],
      ['a second tombstone', buildTaskWrite('a', null)],
    ])('refuses %s over a tombstone', async (_description, write) => {
      await remote.commitBatch(uid, 1, [buildTaskWrite('a', null)]);

      expect(await remote.commitBatch(uid, 2, [write])).toBe('refused');
    });

    it.each([
      ['oversized text', buildTask({ id: 'a', title: 'x'.repeat(MAX_TITLE_LENGTH + 1) })],
      ['an unknown field', { ...buildTask({ id: 'a' }), priority: 1 }],
      ['an undefined field', { ...buildTask({ id: 'a' }), clientId: undefined }],
      ["an id other than the document's", buildTask({ id: 'b' })],
      ['an edit to a missing document', { done: true }],
    ])('refuses %s', async (_description, fields) => {
      expect(await remote.commitBatch(uid, 1, [buildTaskWrite('a', fields)])).toBe('refused');
    });

    it('writes nothing of a refused batch', async () => {
      await remote.commitBatch(uid, 1, [buildTaskWrite('a'), buildTaskWrite('b', { done: true })]);

      expect(await listTaskIds({ revision: 0 })).toEqual([]);
    });
  });
}
