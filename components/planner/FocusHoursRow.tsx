import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import type { Interval } from '@/domain/planner/intervals';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { spacing } from '@/theme/spacing';

import { formatAgendaInterval } from './formatAgendaTime';
import { TimelineRow } from './TimelineRow';

interface FocusHoursRowProps {
  interval: Interval;
  freeMinutes: number;
}

export function FocusHoursRow({ interval, freeMinutes }: FocusHoursRowProps): ReactElement {
  const title = getText('planner.agenda.focusHours');
  const remainder =
    freeMinutes === 0
      ? getText('planner.agenda.focusHoursFull')
      : getText('planner.free', { duration: formatDuration(freeMinutes) });

  return (
    <TimelineRow interval={interval} isInFocusHours>
      <HStack
        accessible
        aria-label={[title, formatAgendaInterval(interval), remainder].join(', ')}
        wrap
        style={styles.heading}
      >
        <AppText variant="overline">{title}</AppText>
        <AppText variant="caption">{remainder}</AppText>
      </HStack>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxs },
});
