import { type ReactElement, useState } from 'react';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { Button } from '@/components/Button';
import { HStack } from '@/components/HStack';
import { ReplacementPreview } from '@/components/privacy/ReplacementPreview';
import { TextField } from '@/components/TextField';
import { DIARY_QUESTIONS } from '@/domain/diary/diaryDraft';
import { transcriptSchema } from '@/domain/diary/schemas';
import { useAnalysisAvailability } from '@/hooks/diary/useAnalysisAvailability';
import { useDiaryDraft } from '@/hooks/diary/useDiaryDraft';
import type { Dictation } from '@/hooks/diary/useDictation';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { getValidationMessage } from '@/i18n/validationMessages';
import { selectAiConsent } from '@/store/ai/aiSelectors';
import { submitDiary } from '@/store/diary/diaryThunks';

import { DraftLayout } from './DraftLayout';
import { QuestionChecklist } from './QuestionChecklist';

interface DraftEditorProps {
  dictation: Dictation;
  onRecord: () => void;
}

/** The keyboard covers the checklist, so the field's hint names the next open question. */
function describeNextQuestion(answered: boolean[]): string {
  const question = DIARY_QUESTIONS[answered.indexOf(false)];
  if (question === undefined) return getText('diary.draft.allAnswered');
  return getText('diary.draft.nextQuestion', {
    question: getText(`diary.questions.${question}`),
  });
}

export function DraftEditor({ dictation, onRecord }: DraftEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { draft, hasText, answered, setAnswered, setTranscript } = useDiaryDraft();
  const willBeAnalysed = useAnalysisAvailability() === 'available';
  const consent = useAppSelector(selectAiConsent);
  const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(false);
  const [wasSubmitRefused, setWasSubmitRefused] = useState(false);
  const emptyError = wasSubmitRefused ? getText('diary.draft.empty') : undefined;

  function submitDraft(): void {
    const entryId = dispatch(submitDiary());
    if (entryId === null) setWasSubmitRefused(true);
    else navigation.replace('DiaryEntry', { entryId });
  }

  function requestSubmit(): void {
    if (hasText && willBeAnalysed && consent === 'undecided') setIsConsentSheetOpen(true);
    else submitDraft();
  }

  return (
    <DraftLayout
      dictation={dictation}
      footer={
        <HStack>
          {dictation.isSupported && (
            <Button
              variant="neutral"
              icon="mic-outline"
              label={getText('diary.draft.record')}
              onPress={onRecord}
            />
          )}
          <Button flex label={getText('diary.draft.submit')} onPress={requestSubmit} />
        </HStack>
      }
    >
      <TextField
        label={getText('diary.draft.transcript')}
        placeholder={getText('diary.draft.placeholder')}
        hint={describeNextQuestion(answered)}
        error={hasText ? getValidationMessage(transcriptSchema, draft.transcript) : emptyError}
        value={draft.transcript}
        onChangeText={setTranscript}
        autoFocus={!hasText}
        multiline
        minLines={7}
        maxLines={10}
      />
      {willBeAnalysed && <ReplacementPreview text={draft.transcript} />}
      <QuestionChecklist answered={answered} onChange={setAnswered} />
      <AiConsentSheet
        isOpen={isConsentSheetOpen}
        onClose={() => setIsConsentSheetOpen(false)}
        onClosed={submitDraft}
      />
    </DraftLayout>
  );
}
