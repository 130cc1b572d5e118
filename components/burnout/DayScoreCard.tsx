import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { VStack } from '@/components/VStack';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { selectDayScore } from '@/store/burnout/burnoutSelectors';

import { BAND_COLORS } from './bandColors';
import { ScoreGauge } from './ScoreGauge';

interface DayScoreCardProps {
  day: string;
  onPress?: () => void;
}

function describeScore(score: number | null, day: string): string {
  if (score === null) return `${getText('burnout.score')}, ${getText('burnout.noScore')}`;
  const band = getText(`burnout.bands.${getBurnoutBand(score)}`);
  return getText('burnout.scoreSummary', { score, band, day: formatDay(day, 'long') });
}

export function DayScoreCard({ day, onPress }: DayScoreCardProps): ReactElement {
  const score = useAppSelector((state) => selectDayScore(state, day));
  const band = score === null ? null : getBurnoutBand(score);
  const summary = describeScore(score, day);
  // A pressable card is already one element for screen readers.
  const groupProps = onPress ? {} : { accessible: true, 'aria-label': summary };

  return (
    <Card onPress={onPress} accessibilityLabel={summary}>
      <HStack gap="md" {...groupProps}>
        <ScoreGauge score={score} />
        <VStack gap="xxs" flex>
          <HStack gap="none">
            <AppText variant="overline" flex>
              {getText('burnout.score')}
            </AppText>
            {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
          </HStack>
          {band ? (
            <AppText
              variant="title"
              color={BAND_COLORS[band]}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {getText(`burnout.bands.${band}`)}
            </AppText>
          ) : (
            <AppText variant="cardTitle">{getText('burnout.noScore')}</AppText>
          )}
          <AppText variant="secondary">
            {band ? formatDay(day) : getText('burnout.noScoreHint')}
          </AppText>
        </VStack>
      </HStack>
    </Card>
  );
}
