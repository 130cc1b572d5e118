import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { BRAND_MARK } from '@/theme/brandMark';
import { colors } from '@/theme/colors';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { viewBoxSize, path, strokeWidth, dot } = BRAND_MARK;

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Path
        d={path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...dot} fill={colors.textPrimary} />
    </Svg>
  );
}
