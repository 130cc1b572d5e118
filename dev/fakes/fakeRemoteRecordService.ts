import {
  COLLECTION_DEFINITIONS,
  COLLECTION_NAMES,
  type CollectionName,
} from '@/domain/records/collections';
import { compareStrings } from '@/domain/text/compareStrings';
import type {
  AccountRevisions,
  PageCursor,
  RemoteDocument,
  RemoteRecordService,
  RemoteWrite,
} from '@/services/remote/remoteRecordService';
import type { RecordsByCollection } from '@/store/records/recordTypes';

export interface RemoteFaults {
  /** Every call rejects. */
  isUnreachable: boolean;
  /** A batch that writes one of these record ids is refused. */
  refusedIds: Set<string>;
}

export interface FakeRemoteRecordService extends RemoteRecordService {
  /** Change a property to inject the fault. */
  faults: RemoteFaults;
  /** Stores `records` as the account's next revision, without validation. */
  seedRecords(uid: string, records: RecordsByCollection): void;
}

interface Account extends AccountRevisions {
  documentsByCollection: Partial<Record<CollectionName, Map<string, RemoteDocument>>>;
}

function isAfterCursor(document: RemoteDocument, cursor: PageCursor): boolean {
  if (document.revision !== cursor.revision) return document.revision > cursor.revision;
  return cursor.id !== undefined && document.id > cursor.id;
}

function isWriteAllowed(account: Account, { collection, id, fields }: RemoteWrite): boolean {
  const document = account.documentsByCollection[collection]?.get(id);
  if (document?.fields === null) return false;
  if (fields === null) return true;

  const record = { ...document?.fields, ...fields };
  return (
    record.id === id && COLLECTION_DEFINITIONS[collection].schema.strict().safeParse(record).success
  );
}

function applyWrites(account: Account, writes: readonly RemoteWrite[]): void {
  account.revision += 1;
  for (const { collection, id, fields } of writes) {
    const documents = (account.documentsByCollection[collection] ??= new Map<
      string,
      RemoteDocument
    >());
    const mergedFields = fields && { ...documents.get(id)?.fields, ...fields };
    documents.set(id, { id, revision: account.revision, fields: mergedFields });
    account.revisionByCollection[collection] = account.revision;
  }
}

/** An in-memory Firestore with its rules. The contract tests keep it equal to the emulator. */
export function createFakeRemoteRecordService(): FakeRemoteRecordService {
  const accountByUid = new Map<string, Account>();
  const faults: RemoteFaults = { isUnreachable: false, refusedIds: new Set() };

  function getAccount(uid: string): Account {
    const account = accountByUid.get(uid) ?? {
      revision: 0,
      revisionByCollection: {},
      documentsByCollection: {},
    };
    accountByUid.set(uid, account);
    return account;
  }

  function requestAccount(uid: string): Account {
    if (faults.isUnreachable) throw new Error('Request failed: isUnreachable is set');
    return getAccount(uid);
  }

  return {
    faults,

    seedRecords(uid, records) {
      const writes = COLLECTION_NAMES.flatMap((collection) =>
        (records[collection] ?? []).map((record) => ({
          collection,
          id: record.id,
          fields: record,
        })),
      );
      applyWrites(getAccount(uid), writes);
    },

    async getRevisions(uid) {
      const { revision, revisionByCollection } = requestAccount(uid);
      return { revision, revisionByCollection: { ...revisionByCollection } };
    },

    async getDocument(uid, collection, id) {
      return requestAccount(uid).documentsByCollection[collection]?.get(id) ?? null;
    },

    async listDocuments(uid, collection, { after, size }) {
      return [...(requestAccount(uid).documentsByCollection[collection]?.values() ?? [])]
        .filter((document) => isAfterCursor(document, after))
        .sort((left, right) => left.revision - right.revision || compareStrings(left.id, right.id))
        .slice(0, size);
    },

    async commitBatch(uid, revision, writes) {
      const account = requestAccount(uid);
      const isAllowed =
        revision === account.revision + 1 &&
        writes.every((write) => !faults.refusedIds.has(write.id) && isWriteAllowed(account, write));
      if (!isAllowed) return 'refused';

      applyWrites(account, writes);
      return 'committed';
    },
  };
}
