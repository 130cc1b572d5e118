import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/Screen';
import { ConcernItemEditor } from '@/components/tools/ConcernItemEditor';
import { ConcernListCard } from '@/components/tools/ConcernListCard';
import { MonthSwitcher } from '@/components/tools/MonthSwitcher';
import { useToday } from '@/context/ClockContext';
import { getMonth } from '@/domain/time/days';
import { type ConcernItem, concernItemSchema } from '@/domain/tools/schemas';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectSheetMonths } from '@/store/tools/concernSelectors';

export function ConcernSheetScreen(): ReactElement {
  const currentMonth = getMonth(useToday());
  const months = useAppSelector((state) => selectSheetMonths(state, currentMonth));
  const [month, setMonth] = useState(currentMonth);
  const [selectedItem, setSelectedItem] = useState<ConcernItem | null>(null);
  const isCurrentMonth = month === currentMonth;

  return (
    <Screen
      title={getText('tools.concerns.title')}
      leading="back"
      header={<MonthSwitcher months={months} month={month} onChange={setMonth} />}
    >
      {concernItemSchema.shape.list.options.map((list) => (
        <ConcernListCard
          key={list}
          month={month}
          list={list}
          isCurrentMonth={isCurrentMonth}
          onSelectItem={setSelectedItem}
        />
      ))}
      {selectedItem && (
        <ConcernItemEditor
          item={selectedItem}
          isCurrentMonth={isCurrentMonth}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </Screen>
  );
}
