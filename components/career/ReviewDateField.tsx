import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import {
  calculateNextReviewDate,
  getReviewDateRange,
  MAX_REVIEW_SHIFT_DAYS,
} from '@/domain/career/reviewSchedule';
import { formatDay } from '@/i18n/format';
import { translate } from '@/i18n/translate';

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
      label={translate('career.review.nextDate')}
      hint={translate('career.review.nextDateHint', {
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
