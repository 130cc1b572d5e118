import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { getBurnoutBand } from '@/domain/burnout/burnoutScore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectDayScore } from '@/store/burnout/burnoutSelectors';

/** Links to support when the score of `day` is high. */
export function HighScoreNotice({ day }: { day: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const score = useAppSelector((state) => selectDayScore(state, day));
  if (score === null || getBurnoutBand(score) !== 'high') return null;

  return (
    <Banner
      tone="neutral"
      icon="heart-outline"
      message={getText('burnout.highScore.message')}
      actionLabel={getText('burnout.support.open')}
      onAction={() => navigation.navigate('Support')}
    />
  );
}
