import type { ReactElement } from 'react';

import { PromptCard } from '@/components/home/PromptCard';
import { useToday } from '@/context/ClockContext';
import { calculateWeeklyRise, countHighDays } from '@/domain/burnout/warnings';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectActiveWarnings, selectLastWeekScores } from '@/store/burnout/burnoutSelectors';
import { dismissWarning } from '@/store/burnout/burnoutSlice';

export function BurnoutWarnings(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const scores = useAppSelector((state) => selectLastWeekScores(state, today));
  const warnings = useAppSelector((state) => selectActiveWarnings(state, today));

  return (
    <>
      {warnings.includes('sustained_high') && (
        <PromptCard
          isWarning
          icon="pulse-outline"
          title={getText('burnout.warnings.sustained_high.title')}
          message={getText('burnout.warnings.sustained_high.message', {
            count: countHighDays(scores, today),
          })}
          onPress={() => navigation.navigate('Support')}
          onDismiss={() => dispatch(dismissWarning({ kind: 'sustained_high', today }))}
        />
      )}
      {warnings.includes('rising_trend') && (
        <PromptCard
          isWarning
          icon="trending-up-outline"
          title={getText('burnout.warnings.rising_trend.title')}
          message={getText('burnout.warnings.rising_trend.message', {
            count: calculateWeeklyRise(scores, today),
          })}
          onPress={() => navigation.navigate('BurnoutHistory')}
          onDismiss={() => dispatch(dismissWarning({ kind: 'rising_trend', today }))}
        />
      )}
    </>
  );
}
