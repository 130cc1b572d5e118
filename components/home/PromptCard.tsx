import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { VStack } from '@/components/VStack';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { opacities, radii, spacing } from '@/theme/spacing';

const WIDTH_IN_ROW = 296;

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
  onPress?: () => void;
  onDismiss?: () => void;
}

/** A two-line card for `PromptList`. */
export function PromptCard({
  icon,
  title,
  message,
  isWarning = false,
  onPress,
  onDismiss,
}: PromptCardProps): ReactElement {
  const isInRow = useIsShortWindow();
  const content = (
    <>
      <Icon name={icon} color={isWarning ? 'warning' : 'accent'} />
      <VStack gap="none" flex>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
      </VStack>
    </>
  );

  return (
    <View
      style={[
        styles.card,
        onPress && styles.pressable,
        isWarning && styles.warning,
        isInRow && styles.inRow,
      ]}
    >
      {onPress ? (
        <Pressable
          role="button"
          aria-label={title}
          accessibilityValue={{ text: message }}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.content,
            onDismiss && styles.besideDismiss,
            pressed && styles.pressed,
          ]}
        >
          {content}
          {!onDismiss && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={getText('home.dismissPrompt', { title })}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    // Each card spaces itself, so that an empty list has no height.
    marginTop: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
  },
  pressable: { backgroundColor: colors.card },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningFill },
  inRow: { width: WIDTH_IN_ROW, flexGrow: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  besideDismiss: { paddingRight: spacing.none },
  pressed: { opacity: opacities.pressed },
});
