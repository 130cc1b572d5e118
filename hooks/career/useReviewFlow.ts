import { useEffect, useState } from 'react';
import { type Control, type FieldErrors, useWatch } from 'react-hook-form';

import { useToday } from '@/context/ClockContext';
import { useToast } from '@/context/ToastContext';
import { reviewFormSchema, type ReviewFormValues } from '@/domain/career/formSchemas';
import { parseReviewDraft, serializeReviewDraft } from '@/domain/career/reviewDraft';
import { calculateNextReviewDate } from '@/domain/career/reviewSchedule';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { completeReview } from '@/store/career/reviewThunks';
import { selectDraft, setDraft } from '@/store/drafts/draftsSlice';

export const REVIEW_STEPS = ['summary', 'skills', 'milestones', 'schedule'] as const;
type ReviewStep = (typeof REVIEW_STEPS)[number];

const REVIEW_DRAFT_KEY = 'planReview';

interface ReviewFlowState {
  step: ReviewStep;
  control: Control<ReviewFormValues>;
  discardDialogProps: DiscardDialogProps;
  showPreviousStep: () => void;
  /** Shows the next step, or saves the review from the last one. */
  submitStep: () => void;
}

/** The plan changes only when the last step is submitted. Until then, the answers are a draft. */
export function useReviewFlow(): ReviewFlowState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { showToast } = useToast();
  const [step, setStep] = useState<ReviewStep>('summary');
  const stepIndex = REVIEW_STEPS.indexOf(step);

  const storedDraftText = useAppSelector((state) => selectDraft(state, REVIEW_DRAFT_KEY));
  const [initialDraft] = useState(() => parseReviewDraft(storedDraftText));
  const form = useZodForm(reviewFormSchema, {
    ...initialDraft,
    nextReviewAt: calculateNextReviewDate(today),
  });
  const draftText = useWatch({ control: form.control, compute: serializeReviewDraft });
  const { discardDialogProps, commitAndClose } = useEditorExit(draftText !== '');

  useEffect(() => {
    dispatch(setDraft({ key: REVIEW_DRAFT_KEY, text: draftText }));
  }, [dispatch, draftText]);

  function clearDraft(): void {
    dispatch(setDraft({ key: REVIEW_DRAFT_KEY, text: '' }));
  }

  function discardAndClose(): void {
    clearDraft();
    discardDialogProps.onDiscard();
  }

  function saveAndClose(answers: ReviewFormValues): void {
    commitAndClose(() => dispatch(completeReview(answers)));
    clearDraft();
    showToast({
      message: getText('career.review.saved', { date: formatDay(answers.nextReviewAt, 'short') }),
    });
  }

  function advanceOrSave(answers: ReviewFormValues): void {
    const nextStep = REVIEW_STEPS[stepIndex + 1];
    if (nextStep) setStep(nextStep);
    else saveAndClose(answers);
  }

  function showInvalidStep(errors: FieldErrors<ReviewFormValues>): void {
    setStep(errors.newMilestones ? 'milestones' : 'schedule');
  }

  return {
    step,
    control: form.control,
    discardDialogProps: { ...discardDialogProps, onDiscard: discardAndClose },
    showPreviousStep: () => setStep(REVIEW_STEPS[stepIndex - 1] ?? step),
    submitStep: form.handleSubmit(advanceOrSave, showInvalidStep),
  };
}
