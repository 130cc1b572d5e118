import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import type { DayEvent } from '@/domain/planner/calendarEvents';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';

import { formatAgendaInterval } from './formatAgendaTime';
import { TimelineRow } from './TimelineRow';

function formatStatus(event: DayEvent, isInProgress: boolean): string | null {
  if (event.interval === null) return getText('planner.agenda.allDay');
  if (isInProgress) return getText('planner.agenda.now');
  return event.isBusy ? null : getText('planner.agenda.freeEvent');
}

interface EventRowProps {
  event: DayEvent;
  isInFocusHours: boolean;
  isInProgress: boolean;
}

export function EventRow({ event, isInFocusHours, isInProgress }: EventRowProps): ReactElement {
  const { interval } = event;
  const title = event.title.trim() || getText('planner.agenda.untitledEvent');
  const status = formatStatus(event, isInProgress);
  const labelParts = [title, interval && formatAgendaInterval(interval), status];

  const card = (
    <HStack
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.card, isInProgress && styles.inProgress]}
    >
      <Icon name="calendar-clear-outline" size={16} color="info" />
      <AppText variant="label" color="info" numberOfLines={2} flex>
        {title}
      </AppText>
      {status !== null && <AppText variant="caption">{status}</AppText>}
    </HStack>
  );

  if (interval === null) return card;
  return (
    <TimelineRow interval={interval} isInFocusHours={isInFocusHours}>
      {card}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  card: {
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.infoFill,
    backgroundColor: colors.infoFill,
  },
  inProgress: { borderColor: colors.info },
});
