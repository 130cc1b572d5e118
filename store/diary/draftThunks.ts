import type { DiaryDraft } from '@/domain/diary/diaryDraft';
import { appendText } from '@/domain/diary/transcriptText';
import { getToday } from '@/services/clock/clockService';
import type { DictationEndReason } from '@/services/speech/speechService';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';
import type { AppThunk } from '@/store/types';

import { selectDiaryDraft } from './diarySelectors';
import { setDiaryDraft } from './diarySlice';

const MS_PER_SECOND = 1_000;

export function updateDiaryDraft(editedFields: Partial<DiaryDraft>): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(setDiaryDraft({ ...selectDiaryDraft(getState(), getToday(clock)), ...editedFields }));
  };
}

/**
 * Appends speech to the draft until `stopController` aborts or the app leaves the foreground.
 * Interim words go straight into the persisted draft, so termination loses none of them.
 */
export function dictateDiary(
  stopController: AbortController,
): AppThunk<Promise<DictationEndReason>> {
  return async (dispatch, getState, { appState, clock, speech }) => {
    const getDraft = (): DiaryDraft => selectDiaryDraft(getState(), getToday(clock));
    const earlierTranscript = getDraft().transcript;
    const names = selectProtectedNames(getState());

    let wasBackgrounded = false;
    const unsubscribe = appState.subscribe((status) => {
      if (status !== 'background') return;
      wasBackgrounded = true;
      stopController.abort();
    });
    const timer = setInterval(
      () => dispatch(updateDiaryDraft({ recordedSeconds: getDraft().recordedSeconds + 1 })),
      MS_PER_SECOND,
    );

    const endReason = await speech.runDictation({
      contextualStrings: [
        ...names.map(({ name }) => name),
        ...names.flatMap(({ aliases }) => aliases ?? []),
      ],
      stopSignal: stopController.signal,
      onTextChange: (text) =>
        dispatch(updateDiaryDraft({ transcript: appendText(earlierTranscript, text) })),
    });

    clearInterval(timer);
    unsubscribe();
    return wasBackgrounded ? 'interrupted' : endReason;
  };
}
