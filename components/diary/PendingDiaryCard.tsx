import type { ReactElement } from 'react';

import { CrisisSupportCard } from '@/components/burnout/CrisisSupportCard';
import { RowGroup } from '@/components/RowGroup';
import { useToday } from '@/context/ClockContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRecentDiaryEntries } from '@/store/diary/diarySelectors';

import { PendingDiaryRow } from './PendingDiaryRow';

/** Older entries move up as the newer ones are confirmed. */
const MAX_ROW_COUNT = 3;

/** The diaries that wait for their analysis or for the user's confirmation. */
export function PendingDiaryCard(): ReactElement | null {
  const today = useToday();
  const entries = useAppSelector((state) => selectRecentDiaryEntries(state, today));
  const unconfirmedEntries = entries.filter(({ status }) => status !== 'confirmed');
  if (unconfirmedEntries.length === 0) return null;

  return (
    <>
      {unconfirmedEntries.some(({ isCrisisDetected }) => isCrisisDetected) && <CrisisSupportCard />}
      <RowGroup>
        {unconfirmedEntries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <PendingDiaryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}
