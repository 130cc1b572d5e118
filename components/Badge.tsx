import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { colors, toneColors, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';
import { fontScaleLimits } from '@/theme/typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { foreground, fill } = toneColors[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={fontScaleLimits.small}
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column, without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
