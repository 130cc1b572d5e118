import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { VStack } from '@/components/VStack';
import { toneColors, type Tone } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
  isBusy?: boolean;
  /** Secondary actions, below the button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  actionLabel,
  onAction,
  isBusy,
  children,
}: EmptyStateProps): ReactElement {
  const { foreground, fill } = toneColors[tone];

  return (
    <VStack justify="center" style={styles.container}>
      <VStack gap="md" align="center" style={styles.summary}>
        <IconTile icon={icon} size={64} color={foreground} fill={fill} />
        <VStack gap="xs">
          <AppText role="heading" variant="cardTitle" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </VStack>
      </VStack>
      {actionLabel !== undefined && onAction && (
        <Button label={actionLabel} isBusy={isBusy} onPress={onAction} />
      )}
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  summary: { marginBottom: spacing.sm },
});
