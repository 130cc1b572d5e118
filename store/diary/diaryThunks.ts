import { mapFactors } from '@/domain/burnout/burnoutScore';
import { getAnsweredQuestions, updateAnsweredQuestions } from '@/domain/diary/diaryDraft';
import type { DiaryConfirmation, DiaryEdit } from '@/domain/diary/diaryForms';
import { buildWinFields, getDiaryWinId } from '@/domain/diary/diaryWins';
import { type DiaryEntry, transcriptSchema } from '@/domain/diary/schemas';
import { getToday } from '@/services/clock/clockService';
import { selectAiRequest } from '@/store/ai/aiSelectors';
import { enqueueAiRequest, removeAiRequest } from '@/store/ai/aiSlice';
import { createRecord, saveRecord } from '@/store/records/recordActions';
import { selectRecord } from '@/store/records/recordSelectors';
import { addWin } from '@/store/tools/winThunks';
import type { AppThunk } from '@/store/types';

import { selectAnalysisAvailability, selectDiaryDraft } from './diarySelectors';
import { discardDiaryDraft } from './diarySlice';

const UNANALYSED_FIELDS = {
  ...mapFactors(() => null),
  status: 'pending',
  wins: [],
  winSkills: [],
  progress: '',
  summary: '',
  provenance: 'user',
  isCrisisDetected: false,
} satisfies Partial<DiaryEntry>;

/** Turns the draft into an entry and returns its id, or null when the draft is not valid. */
export function submitDiary(): AppThunk<string | null> {
  return (dispatch, getState, { clock, ids }) => {
    const { date, transcript, answerOverrides } = selectDiaryDraft(getState(), getToday(clock));
    if (!transcriptSchema.safeParse(transcript).success) return null;

    // The id is random, so that several diaries for one day all survive.
    const id = ids.createId();
    dispatch(
      createRecord('diaryEntries', {
        ...UNANALYSED_FIELDS,
        id,
        date,
        transcript,
        answered: getAnsweredQuestions(transcript, answerOverrides),
        createdAt: clock.getNow().toISOString(),
      }),
    );
    dispatch(requestDiaryAnalysis(id));
    dispatch(discardDiaryDraft());
    return id;
  };
}

/** Does nothing for a user who is lapsed or has declined AI processing. */
export function requestDiaryAnalysis(entryId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectAnalysisAvailability(getState(), clock.getNow()) !== 'available') return;
    dispatch(enqueueAiRequest({ kind: 'analyseDiary', recordId: entryId }));
  };
}

export function cancelDiaryAnalysis(entryId: string): AppThunk {
  return (dispatch) => {
    dispatch(removeAiRequest({ kind: 'analyseDiary', recordId: entryId }));
  };
}

/** Makes the inputs count and creates the Win records. Only the first confirmation applies. */
export function confirmDiary(
  entryId: string,
  { inputs, wins, progress }: DiaryConfirmation,
): AppThunk {
  return (dispatch, getState) => {
    const entry = selectRecord(getState(), 'diaryEntries', entryId);
    if (entry === null || entry.status === 'confirmed') return;

    const confirmedWins = wins.filter(({ text }) => text.trim() !== '');
    confirmedWins.forEach((win, index) => {
      const id = getDiaryWinId(entryId, index);
      // A win that another device created can arrive before its entry's new status.
      if (selectRecord(getState(), 'wins', id) === null) {
        dispatch(addWin({ ...win, id, date: entry.date, source: 'diary' }));
      }
    });
    dispatch(
      saveRecord('diaryEntries', entryId, {
        ...inputs,
        ...buildWinFields(confirmedWins),
        progress,
        status: 'confirmed',
      }),
    );
    dispatch(cancelDiaryAnalysis(entryId));
  };
}

/** Before confirmation only `transcript` applies, and it replaces any analysis of the old text. */
export function editDiaryEntry(
  entryId: string,
  { inputs, ...textFields }: Partial<DiaryEdit>,
): AppThunk {
  return (dispatch, getState) => {
    const entry = selectRecord(getState(), 'diaryEntries', entryId);
    if (entry === null) return;

    const { transcript = entry.transcript } = textFields;
    const answered = updateAnsweredQuestions(entry.answered, entry.transcript, transcript);
    if (entry.status === 'confirmed') {
      dispatch(saveRecord('diaryEntries', entryId, { ...inputs, ...textFields, answered }));
      return;
    }
    if (transcript === entry.transcript) return;

    const isQueued =
      selectAiRequest(getState(), { kind: 'analyseDiary', recordId: entryId }) !== null;
    dispatch(saveRecord('diaryEntries', entryId, { ...UNANALYSED_FIELDS, transcript, answered }));
    if (isQueued || entry.status === 'analysed') dispatch(requestDiaryAnalysis(entryId));
  };
}
