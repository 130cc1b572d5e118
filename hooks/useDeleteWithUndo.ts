import { useToast } from '@/context/ToastContext';
import type { CollectionName } from '@/domain/records/collections';
import { getText } from '@/i18n/getText';
import { flushStorage } from '@/store/persistence/persistenceThunks';
import { hideRecord, unhideRecord } from '@/store/records/hiddenRecordsSlice';
import { deleteRecord } from '@/store/records/recordActions';
import type { AppThunk } from '@/store/types';

import { useAppDispatch } from './useAppStore';

interface DeletionRequest {
  collection: CollectionName;
  id: string;
  message: string;
  /** Dispatched instead of `deleteRecord`, for a deletion that also changes other records. */
  deleteThunk?: AppThunk;
}

/** Hides a record at once, and deletes it when its toast closes without Undo. */
export function useDeleteWithUndo(): (request: DeletionRequest) => void {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return ({ collection, id, message, deleteThunk }) => {
    dispatch(hideRecord(collection, id));
    showToast({
      message,
      actionLabel: getText('common.undo'),
      onAction: () => dispatch(unhideRecord(collection, id)),
      onClose: () => {
        if (deleteThunk) dispatch(deleteThunk);
        else dispatch(deleteRecord(collection, id));
        // The toast also closes in the background, where the persistence timer does not run.
        void dispatch(flushStorage());
      },
    });
  };
}
