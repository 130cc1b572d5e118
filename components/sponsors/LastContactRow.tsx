import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { TextLink } from '@/components/TextLink';
import { useToday } from '@/context/ClockContext';
import { useToast } from '@/context/ToastContext';
import { isSponsorOverdue } from '@/domain/sponsors/contactSchedule';
import type { Sponsor } from '@/domain/sponsors/schemas';
import { countDaysBetween } from '@/domain/time/days';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { saveRecord } from '@/store/records/recordActions';

function describeLastContact(lastContactOn: string | null, today: string): string {
  if (lastContactOn === null) return getText('sponsors.contact.never');

  // The count is negative after travelling west on the day of the contact.
  const dayCount = countDaysBetween(lastContactOn, today);
  return dayCount > 0
    ? getText('sponsors.contact.daysAgo', { count: dayCount })
    : getText('sponsors.contact.today');
}

export function LastContactRow({ sponsor }: { sponsor: Sponsor }): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { showToast } = useToast();
  const { id, name, lastContactOn } = sponsor;
  const isOverdue = isSponsorOverdue(sponsor, today);
  const color = isOverdue ? 'warning' : 'textSecondary';

  function recordContact(): void {
    dispatch(saveRecord('sponsors', id, { lastContactOn: today }));
    showToast({
      message: getText('sponsors.contact.recorded'),
      actionLabel: getText('common.undo'),
      onAction: () => dispatch(saveRecord('sponsors', id, { lastContactOn })),
    });
  }

  return (
    <HStack gap="xxs">
      <Icon name={isOverdue ? 'alert-circle-outline' : 'time-outline'} size={16} color={color} />
      <AppText variant="caption" color={color} flex>
        {describeLastContact(lastContactOn, today)}
      </AppText>
      {lastContactOn !== today && (
        <TextLink
          label={getText('sponsors.contact.record')}
          accessibilityLabel={getText('sponsors.contact.recordFor', { name })}
          onPress={recordContact}
        />
      )}
    </HStack>
  );
}
