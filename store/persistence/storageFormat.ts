// The layout of one account's state in storage. docs/sync.md describes each key.
import type { CollectionName } from '@/domain/records/collections';
import { DEVICE_SLICE_NAMES } from '@/store/rootReducer';
import type { RootState } from '@/store/types';

/** Increment this when an older release could misread the stored state. */
export const FORMAT_VERSION = 1;

export const PERSISTED_SLICE_NAMES = [
  'records',
  'outbox',
  'requestLog',
  'syncCursor',
  ...DEVICE_SLICE_NAMES,
] as const;

export type PersistedState = Pick<RootState, (typeof PERSISTED_SLICE_NAMES)[number]>;

// These keys are relative to the account's prefix.
export const FORMAT_VERSION_KEY = 'formatVersion';
export const JOURNAL_KEY = 'journal';
export const SYNC_CURSOR_KEY = 'syncCursor';
export const OUTBOX_PREFIX = 'outbox/';
export const REQUEST_LOG_PREFIX = 'requestLog/';
export const DEVICE_SLICE_PREFIX = 'device/';
export const CORRUPT_PREFIX = 'corrupt/';

export function getPartitionPrefix(collection: CollectionName): string {
  return `records/${collection}/`;
}
