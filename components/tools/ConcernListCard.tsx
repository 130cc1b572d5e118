import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { VStack } from '@/components/VStack';
import { ConcernComposer } from '@/components/tools/ConcernComposer';
import { ConcernItemRow } from '@/components/tools/ConcernItemRow';
import type { ConcernItem } from '@/domain/tools/schemas';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectConcernItems } from '@/store/tools/concernSelectors';

interface ConcernListCardProps {
  month: string;
  list: ConcernItem['list'];
  isCurrentMonth: boolean;
  onSelectItem: (item: ConcernItem) => void;
}

export function ConcernListCard({
  month,
  list,
  isCurrentMonth,
  onSelectItem,
}: ConcernListCardProps): ReactElement {
  const monthItems = useAppSelector((state) => selectConcernItems(state, month));
  const items = monthItems.filter((item) => item.list === list);

  return (
    <Card>
      <VStack gap="xxs">
        <AppText
          role="heading"
          variant="cardTitle"
          color={list === 'influence' ? 'accent' : 'textPrimary'}
        >
          {getText(`tools.concerns.lists.${list}.title`)}
        </AppText>
        {isCurrentMonth && (
          <AppText variant="secondary">{getText(`tools.concerns.lists.${list}.hint`)}</AppText>
        )}
        {!isCurrentMonth && items.length === 0 && (
          <AppText variant="secondary">{getText('tools.concerns.pastListEmpty')}</AppText>
        )}
      </VStack>
      {items.length > 0 && (
        <VStack gap="none">
          {items.map((item) => (
            <ConcernItemRow
              key={item.id}
              item={item}
              hasShortcut={isCurrentMonth}
              onPress={() => onSelectItem(item)}
            />
          ))}
        </VStack>
      )}
      {isCurrentMonth && <ConcernComposer list={list} />}
    </Card>
  );
}
