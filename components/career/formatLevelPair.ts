import { getLevelLabel } from '@/content/career/ladders';
import type { LevelPair } from '@/domain/career/levelPair';
import { getText } from '@/i18n/getText';

export function formatLevelPair({ currentLevel, targetLevel }: LevelPair, country: string): string {
  const current = getLevelLabel(currentLevel, country);
  if (currentLevel === targetLevel) return current;
  return getText('career.track.levels', { current, target: getLevelLabel(targetLevel, country) });
}
