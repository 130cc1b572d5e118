import type { ReactElement } from 'react';

import { PickerField } from '@/components/PickerField';
import { formatTime } from '@/i18n/format';

interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  hint?: string;
  error?: string | null;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  return <PickerField {...props} mode="time" text={formatTime(props.value)} />;
}
