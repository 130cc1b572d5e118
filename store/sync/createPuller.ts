import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';
import { sendWithTimeout } from '@/services/network/sendWithTimeout';
import type { AccountRevisions, RevisionByCollection } from '@/services/remote/remoteRecordService';
import type { RecordChange } from '@/store/records/recordTypes';

import { mergeDocuments, type ParsedDocument, parseDocument } from './mergeDocuments';
import { pullCompleted, type PullResult } from './syncActions';
import type { SyncContext } from './syncContext';
import { firstPullProgressed } from './syncStatusSlice';

export const PAGE_SIZE = 250;
/** A download resumes with this size and doubles it, in case a full page exceeded the timeout. */
const RESUME_PAGE_SIZE = 10;

/** Returns the function that pulls. It calls `onDownloaded` directly before `pullCompleted`. */
export function createPuller(
  { uid, remote, signal, dispatch, getState }: SyncContext,
  onDownloaded: () => void,
): () => Promise<void> {
  // Outlives a failed pull, so that the next attempt resumes after the last page received.
  const downloads = new Map<CollectionName, ParsedDocument[]>();
  let isFirstPullOfLaunch = true;

  function getStartRevision(collection: CollectionName, account: AccountRevisions): number {
    const { revision, gapRevisionByCollection } = getState().syncCursor;
    // The account's revision falls below the cursor when the server is restored from a backup.
    if (revision === null || account.revision < revision) return 0;
    return isFirstPullOfLaunch ? (gapRevisionByCollection[collection] ?? revision) : revision;
  }

  async function downloadCollection(
    collection: CollectionName,
    startRevision: number,
    onPage: (isLastPage: boolean) => void,
  ): Promise<void> {
    let size = downloads.has(collection) ? RESUME_PAGE_SIZE : PAGE_SIZE;
    const documents = downloads.get(collection) ?? [];
    downloads.set(collection, documents);

    let isLastPage = false;
    while (!isLastPage) {
      const after = documents.at(-1) ?? { revision: startRevision };
      const page = await sendWithTimeout(
        () => remote.listDocuments(uid, collection, { after, size }),
        signal,
      );
      // Parsed per page, because parsing a large account at once blocks rendering for seconds.
      documents.push(...page.map((document) => parseDocument(collection, document)));
      isLastPage = page.length < size;
      size = Math.min(size * 2, PAGE_SIZE);
      onPage(isLastPage);
    }
  }

  function reportProgress(completedRatio: number): void {
    if (getState().syncCursor.revision !== null) return;
    const documentCount = [...downloads.values()].reduce(
      (sum, documents) => sum + documents.length,
      0,
    );
    dispatch(firstPullProgressed({ documentCount, completedRatio }));
  }

  async function downloadChangedCollections(account: AccountRevisions): Promise<void> {
    const collections = COLLECTION_NAMES.filter(
      (collection) =>
        (account.revisionByCollection[collection] ?? 0) > getStartRevision(collection, account),
    );
    let completedCount = 0;
    const requests = collections.map((collection) =>
      downloadCollection(collection, getStartRevision(collection, account), (isLastPage) => {
        if (isLastPage) completedCount += 1;
        reportProgress(completedCount / collections.length);
      }),
    );
    // A failure is rethrown only after every request has settled, so none overlaps the next pull.
    await Promise.allSettled(requests);
    await Promise.all(requests);
  }

  function mergeDownloads(revision: number): PullResult {
    const state = getState();
    const gaps: RevisionByCollection = isFirstPullOfLaunch
      ? {}
      : { ...state.syncCursor.gapRevisionByCollection };
    const changeLists: RecordChange[][] = [];

    for (const [collection, documents] of downloads) {
      const { changes, gapRevision } = mergeDocuments(state, collection, documents);
      changeLists.push(changes);
      if (gapRevision !== null)
        gaps[collection] = Math.min(gaps[collection] ?? Infinity, gapRevision);
    }
    return { revision, changes: changeLists.flat(), gapRevisionByCollection: gaps };
  }

  return async function pullRecords(): Promise<void> {
    const account = await sendWithTimeout(() => remote.getRevisions(uid), signal);
    await downloadChangedCollections(account);

    const result = mergeDownloads(account.revision);
    downloads.clear();
    isFirstPullOfLaunch = false;
    onDownloaded();
    dispatch(pullCompleted(result));
  };
}
