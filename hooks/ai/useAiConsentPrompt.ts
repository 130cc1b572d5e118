import { useRef, useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectAiConsent } from '@/store/ai/aiSelectors';

export interface AiConsentPrompt {
  /** Runs `action` at once, or after an undecided user has granted or declined consent. */
  runAfterDecision: (action: () => void) => void;
  /** Spread onto `AiConsentSheet`. */
  sheetProps: { isOpen: boolean; onClose: () => void; onDecided: () => void };
}

export function useAiConsentPrompt(): AiConsentPrompt {
  const consent = useAppSelector(selectAiConsent);
  const [isOpen, setIsOpen] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);

  function runAfterDecision(action: () => void): void {
    if (consent !== 'undecided') {
      action();
      return;
    }
    pendingActionRef.current = action;
    setIsOpen(true);
  }

  function runPendingAction(): void {
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }

  return {
    runAfterDecision,
    sheetProps: { isOpen, onClose: () => setIsOpen(false), onDecided: runPendingAction },
  };
}
