import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import type { DraftMilestone } from '@/domain/career/generatePlan';
import { opacities, sizes, spacing } from '@/theme/spacing';
import { typography } from '@/theme/typography';

import { MilestoneDate } from './MilestoneDate';
import { TimelineMarker } from './TimelineMarker';

interface TimelineItemProps {
  milestone: DraftMilestone;
  isLast: boolean;
  /** Omit both handlers for a read-only item. */
  onPress?: () => void;
  onToggle?: () => void;
  children?: ReactNode;
}

export function TimelineItem({
  milestone,
  isLast,
  onPress,
  onToggle,
  children,
}: TimelineItemProps): ReactElement {
  const { title, criterion, skills, status } = milestone;
  const content = (
    <>
      <AppText variant="bodyStrong" color={status === 'done' ? 'textSecondary' : 'textPrimary'}>
        {title}
      </AppText>
      {status === 'active' && criterion !== '' && (
        <AppText variant="secondary">{criterion}</AppText>
      )}
      {status !== 'done' && skills.length > 0 && (
        <AppText variant="caption" color={status === 'active' ? 'accent' : 'textMuted'}>
          {skills.join(' · ')}
        </AppText>
      )}
      <MilestoneDate milestone={milestone} />
      {children}
    </>
  );

  return (
    <HStack gap="xxs" align="stretch">
      <TimelineMarker milestone={milestone} hasConnector={!isLast} onToggle={onToggle} />
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.xxs,
    // Centres the first line on the marker.
    paddingVertical: (sizes.touchTarget - typography.bodyStrong.lineHeight) / 2,
  },
  pressed: { opacity: opacities.pressed },
});
