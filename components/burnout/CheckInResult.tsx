import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextLink } from '@/components/TextLink';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getText } from '@/i18n/getText';

import { DayScoreCard } from './DayScoreCard';
import { HighScoreNotice } from './HighScoreNotice';
import { ScoreBreakdownCard } from './ScoreBreakdownCard';

export function CheckInResult({ day }: { day: string }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen
      leading="close"
      title={getText('burnout.checkIn.resultTitle')}
      footer={<Button label={getText('common.done')} onPress={navigation.goBack} />}
    >
      <DayScoreCard day={day} />
      <HighScoreNotice day={day} />
      <ScoreBreakdownCard day={day} />
      <TextLink
        label={getText('burnout.checkIn.viewHistory')}
        isCentered
        // Returns to the history if the check-in was opened from it, and otherwise replaces this modal.
        onPress={() => navigation.popTo('BurnoutHistory')}
      />
    </Screen>
  );
}
