import type { ReactElement } from 'react';
import { Line, Rect, Svg } from 'react-native-svg';

import { createLinearScale } from '@/components/charts/chartScale';
import type { SalaryBand } from '@/domain/tools/salaryBand';
import { type ColorName, colors } from '@/theme/colors';

const ROW_HEIGHT = 20;
const BAR_HEIGHT = 12;
const NOTCH_WIDTH = 2;

interface SalaryBandBarProps {
  band: SalaryBand;
  /** Ascending from 0. The last one is the right edge. */
  ticks: readonly number[];
  color: ColorName;
}

export function SalaryBandBar({ band, ticks, color }: SalaryBandBarProps): ReactElement {
  const scalePercent = createLinearScale([0, Math.max(...ticks)], [0, 100]);
  const getOffset = (amount: number): string => `${scalePercent(amount)}%`;
  const barTop = (ROW_HEIGHT - BAR_HEIGHT) / 2;

  return (
    <Svg width="100%" height={ROW_HEIGHT}>
      <Line x1={0} x2="100%" y1={ROW_HEIGHT / 2} y2={ROW_HEIGHT / 2} stroke={colors.border} />
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1={getOffset(tick)}
          x2={getOffset(tick)}
          y1={barTop}
          y2={barTop + BAR_HEIGHT}
          stroke={colors.border}
        />
      ))}
      <Rect
        x={getOffset(band.p25)}
        y={barTop}
        width={getOffset(band.p75 - band.p25)}
        height={BAR_HEIGHT}
        rx={3}
        fill={colors[color]}
      />
      <Line
        x1={getOffset(band.median)}
        x2={getOffset(band.median)}
        y1={barTop}
        y2={barTop + BAR_HEIGHT}
        stroke={colors.card}
        strokeWidth={NOTCH_WIDTH}
      />
    </Svg>
  );
}
