import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import {
  calculateNextReviewDate,
  getReviewDateRange,
  MAX_REVIEW_SHIFT_DAYS,
} from '@/domain/career/reviewSchedule';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

interface ReviewDateFieldProps {
  lastReviewAt: string;
  value: string;
  onChange: (nextReviewAt: string) => void;
}

export function ReviewDateField({
  lastReviewAt,
  value,
  onChange,
}: ReviewDateFieldProps): ReactElement {
  const { earliestDay, latestDay } = getReviewDateRange(lastReviewAt);

  return (
    <DateField
      label={getText('career.review.nextDate')}
      hint={getText('career.review.nextDateHint', {
        dayCount: MAX_REVIEW_SHIFT_DAYS,
        date: formatDay(calculateNextReviewDate(lastReviewAt), 'short'),
      })}
      value={value}
      minDay={earliestDay}
      maxDay={latestDay}
      onChange={onChange}
    />
  );
}
