import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useToday } from '@/context/ClockContext';
import { calculateWeeklyRise, countHighDays } from '@/domain/burnout/warnings';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
        <Banner
          icon="pulse-outline"
          title={translate('burnout.warnings.sustained_high.title')}
          message={translate('burnout.warnings.sustained_high.message', {
            count: countHighDays(scores, today),
          })}
          actionLabel={translate('burnout.support.open')}
          onAction={() => navigation.navigate('Support')}
          onDismiss={() => dispatch(dismissWarning({ kind: 'sustained_high', today }))}
        />
      )}
      {warnings.includes('rising_trend') && (
        <Banner
          icon="trending-up-outline"
          title={translate('burnout.warnings.rising_trend.title')}
          message={translate('burnout.warnings.rising_trend.message', {
            count: calculateWeeklyRise(scores, today),
          })}
          actionLabel={translate('burnout.warnings.rising_trend.action')}
          onAction={() => navigation.navigate('BurnoutHistory')}
          onDismiss={() => dispatch(dismissWarning({ kind: 'rising_trend', today }))}
        />
      )}
    </>
  );
}
