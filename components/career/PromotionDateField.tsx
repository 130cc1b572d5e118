import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import { useToday } from '@/context/ClockContext';
import { addDays } from '@/domain/time/days';
import { getText } from '@/i18n/getText';

interface PromotionDateFieldProps {
  value: string | null;
  onChange: (promotionDate: string | null) => void;
}

export function PromotionDateField({ value, onChange }: PromotionDateFieldProps): ReactElement {
  const today = useToday();

  return (
    <DateField
      label={getText('career.promotionDate.label')}
      hint={getText('career.promotionDate.hint')}
      value={value}
      minDay={addDays(today, 1)}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
