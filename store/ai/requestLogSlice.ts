import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AiCallableName, AiRequestByName } from '@/domain/ai/contracts';

export const MAX_REQUEST_LOG_ENTRY_COUNT = 50;

export interface RequestLogEntry {
  id: string;
  /** Orders the entries, because `sentAt` depends on a clock that can be wrong. */
  sequenceNumber: number;
  kind: AiCallableName;
  sentAt: string;
  /** Exactly what left the device. */
  payload: AiRequestByName[AiCallableName];
}

interface RequestLogState {
  entries: Record<string, RequestLogEntry>;
}

const initialState: RequestLogState = { entries: {} };

/** Newest first. */
export function sortLogEntries(entries: RequestLogState['entries']): RequestLogEntry[] {
  return Object.values(entries).sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

export const requestLogSlice = createSlice({
  name: 'requestLog',
  initialState,
  reducers: {
    requestLogged(state, action: PayloadAction<Omit<RequestLogEntry, 'sequenceNumber'>>) {
      const entries = sortLogEntries(state.entries);
      for (const { id } of entries.slice(MAX_REQUEST_LOG_ENTRY_COUNT - 1)) delete state.entries[id];
      const sequenceNumber = (entries[0]?.sequenceNumber ?? 0) + 1;
      state.entries[action.payload.id] = { ...action.payload, sequenceNumber };
    },
    requestLogCleared: () => initialState,
  },
});

export const { requestLogged, requestLogCleared } = requestLogSlice.actions;
