import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Interval } from '@/domain/planner/intervals';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import { formatAgendaMinute } from './formatAgendaTime';

/** Fits "12:00 PM" at the default text size. */
const TIME_COLUMN_WIDTH = 56;
const MAX_TIME_FONT_SCALE = 1.5;

interface TimelineRowProps {
  interval: Interval;
  isInFocusHours: boolean;
  /** Its accessibility label must include the time, because the time column has none. */
  children: ReactNode;
}

export function TimelineRow({
  interval,
  isInFocusHours,
  children,
}: TimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_FONT_SCALE);

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.times, { width }]}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {formatAgendaMinute(interval.start)}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {formatAgendaMinute(interval.end)}
        </AppText>
      </View>
      <View style={[styles.content, isInFocusHours && styles.focusContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
  times: { justifyContent: 'center', alignItems: 'center' },
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  focusContent: { borderLeftColor: colors.accent },
});
