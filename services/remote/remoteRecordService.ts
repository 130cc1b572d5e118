import type { CollectionName } from '@/domain/records/collections';

/** A batch holds at most 20 writes, one of which updates `users/{uid}`. */
export const MAX_BATCH_RECORD_COUNT = 19;

export type RevisionByCollection = Partial<Record<CollectionName, number>>;

export interface AccountRevisions {
  /** The number of batches committed to the account. 0 for a new account. */
  revision: number;
  /** The revision of the last batch that wrote to each collection. */
  revisionByCollection: RevisionByCollection;
}

export interface RemoteDocument {
  id: string;
  revision: number;
  /** The unvalidated record, or null for a tombstone. */
  fields: Record<string, unknown> | null;
}

/** A position in `(revision, id)` order. Without `id`, it follows every document of `revision`. */
export interface PageCursor {
  revision: number;
  id?: string;
}

export interface RemoteWrite {
  collection: CollectionName;
  id: string;
  /** The fields to merge into the document, or null to replace it with a tombstone. */
  fields: Record<string, unknown> | null;
}

export type CommitResult = 'committed' | 'refused';

/** The server's copy of the records. Calls reject when the server is unreachable, and have no timeout. */
export interface RemoteRecordService {
  getRevisions(uid: string): Promise<AccountRevisions>;
  getDocument(uid: string, collection: CollectionName, id: string): Promise<RemoteDocument | null>;
  listDocuments(
    uid: string,
    collection: CollectionName,
    page: { after: PageCursor; size: number },
  ): Promise<RemoteDocument[]>;
  /**
   * Commits `writes` atomically. The server refuses them unless `revision` is the account's
   * revision plus 1, every resulting document is valid and none replaces a tombstone. After a
   * rejection the batch may have been committed, or may still be.
   */
  commitBatch(uid: string, revision: number, writes: readonly RemoteWrite[]): Promise<CommitResult>;
}
