import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/typography';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  secondary: 'textSecondary',
  caption: 'textSecondary',
  overline: 'accent',
};

// Headings scale less than body text, as they do in both platforms' own type scales.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  hero: 1.3,
  title: 1.5,
  cardTitle: 1.5,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row, and wraps within it. */
  flex?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  align,
  flex = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align },
        flex && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
