import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsDeletionRequested } from '@/store/account/accountSlice';

import { DeletionProgress } from './DeletionProgress';

/** Replaces the app while a deletion is requested. The flag is persisted, so a launch resumes it. */
export function DeletionGate({ children }: { children: ReactNode }): ReactNode {
  const isDeletionRequested = useAppSelector(selectIsDeletionRequested);

  return isDeletionRequested ? <DeletionProgress /> : children;
}
