import type { ReactElement } from 'react';

import { HStack } from '@/components/HStack';
import { StatTile } from '@/components/StatTile';
import type { LevelSalary } from '@/content/salaryMarkets';
import type { Profile } from '@/domain/profile/schemas';
import { calculateIncreasePercent } from '@/domain/tools/salaryBand';
import { formatSalary } from '@/i18n/formatSalary';
import { getText } from '@/i18n/getText';

interface SalaryComparisonProps extends Pick<Profile, 'currentLevel' | 'targetLevel'> {
  levelSalaries: readonly LevelSalary[];
}

/** Omits the tile of a level that has no band. */
export function SalaryComparison({
  levelSalaries,
  currentLevel,
  targetLevel,
}: SalaryComparisonProps): ReactElement | null {
  const current = levelSalaries.find(({ level }) => level.id === currentLevel);
  const target = levelSalaries.find(({ level }) => level.id === targetLevel);
  if (!current?.band) return null;

  return (
    <HStack gap="sm" align="stretch">
      <StatTile
        label={getText('tools.market.currentMedian')}
        value={formatSalary(current.band.median, current.band.currency)}
        caption={current.level.label}
        color="accent"
      />
      {target?.band && (
        <StatTile
          label={getText('tools.market.targetMedian')}
          value={formatSalary(target.band.median, target.band.currency)}
          caption={getText('tools.market.increase', {
            level: target.level.label,
            percent: calculateIncreasePercent(current.band, target.band),
          })}
          color="info"
        />
      )}
    </HStack>
  );
}
