import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { G, Line, Svg, type TextAnchor } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { createLinearScale, type Scale } from '@/components/charts/chartScale';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

export const CHART_LINE_WIDTH = 2.5;
export const CHART_AREA_OPACITY = 0.12;

const PLOT_TOP = spacing.sm;
const PLOT_BOTTOM = sizes.chart - spacing.lg;
const WIDTH_BEFORE_LAYOUT = 300;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** Maps a ratio from 0 to 1 to a horizontal position. */
  scaleX: Scale;
  /** Maps a value between the first and last tick to a vertical position. */
  scaleY: Scale;
}

interface ChartFrameProps {
  /** The chart in words, for screen readers. */
  summary: string;
  /** Ascending, usually from `calculateRoundTicks`. */
  yTicks: readonly number[];
  formatYTick?: (value: number) => string;
  yAxisWidth?: number;
  xLabels?: readonly { ratio: number; text: string }[];
  /** Receives the horizontal position of a touch or drag, as a ratio from 0 to 1. */
  onTouch?: (ratio: number) => void;
  /** Draws the data as SVG elements. */
  children: (plotArea: PlotArea) => ReactNode;
}

function getLabelAnchor(ratio: number): TextAnchor {
  if (ratio === 0) {
    return 'start';
  }
  return ratio === 1 ? 'end' : 'middle';
}

export function ChartFrame({
  summary,
  yTicks,
  formatYTick = String,
  yAxisWidth = spacing.xl,
  xLabels = [],
  onTouch,
  children,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const left = yAxisWidth;
  const right = width - spacing.xs;
  const scaleX = createLinearScale([0, 1], [left, right]);
  const scaleY = createLinearScale([yTicks[0] ?? 0, yTicks.at(-1) ?? 0], [PLOT_BOTTOM, PLOT_TOP]);

  function handleTouch(event: GestureResponderEvent): void {
    const ratio = (event.nativeEvent.locationX - left) / (right - left);
    onTouch?.(Math.min(Math.max(ratio, 0), 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || WIDTH_BEFORE_LAYOUT)}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.frame}
    >
      <Svg width="100%" height={sizes.chart}>
        {yTicks.map((tick) => (
          <G key={tick}>
            <Line x1={left} x2={right} y1={scaleY(tick)} y2={scaleY(tick)} stroke={colors.border} />
            <ChartLabel
              text={formatYTick(tick)}
              x={left - spacing.xs}
              y={scaleY(tick)}
              anchor="end"
            />
          </G>
        ))}
        {xLabels.map(({ ratio, text }) => (
          <ChartLabel
            key={ratio}
            text={text}
            x={scaleX(ratio)}
            y={PLOT_BOTTOM + spacing.md}
            anchor={getLabelAnchor(ratio)}
          />
        ))}
        {children({ left, right, top: PLOT_TOP, bottom: PLOT_BOTTOM, scaleX, scaleY })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes `locationX` relative to the frame rather than to a touched SVG element.
  frame: { height: sizes.chart, pointerEvents: 'box-only' },
});
