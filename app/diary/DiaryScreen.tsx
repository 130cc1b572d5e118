import { type ReactElement, useState } from 'react';

import { WellbeingConsentGate } from '@/components/burnout/WellbeingConsentGate';
import { DraftEditor } from '@/components/diary/DraftEditor';
import { DraftRecorder } from '@/components/diary/DraftRecorder';
import { useDictation } from '@/hooks/diary/useDictation';
import { getText } from '@/i18n/getText';

export function DiaryScreen(): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const dictation = useDictation(() => setIsEditing(true));

  function resumeRecording(): void {
    setIsEditing(false);
    void dictation.startRecording();
  }

  return (
    <WellbeingConsentGate title={getText('diary.title')}>
      {isEditing || !dictation.isSupported ? (
        <DraftEditor dictation={dictation} onRecord={resumeRecording} />
      ) : (
        <DraftRecorder dictation={dictation} onEdit={() => setIsEditing(true)} />
      )}
    </WellbeingConsentGate>
  );
}
