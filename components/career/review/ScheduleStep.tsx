import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ReviewDateField } from '@/components/career/ReviewDateField';
import { FormTextField } from '@/components/FormTextField';
import { NotificationStatusBanner } from '@/components/reminders/NotificationStatusBanner';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { RowGroup } from '@/components/RowGroup';
import { useToday } from '@/context/ClockContext';
import type { ReviewFormValues } from '@/domain/career/formSchemas';
import { getText } from '@/i18n/getText';

export function ScheduleStep({ control }: { control: Control<ReviewFormValues> }): ReactElement {
  const today = useToday();
  const { field: nextReviewAt } = useController({ control, name: 'nextReviewAt' });

  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label={getText('career.review.note')}
        hint={getText('career.review.noteHint')}
        multiline
      />
      <ReviewDateField
        lastReviewAt={today}
        value={nextReviewAt.value}
        onChange={nextReviewAt.onChange}
      />
      <RowGroup title={getText('career.review.reminder')}>
        <ReminderRow kind="review" />
      </RowGroup>
      <NotificationStatusBanner />
    </>
  );
}
