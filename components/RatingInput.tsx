import type { ReactElement } from 'react';

import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getText } from '@/i18n/getText';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingInputProps {
  label: string;
  value: number | null;
  onChange: (rating: number) => void;
  hint?: string;
  error?: string | null;
}

export function RatingInput({
  label,
  value,
  onChange,
  hint,
  error,
}: RatingInputProps): ReactElement {
  const options = RATINGS.map((rating) => ({
    value: rating,
    label: String(rating),
    accessibilityLabel: getText('common.ratingOption', { label, rating, max: RATINGS.length }),
  }));

  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
