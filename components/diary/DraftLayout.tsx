import { type ReactElement, type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DeleteButton } from '@/components/DeleteButton';
import { Screen } from '@/components/Screen';
import { useToday } from '@/context/ClockContext';
import type { Dictation } from '@/hooks/diary/useDictation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectDiaryDraft } from '@/store/diary/diarySelectors';
import { discardDiaryDraft } from '@/store/diary/diarySlice';
import { updateDiaryDraft } from '@/store/diary/draftThunks';

import { DictationBanner } from './DictationBanner';

interface DraftLayoutProps {
  dictation: Dictation;
  footer: ReactNode;
  children: ReactNode;
}

/** What the recorder and the editor share. Closing asks nothing, because the draft is kept. */
export function DraftLayout({ dictation, footer, children }: DraftLayoutProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { date, transcript } = useAppSelector((state) => selectDiaryDraft(state, today));
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const canDiscard = transcript !== '' && !dictation.isRecording;

  return (
    <Screen
      leading="close"
      title={getText('diary.title')}
      subtitle={formatDay(date, 'long')}
      actions={
        canDiscard && (
          <DeleteButton
            accessibilityLabel={getText('diary.draft.discard')}
            onPress={() => setIsDiscardDialogOpen(true)}
          />
        )
      }
      footer={footer}
    >
      <DictationBanner dictation={dictation} />
      {date !== today && !dictation.isRecording && (
        <Banner
          tone="neutral"
          icon="calendar-outline"
          message={getText('diary.draft.earlierDay', { day: formatDay(date, 'long') })}
          actionLabel={getText('diary.draft.moveToToday')}
          onAction={() => dispatch(updateDiaryDraft({ date: today }))}
        />
      )}
      {children}
      <ConfirmDialog
        isOpen={isDiscardDialogOpen}
        title={getText('diary.draft.discardTitle')}
        message={getText('diary.draft.discardMessage')}
        confirmLabel={getText('common.discard.confirm')}
        isDestructive
        onClose={() => setIsDiscardDialogOpen(false)}
        onConfirm={() => dispatch(discardDiaryDraft())}
      />
    </Screen>
  );
}
