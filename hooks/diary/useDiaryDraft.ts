import { useDeferredValue } from 'react';

import { useToday } from '@/context/ClockContext';
import {
  type DiaryDraft,
  type DiaryQuestion,
  getAnsweredQuestions,
} from '@/domain/diary/diaryDraft';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectDiaryDraft } from '@/store/diary/diarySelectors';
import { updateDiaryDraft } from '@/store/diary/draftThunks';

interface DiaryDraftState {
  draft: DiaryDraft;
  hasText: boolean;
  answered: boolean[];
  setAnswered: (question: DiaryQuestion, isAnswered: boolean) => void;
  setTranscript: (transcript: string) => void;
}

export function useDiaryDraft(): DiaryDraftState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const draft = useAppSelector((state) => selectDiaryDraft(state, today));
  const { transcript, answerOverrides } = draft;
  // Detection reads the whole transcript, which must not delay a keystroke.
  const deferredTranscript = useDeferredValue(transcript);

  return {
    draft,
    hasText: transcript.trim() !== '',
    answered: getAnsweredQuestions(deferredTranscript, answerOverrides),
    setAnswered: (question, isAnswered) =>
      dispatch(
        updateDiaryDraft({ answerOverrides: { ...answerOverrides, [question]: isAnswered } }),
      ),
    setTranscript: (text) => dispatch(updateDiaryDraft({ transcript: text })),
  };
}
