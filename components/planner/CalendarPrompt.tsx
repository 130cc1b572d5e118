import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { TextLink } from '@/components/TextLink';
import { VStack } from '@/components/VStack';
import { useCalendarAccessPrompt } from '@/hooks/planner/useCalendarAccessPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectHasCalendarReadFailed } from '@/store/planner/calendarSlice';
import {
  dismissCalendarPrompt,
  selectIsCalendarPromptDismissed,
} from '@/store/planner/plannerSlice';

/** Explains an agenda without events. Only the permission prompt can be dismissed. */
export function CalendarPrompt({
  onEditMeetingTime,
}: {
  onEditMeetingTime: () => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const accessPrompt = useCalendarAccessPrompt();
  const hasReadFailed = useAppSelector(selectHasCalendarReadFailed);
  const isDismissed = useAppSelector(selectIsCalendarPromptDismissed);

  if (!accessPrompt) return null;
  if (hasReadFailed) return <Banner {...accessPrompt} />;
  if (isDismissed) return null;
  return (
    <VStack gap="xxs">
      <Banner
        icon="calendar-outline"
        {...accessPrompt}
        onDismiss={() => dispatch(dismissCalendarPrompt())}
      />
      <TextLink
        label={getText('planner.meetingTime.enterByHand')}
        icon="create-outline"
        isCentered
        onPress={onEditMeetingTime}
      />
    </VStack>
  );
}
