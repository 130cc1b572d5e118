import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, type ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';
import { fontScaleLimits } from '@/theme/typography';

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
}

/** Shares the width of a row equally with its siblings. */
export function StatTile({ label, value, caption, color }: StatTileProps): ReactElement {
  return (
    <View accessible style={styles.tile}>
      <AppText variant="caption" maxFontSizeMultiplier={fontScaleLimits.medium}>
        {label}
      </AppText>
      <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" maxFontSizeMultiplier={fontScaleLimits.medium}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.dialog,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
