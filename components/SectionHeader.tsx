import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import type { IconName } from '@/components/Icon';
import { TextLink } from '@/components/TextLink';
import { spacing } from '@/theme/spacing';

export interface SectionActionProps {
  actionLabel?: string;
  actionIcon?: IconName;
  actionAccessibilityLabel?: string;
  onAction?: () => void;
}

interface SectionHeaderProps extends SectionActionProps {
  title: string;
}

export function SectionHeader({
  title,
  actionLabel,
  actionIcon,
  actionAccessibilityLabel,
  onAction,
}: SectionHeaderProps): ReactElement {
  return (
    <HStack style={styles.header}>
      <AppText role="heading" variant="overline" flex>
        {title}
      </AppText>
      {actionLabel !== undefined && onAction && (
        <View style={styles.action}>
          <TextLink
            label={actionLabel}
            icon={actionIcon}
            isRightAligned
            accessibilityLabel={actionAccessibilityLabel}
            onPress={onAction}
          />
        </View>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, paddingHorizontal: spacing.xxs },
  // Keeps the 44-point target from making this header taller than one without an action.
  action: { marginVertical: -spacing.sm },
});
