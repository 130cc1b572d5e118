import { useState } from 'react';
import { type Control, type FieldErrors, useFormState } from 'react-hook-form';

import { useToday } from '@/context/ClockContext';
import { useToast } from '@/context/ToastContext';
import { reviewFormSchema, type ReviewFormValues } from '@/domain/career/formSchemas';
import { calculateNextReviewDate } from '@/domain/career/reviewSchedule';
import { useEditorExit } from '@/hooks/useEditorExit';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { DiscardDialogProps } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay } from '@/i18n/format';
import { translate } from '@/i18n/translate';
import { completeReview } from '@/store/career/reviewThunks';

export const REVIEW_STEPS = ['summary', 'skills', 'milestones', 'schedule'] as const;
type ReviewStep = (typeof REVIEW_STEPS)[number];

interface ReviewFlowState {
  step: ReviewStep;
  control: Control<ReviewFormValues>;
  discardDialogProps: DiscardDialogProps;
  showPreviousStep: () => void;
  /** Shows the next step, or saves the review from the last one. */
  submitStep: () => void;
}

/** The plan changes only when the last step is submitted. */
export function useReviewFlow(): ReviewFlowState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { showToast } = useToast();
  const [step, setStep] = useState<ReviewStep>('summary');
  const stepIndex = REVIEW_STEPS.indexOf(step);

  const form = useZodForm(reviewFormSchema, {
    ratingBySkillGapId: {},
    completedMilestoneIds: [],
    newMilestones: [],
    note: '',
    nextReviewAt: calculateNextReviewDate(today),
  });
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialogProps, commitAndClose } = useEditorExit(isDirty);

  function saveAndClose(answers: ReviewFormValues): void {
    commitAndClose(() => dispatch(completeReview(answers)));
    showToast({
      message: translate('career.review.saved', { date: formatDay(answers.nextReviewAt, 'short') }),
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
    discardDialogProps,
    showPreviousStep: () => setStep(REVIEW_STEPS[stepIndex - 1] ?? step),
    submitStep: form.handleSubmit(advanceOrSave, showInvalidStep),
  };
}
