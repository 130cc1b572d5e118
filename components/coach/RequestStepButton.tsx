import type { ReactElement } from 'react';

import { AiConsentSheet } from '@/components/ai/AiConsentSheet';
import { Button } from '@/components/Button';
import { useAiConsentPrompt } from '@/hooks/ai/useAiConsentPrompt';
import { useAppDispatch } from '@/hooks/useAppStore';
import { requestNextStep } from '@/store/coach/stepThunks';

interface RequestStepButtonProps {
  label: string;
  flex?: boolean;
  onRequested?: () => void;
}

export function RequestStepButton({
  label,
  flex,
  onRequested,
}: RequestStepButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runAfterDecision, sheetProps } = useAiConsentPrompt();

  function submitRequest(): void {
    dispatch(requestNextStep());
    onRequested?.();
  }

  return (
    <>
      <Button
        size="compact"
        flex={flex}
        label={label}
        onPress={() => runAfterDecision(submitRequest)}
      />
      <AiConsentSheet {...sheetProps} />
    </>
  );
}
