import { createSelector } from '@reduxjs/toolkit';

import { listPartialNames } from '@/domain/privacy/personalNames';
import type { ProtectedName } from '@/domain/privacy/protectedName';
import type { Client } from '@/domain/privacy/schemas';
import type { Sponsor } from '@/domain/sponsors/schemas';
import { selectRecords, selectRecordsIncludingHidden } from '@/store/records/recordSelectors';
import type { RootState } from '@/store/types';

function buildProtectedName({
  name,
  codeName,
  aliases,
  formerNames,
}: Client | Sponsor): ProtectedName {
  return { name, codeName, aliases: [...aliases, ...formerNames] };
}

/**
 * Clients and sponsors, including any whose deletion can still be undone. The array keeps its
 * reference until either list changes, so the pseudonymiser reuses its index.
 */
export const selectProtectedNames = createSelector(
  [
    (state: RootState) => selectRecordsIncludingHidden(state, 'clients'),
    (state: RootState) => selectRecordsIncludingHidden(state, 'sponsors'),
  ],
  (clients, sponsors): ProtectedName[] => [
    ...clients.map(buildProtectedName),
    ...sponsors.map((sponsor) => ({
      ...buildProtectedName(sponsor),
      partialNames: [sponsor.name, ...sponsor.formerNames].flatMap(listPartialNames),
    })),
  ],
);

export const selectClientsByName = createSelector(
  [(state: RootState) => selectRecords(state, 'clients')],
  (clients): Client[] => {
    const { compare } = new Intl.Collator();
    return [...clients].sort((first, second) => compare(first.name, second.name));
  },
);
