import { buildExportDocument, type ExportedRecords } from '@/domain/account/exportDocument';
import { COLLECTION_NAMES } from '@/domain/records/collections';
import { getToday } from '@/services/clock/clockService';
import { selectSubscription } from '@/store/billing/billingSelectors';
import { flushStorage } from '@/store/persistence/persistenceThunks';
import { selectRecords } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

const JSON_INDENT_WIDTH = 2;

/** Reads only the store, so it includes unsynced changes and works offline and when lapsed. */
export function exportAccountData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, sharing }) => {
    const state = getState();
    const records = Object.fromEntries(
      COLLECTION_NAMES.map((collection) => [collection, selectRecords(state, collection)]),
    ) as ExportedRecords;
    const exportDocument = buildExportDocument(records, {
      exportedAt: clock.getNow().toISOString(),
      userId: state.lifecycle.uid,
      subscription: selectSubscription(state),
    });

    await sharing.shareTextFile({
      fileName: `steadway-export-${getToday(clock)}.json`,
      content: JSON.stringify(exportDocument, null, JSON_INDENT_WIDTH),
      mimeType: 'application/json',
    });
  };
}

/** Sends the deletion that `deletionRequested` recorded. The caller then erases the local data. */
export function sendDeletionRequest(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    // `isDeletionRequested` must reach storage first, in case the response is lost. The result is
    // ignored, because a full disk must not prevent the deletion.
    await dispatch(flushStorage());
    await account.deleteAccount();
  };
}
