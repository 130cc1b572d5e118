import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { colors, type ColorName } from '@/theme/colors';
import { sizes } from '@/theme/spacing';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

export function IconTile({
  icon,
  color = 'accent',
  fill = 'raised',
  size = sizes.iconTile,
}: IconTileProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
