import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon, type IconName } from '@/components/Icon';
import { VStack } from '@/components/VStack';
import { useToday } from '@/context/ClockContext';
import { type ContextCardKind, getContextCardKind } from '@/domain/planner/contextCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocalTime } from '@/hooks/useLocalTime';
import { translate } from '@/i18n/translate';
import { selectRecentSleepHours } from '@/store/planner/plannerSelectors';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/spacing';

const ICONS: Record<ContextCardKind, IconName> = {
  daylight: 'sunny-outline',
  shortRest: 'battery-charging-outline',
  earlyNight: 'bed-outline',
  windDown: 'moon-outline',
};

export function ContextCard(): ReactElement | null {
  const today = useToday();
  const sleepHours = useAppSelector((state) => selectRecentSleepHours(state, today));
  const kind = getContextCardKind(useLocalTime(), sleepHours);
  if (kind === null) return null;

  return (
    <HStack gap="sm" style={styles.card}>
      <Icon name={ICONS[kind]} color="accent" />
      <VStack gap="none" flex>
        <AppText variant="label">{translate(`planner.contextCard.${kind}.title`)}</AppText>
        <AppText variant="caption">{translate(`planner.contextCard.${kind}.message`)}</AppText>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
  },
});
