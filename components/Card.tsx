import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, toneColors, type Tone } from '@/theme/colors';
import { opacities, radii, spacing, type SpacingName } from '@/theme/spacing';

interface CardProps {
  variant?: 'default' | 'featured';
  /** Tints the border, the fill and the lead-in. */
  tone?: Tone;
  leadIn?: string;
  title?: string;
  gap?: SpacingName;
  /** Makes the whole card one button. Such a card must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  variant = 'default',
  tone,
  leadIn,
  title,
  gap = 'sm',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const tint = tone && toneColors[tone];
  const cardStyle = [
    styles.card,
    variant === 'featured' && styles.featured,
    tint && { borderColor: colors[tint.foreground], backgroundColor: colors[tint.fill] },
    { gap: spacing[gap] },
    style,
  ];
  const content = (
    <>
      {(leadIn !== undefined || title !== undefined) && (
        <View style={styles.heading}>
          {leadIn !== undefined && (
            <AppText variant="overline" color={tint?.foreground}>
              {leadIn}
            </AppText>
          )}
          {title !== undefined && (
            <AppText role="heading" variant="cardTitle">
              {title}
            </AppText>
          )}
        </View>
      )}
      {children}
    </>
  );

  if (onPress === undefined) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  featured: { borderColor: colors.accentBorder, backgroundColor: colors.raised },
  heading: { gap: spacing.xxs },
  pressed: { opacity: opacities.pressed },
});
