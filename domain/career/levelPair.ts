export interface LevelPair {
  currentLevel: string;
  targetLevel: string;
}

export function hasSameLevels(left: LevelPair, right: LevelPair): boolean {
  return left.currentLevel === right.currentLevel && left.targetLevel === right.targetLevel;
}
