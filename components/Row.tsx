import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { RowContent, type RowContentProps } from '@/components/RowContent';
import { colors } from '@/theme/colors';

interface RowProps extends RowContentProps {
  /** Makes the row one button. `trailing` must then contain no other control. */
  onPress?: () => void;
  hasChevron?: boolean;
  trailing?: ReactNode;
  accessibilityLabel?: string;
}

export function Row({
  onPress,
  hasChevron = true,
  trailing,
  accessibilityLabel,
  ...contentProps
}: RowProps): ReactElement {
  if (onPress === undefined) {
    return <RowContent {...contentProps}>{trailing}</RowContent>;
  }
  const { title, subtitle, value, isDisabled } = contentProps;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? title}
      accessibilityValue={{ text: [value, subtitle].filter(Boolean).join(', ') }}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RowContent {...contentProps}>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </RowContent>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressed },
});
