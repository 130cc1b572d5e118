import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import type { LoadLevel } from '@/domain/planner/dayLoad';
import { parseUtcDay } from '@/domain/time/days';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { colors } from '@/theme/colors';
import { opacities, radii, spacing } from '@/theme/spacing';
import { fontScaleLimits } from '@/theme/typography';

import { LOAD_COLORS } from './loadColors';

// Seven cells share one row, so their text cannot grow as far as other text.
const CELL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: fontScaleLimits.small };

interface DayCellProps {
  day: string;
  level: LoadLevel;
  utilizationRatio: number;
  /** Follows the date for screen readers. */
  loadDescription: string;
  caption?: string;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (day: string) => void;
}

export function DayCell({
  day,
  level,
  utilizationRatio,
  loadDescription,
  caption,
  isToday,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const isHeavy = level !== 'normal';
  const labelParts = [
    formatDay(day, 'long'),
    isToday && getText('format.today'),
    loadDescription,
    isHeavy && getText(`planner.level.${level}`),
  ];

  return (
    <Pressable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={({ pressed }) => [
        styles.cell,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant="captionStrong"
        color={isToday ? 'accent' : 'textSecondary'}
        {...CELL_TEXT_PROPS}
      >
        {formatDay(day, 'weekdayShort')}
      </AppText>
      <AppText variant="button" color={isToday ? 'accent' : 'textPrimary'} {...CELL_TEXT_PROPS}>
        {parseUtcDay(day).getUTCDate()}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          ratio={utilizationRatio}
          color={LOAD_COLORS[level]}
          height={4}
          accessibilityLabel={null}
        />
      </View>
      {caption !== undefined && (
        <AppText variant="caption" {...CELL_TEXT_PROPS}>
          {caption}
        </AppText>
      )}
      {isHeavy && (
        <View style={styles.marker}>
          <Icon
            name={level === 'red' ? 'alert-circle' : 'warning'}
            size={13}
            color={LOAD_COLORS[level]}
          />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  pressed: { opacity: opacities.pressed },
  bar: { alignSelf: 'stretch', paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
  marker: { position: 'absolute', top: -6, right: -2 },
});
