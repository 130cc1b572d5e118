import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import { HStack } from '@/components/HStack';
import { SegmentedControl } from '@/components/SegmentedControl';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import {
  type CasePeriod,
  getRecentPeriod,
  PERIOD_MONTH_COUNTS,
} from '@/domain/promotion/casePeriod';
import { getText } from '@/i18n/getText';

interface CasePeriodFieldsProps {
  period: CasePeriod;
  onChange: (editedDays: Partial<CasePeriod>) => void;
}

export function CasePeriodFields({
  period: { firstDay, lastDay },
  onChange,
}: CasePeriodFieldsProps): ReactElement {
  const today = useToday();
  const selectedMonthCount = PERIOD_MONTH_COUNTS.find(
    (monthCount) => lastDay === today && firstDay === getRecentPeriod(today, monthCount).firstDay,
  );

  return (
    <VStack>
      <SegmentedControl
        accessibilityLabel={getText('promotion.export.periodLabel')}
        options={PERIOD_MONTH_COUNTS.map((count) => ({
          value: count,
          label: getText('promotion.export.months', { count }),
        }))}
        value={selectedMonthCount ?? null}
        onChange={(monthCount) => onChange(getRecentPeriod(today, monthCount))}
      />
      <HStack gap="sm" align="flex-start">
        <VStack flex>
          <DateField
            label={getText('promotion.export.firstDay')}
            value={firstDay}
            maxDay={lastDay}
            onChange={(day) => onChange({ firstDay: day })}
          />
        </VStack>
        <VStack flex>
          <DateField
            label={getText('promotion.export.lastDay')}
            value={lastDay}
            minDay={firstDay}
            maxDay={today}
            onChange={(day) => onChange({ lastDay: day })}
          />
        </VStack>
      </HStack>
    </VStack>
  );
}
