import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';

import iconGlyphs from '@/assets/generated/iconGlyphs.json';
import { colors, type ColorName } from '@/theme/colors';

const Ionicons = createIconSet(iconGlyphs, 'ionicons', require('@/assets/generated/iconFont.ttf'));

/** To add a name, list it in assets/iconNames.json and run `npm run generate:icon-font`. */
export type IconName = keyof typeof iconGlyphs;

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
