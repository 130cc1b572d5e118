import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { ColorName } from '@/theme/colors';
import { opacities, sizes, spacing } from '@/theme/spacing';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  value?: string;
  isDanger?: boolean;
  isDisabled?: boolean;
}

/** The layout that `Row` and `SwitchRow` share. `children` follow the text. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconColor = 'accent',
  value,
  isDanger = false,
  isDisabled = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {icon && (
        <IconTile
          icon={icon}
          color={isDanger ? 'danger' : iconColor}
          fill={isDanger ? 'dangerFill' : 'raised'}
        />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDanger ? 'danger' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {value !== undefined && (
        <AppText variant="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
