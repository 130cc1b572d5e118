import { getLevelLabel } from '@/content/career/ladders';
import type { LevelPair } from '@/domain/career/levelPair';
import { translate } from '@/i18n/translate';

export function formatLevelPair({ currentLevel, targetLevel }: LevelPair, country: string): string {
  const current = getLevelLabel(currentLevel, country);
  if (currentLevel === targetLevel) return current;
  return translate('career.track.levels', { current, target: getLevelLabel(targetLevel, country) });
}
