import type { ReactElement } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { colors, type ColorName } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';

const FONT_SIZE = 11;

interface ChartLabelProps {
  text: string;
  /** In points, or a percentage of the width. */
  x: number | string;
  /** The vertical centre of the text. */
  y: number;
  anchor?: TextAnchor;
  color?: ColorName;
}

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  color = 'textSecondary',
}: ChartLabelProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={fontFamilies.semiBold}
      fontSize={FONT_SIZE}
    >
      {text}
    </SvgText>
  );
}
