import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { HStack } from '@/components/HStack';
import { VStack } from '@/components/VStack';
import { useDiaryDraft } from '@/hooks/diary/useDiaryDraft';
import type { Dictation } from '@/hooks/diary/useDictation';
import { getText } from '@/i18n/getText';

import { DraftLayout } from './DraftLayout';
import { LiveTranscript } from './LiveTranscript';
import { QuestionChecklist } from './QuestionChecklist';
import { RecordButton } from './RecordButton';
import { RecordingTimer } from './RecordingTimer';

interface DraftRecorderProps {
  dictation: Dictation;
  onEdit: () => void;
}

export function DraftRecorder({ dictation, onEdit }: DraftRecorderProps): ReactElement {
  const { draft, hasText, answered, setAnswered } = useDiaryDraft();
  const { isRecording, startRecording, stopRecording } = dictation;
  const canReview = hasText && !isRecording;
  const idleAction = hasText ? 'resume' : 'start';

  function switchToEditor(): void {
    stopRecording();
    // A running dictation opens the editor itself, once its final words have arrived.
    if (!isRecording) onEdit();
  }

  return (
    <DraftLayout
      dictation={dictation}
      footer={
        <HStack gap="md">
          <RecordingTimer recordedSeconds={draft.recordedSeconds} isRecording={isRecording} />
          <RecordButton
            action={isRecording ? 'stop' : idleAction}
            onPress={isRecording ? stopRecording : startRecording}
          />
          <VStack flex>
            <Button
              variant="neutral"
              size="compact"
              label={getText(`diary.recorder.${canReview ? 'review' : 'type'}`)}
              accessibilityLabel={canReview ? undefined : getText('diary.recorder.typeInstead')}
              onPress={switchToEditor}
            />
          </VStack>
        </HStack>
      }
    >
      <QuestionChecklist answered={answered} onChange={setAnswered} />
      <LiveTranscript transcript={draft.transcript} isRecording={isRecording} />
    </DraftLayout>
  );
}
