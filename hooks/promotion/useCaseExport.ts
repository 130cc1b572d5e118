import { useState } from 'react';

import { useToday } from '@/context/ClockContext';
import { DEFAULT_PERIOD_MONTH_COUNT, getRecentPeriod } from '@/domain/promotion/casePeriod';
import { noteSchema, titleSchema } from '@/domain/records/fieldSchemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { getValidationMessage } from '@/i18n/validationMessages';
import type { CaseOptions } from '@/store/promotion/caseSelectors';
import { type CaseFormat, shareCase } from '@/store/promotion/caseThunks';

interface CaseExport {
  options: CaseOptions;
  nameError: string | undefined;
  statementError: string | undefined;
  /** The format that is being prepared or shared. */
  pendingFormat: CaseFormat | null;
  hasFailed: boolean;
  updateOptions: (editedOptions: Partial<CaseOptions>) => void;
  setCandidateName: (candidateName: string) => void;
  setStatement: (statement: string) => void;
  exportCase: (format: CaseFormat) => Promise<void>;
}

export function useCaseExport(): CaseExport {
  const dispatch = useAppDispatch();
  const today = useToday();
  const [candidateName, setCandidateName] = useDraft('promotionCase/candidateName');
  const [statement, setStatement] = useDraft('promotionCase/statement');
  // Not persisted, so that every export starts with code names on.
  const [selection, setSelection] = useState({
    ...getRecentPeriod(today, DEFAULT_PERIOD_MONTH_COUNT),
    usesClientCodeNames: true,
    usesPersonCodeNames: true,
    includesMilestones: true,
    includesUntaggedWins: true,
  });
  const [pendingFormat, setPendingFormat] = useState<CaseFormat | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const options = { ...selection, candidateName, statement };
  const nameError = getValidationMessage(titleSchema.nullable(), candidateName.trim() || null);
  const statementError = getValidationMessage(noteSchema, statement);

  async function exportCase(format: CaseFormat): Promise<void> {
    if (pendingFormat !== null) return;
    setPendingFormat(format);
    setHasFailed(false);
    try {
      await dispatch(shareCase(format, options));
    } catch {
      setHasFailed(true);
    }
    setPendingFormat(null);
  }

  return {
    options,
    nameError,
    statementError,
    pendingFormat,
    hasFailed,
    updateOptions: (editedOptions) => setSelection({ ...selection, ...editedOptions }),
    setCandidateName,
    setStatement,
    exportCase,
  };
}
