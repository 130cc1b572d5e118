import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
