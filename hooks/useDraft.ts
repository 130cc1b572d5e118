import { selectDraft, setDraft } from '@/store/drafts/draftsSlice';

import { useAppDispatch, useAppSelector } from './useAppStore';

/** Like `useState`, for text that must survive termination. Setting '' removes the draft. */
export function useDraft(key: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const draftText = useAppSelector((state) => selectDraft(state, key));
  return [draftText, (text) => dispatch(setDraft({ key, text }))];
}
