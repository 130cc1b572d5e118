import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { DraftMilestone } from '@/domain/career/generatePlan';
import { isMilestoneDone } from '@/domain/career/milestones';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { opacities, radii, sizes, spacing } from '@/theme/spacing';

const MARKER_SIZE = 24;

interface TimelineMarkerProps {
  milestone: DraftMilestone;
  hasConnector: boolean;
  /** Makes the marker a checkbox. */
  onToggle?: () => void;
}

export function TimelineMarker({
  milestone,
  hasConnector,
  onToggle,
}: TimelineMarkerProps): ReactElement {
  const isDone = isMilestoneDone(milestone);
  const marker = (
    <View style={[styles.marker, styles[milestone.status], !onToggle && !isDone && styles.dot]}>
      {isDone && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );

  return (
    <View style={styles.column}>
      {onToggle ? (
        <Pressable
          role="checkbox"
          aria-checked={isDone}
          aria-label={getText('career.milestones.complete', { title: milestone.title })}
          onPress={() => onToggle()}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          {marker}
        </Pressable>
      ) : (
        <View style={styles.target}>{marker}</View>
      )}
      {hasConnector && <View style={styles.connector} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  dot: { width: MARKER_SIZE / 2, height: MARKER_SIZE / 2 },
  open: { borderColor: colors.textMuted },
  active: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  done: { borderColor: colors.accent, backgroundColor: colors.accent },
  connector: { flex: 1, width: 2, marginVertical: -spacing.xxs, backgroundColor: colors.border },
  pressed: { opacity: opacities.pressed },
});
