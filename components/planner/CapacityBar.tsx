import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import type { DayLoad } from '@/domain/planner/dayLoad';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDuration } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectManualMeetingMinutes } from '@/store/planner/plannerSelectors';
import { colors } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/spacing';

import { LOAD_COLORS } from './loadColors';

function formatRemainder({ level, freeMinutes, plannedMinutes, capacityMinutes }: DayLoad): string {
  if (level === 'red')
    return getText('planner.capacity.over', {
      duration: formatDuration(plannedMinutes - capacityMinutes),
    });
  if (level === 'amber') return getText('planner.level.amber');
  return getText('planner.free', { duration: formatDuration(freeMinutes) });
}

interface CapacityBarProps {
  load: DayLoad;
  onEditMeetingTime: () => void;
}

export function CapacityBar({ load, onEditMeetingTime }: CapacityBarProps): ReactElement {
  const isManual = useAppSelector((state) => selectManualMeetingMinutes(state, load.day) !== null);
  const levelColor = LOAD_COLORS[load.level];

  const summary = getText('planner.capacity.summary', {
    planned: formatDuration(load.plannedMinutes),
    capacity: formatDuration(load.capacityMinutes),
  });
  const remainder = formatRemainder(load);
  const meetings = getText(
    isManual ? 'planner.capacity.manualMeetings' : 'planner.capacity.meetings',
    { duration: formatDuration(load.busyMinutes) },
  );
  const tasks = getText('planner.capacity.tasks', { duration: formatDuration(load.taskMinutes) });

  return (
    <Pressable
      role="button"
      aria-label={[
        summary,
        remainder,
        meetings,
        tasks,
        getText('planner.capacity.editMeetingTime'),
      ].join(', ')}
      onPress={onEditMeetingTime}
      style={({ pressed }) => [styles.container, pressed && styles.pressed]}
    >
      <HStack justify="space-between" wrap>
        <AppText variant="label">{summary}</AppText>
        <AppText variant="label" color={load.level === 'normal' ? 'textSecondary' : levelColor}>
          {remainder}
        </AppText>
      </HStack>
      <View style={styles.track}>
        <View style={{ flexGrow: load.busyMinutes, backgroundColor: colors.info }} />
        <View style={{ flexGrow: load.taskMinutes, backgroundColor: colors[levelColor] }} />
        <View style={{ flexGrow: load.freeMinutes }} />
      </View>
      <HStack justify="space-between" wrap>
        <HStack gap="xxs">
          <AppText variant="caption" color="info">
            {meetings}
          </AppText>
          <Icon name="create-outline" size={14} color="info" />
        </HStack>
        <AppText variant="caption">{tasks}</AppText>
      </HStack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
