import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import type { SkillEvidence } from '@/domain/promotion/evidence';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatDay } from '@/i18n/format';
import { getText } from '@/i18n/getText';

/** Opens the skill's wins, or the win editor when it has none. */
export function SkillEvidenceRow({ skillGap, wins }: SkillEvidence): ReactElement {
  const navigation = useAppNavigation();
  const { id: skillGapId, skill } = skillGap;
  const latestWin = wins.at(-1);

  if (!latestWin) {
    return (
      <Row
        title={skill}
        accessibilityLabel={getText('promotion.addEvidence', { skill })}
        trailing={
          <AppText variant="label" color="accent">
            {getText('common.add')}
          </AppText>
        }

        onPress={() => navigation.navigate('WinEditor', { skillGapId })}
      />
    );
  }
  return (
    <Row
      title={skill}
      subtitle={getText('promotion.latestEvidence', {
        day: formatDay(latestWin.date, 'withYear'),
      })}
      value={getText('tools.wins.count', { count: wins.length })}
      onPress={() => navigation.navigate('Wins', { skillGapId })}
    />
  );
}
