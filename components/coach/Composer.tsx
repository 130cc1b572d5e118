import type { ReactElement } from 'react';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { Openers } from '@/components/coach/Openers';
import { IconButton } from '@/components/IconButton';
import { ReplacementPreview } from '@/components/privacy/ReplacementPreview';
import { TextField } from '@/components/TextField';
import { chatTextSchema } from '@/domain/coach/schemas';
import { useAiConsentPrompt } from '@/hooks/ai/useAiConsentPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { getText } from '@/i18n/getText';
import { getValidationMessage } from '@/i18n/validationMessages';
import { selectAiConsent } from '@/store/ai/aiSelectors';
import { MESSAGE_DRAFT_KEY, sendDraftMessage, sendMessage } from '@/store/coach/chatThunks';
import { selectMessageRequest } from '@/store/coach/coachSelectors';

const MAX_VISIBLE_LINE_COUNT = 4;

export function Composer(): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useDraft(MESSAGE_DRAFT_KEY);
  const isAiDeclined = useAppSelector((state) => selectAiConsent(state) === 'declined');
  const isAwaitingReply = useAppSelector((state) => selectMessageRequest(state) !== null);
  const { runAfterDecision, sheetProps } = useAiConsentPrompt();

  const isBlank = draft.trim() === '';
  const error = isBlank ? undefined : getValidationMessage(chatTextSchema, draft);

  return (
    <>
      {isBlank && !isAwaitingReply && (
        <Openers onSelect={(text) => runAfterDecision(() => dispatch(sendMessage(text)))} />
      )}
      {!isBlank && !isAiDeclined && <ReplacementPreview text={draft} />}
      <TextField
        label={getText('coach.composer.label')}
        isLabelHidden
        placeholder={getText('coach.composer.placeholder')}
        multiline
        minLines={1}
        maxLines={MAX_VISIBLE_LINE_COUNT}
        value={draft}
        error={error}
        onChangeText={setDraft}
        trailing={
          <IconButton
            icon="arrow-up"
            variant="accent"
            accessibilityLabel={getText('coach.composer.send')}
            isDisabled={isBlank || error !== undefined}
            onPress={() => runAfterDecision(() => dispatch(sendDraftMessage()))}
          />
        }
      />
      <AiConsentSheet {...sheetProps} />
    </>
  );
}
