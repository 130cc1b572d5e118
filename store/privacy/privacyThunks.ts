import { MAX_CLIENT_COUNT } from '@/domain/limits';
import { getNextCodeName, reassignDuplicateCodeNames } from '@/domain/privacy/codeNames';
import {
  findEntryByName,
  getFormerNames,
  getNameError,
  type NameError,
} from '@/domain/privacy/listedNames';
import type { Client, ListedName } from '@/domain/privacy/schemas';
import type { RecordOf } from '@/domain/records/collections';
import { collapseWhitespace } from '@/domain/text/collapseWhitespace';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecord, selectRecordsIncludingHidden } from '@/store/records/recordSelectors';
import type { AppThunk } from '@/store/types';

export type AddClientError = NameError | 'clientLimit';
export type AddClientResult =
  { client: Client; error: null } | { client: null; error: AddClientError };

/** Returns the existing client when `name` is already listed. */
export function addClient(name: string, aliases: string[] = []): AppThunk<AddClientResult> {
  return (dispatch, getState, { ids }) => {
    const clients = selectRecordsIncludingHidden(getState(), 'clients');
    const existingClient = findEntryByName(clients, name);
    if (existingClient) return { client: existingClient, error: null };

    const error = clients.length >= MAX_CLIENT_COUNT ? 'clientLimit' : getNameError(name, []);
    if (error) return { client: null, error };

    const client: Client = {
      id: ids.createId(),
      name: collapseWhitespace(name),
      codeName: getNextCodeName('Client', new Set(clients.map(({ codeName }) => codeName))),
      aliases,
      formerNames: [],
    };
    dispatch(createRecord('clients', client));
    return { client, error: null };
  };
}

/** `saveRecord` for a client or sponsor. After a rename, the previous name stays protected. */
export function saveListedEntry<Name extends 'clients' | 'sponsors'>(
  collection: Name,
  id: string,
  editedFields: Partial<Omit<RecordOf<Name>, 'id'>> & Partial<ListedName>,
): AppThunk {
  return (dispatch, getState) => {
    const entry: ListedName | null = selectRecord(getState(), collection, id);
    if (!entry) return;

    const { name = entry.name, formerNames: keptNames = entry.formerNames } = editedFields;
    const formerNames = getFormerNames({ name: entry.name, formerNames: keptNames }, name);
    dispatch(saveRecord(collection, id, { ...editedFields, formerNames }));
  };
}

export function resolveCodeNameConflicts(): AppThunk {
  return (dispatch, getState) => {
    const clients = selectRecordsIncludingHidden(getState(), 'clients');
    for (const { id, codeName } of reassignDuplicateCodeNames('Client', clients)) {
      dispatch(saveRecord('clients', id, { codeName }));
    }
    const sponsors = selectRecordsIncludingHidden(getState(), 'sponsors');
    for (const { id, codeName } of reassignDuplicateCodeNames('Person', sponsors)) {
      dispatch(saveRecord('sponsors', id, { codeName }));
    }
  };
}
