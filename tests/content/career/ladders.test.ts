import {
  getDefaultTargetLevelId,
  getLevelLabel,
  getLevels,
  getPromotionLevelIds,
  LADDER_IDS,
} from '@/content/career/ladders';

describe('career ladders', () => {
  it('uses each level id once across all ladders', () => {
    const levelIds = LADDER_IDS.flatMap((ladderId) => getLevels(ladderId, 'GB')).map(
      ({ id }) => id,
    );

    expect(levelIds).toEqual([...new Set(levelIds)]);
  });

  it.each([
    ['GB', 'Partner'],
    ['US', 'Non-equity partner'],
    ['DE', 'Salary Partner'],
    ['NZ', 'Partner'],
  ])('labels a law partner in %s as %s', (country, expectedLabel) => {
    expect(getLevelLabel('law-partner', country)).toBe(expectedLabel);
  });

  it.each([
    ['law-trainee', 'law-partner'],
    ['law-counsel', 'law-partner'],
    ['law-partner', 'law-equity-partner'],
    ['mbb-consultant', 'mbb-manager'],
    ['big4-partner', null],
  ])('gives %s the default target %s', (currentLevelId, expectedTargetId) => {
    expect(getDefaultTargetLevelId(currentLevelId)).toBe(expectedTargetId);
  });

  it('skips counsel on the way to partner', () => {
    expect(getPromotionLevelIds('law-associate', 'law-partner')).toEqual([
      'law-senior-associate',
      'law-partner',
    ]);
  });

  it('includes counsel when it is the target', () => {
    expect(getPromotionLevelIds('law-senior-associate', 'law-counsel')).toEqual(['law-counsel']);
  });

  it.each([
    ['law-partner', 'law-associate'],
    ['law-associate', 'law-associate'],
    ['law-associate', 'mbb-partner'],
    ['unknown', 'law-partner'],
  ])('has no promotions from %s to %s', (currentLevelId, targetLevelId) => {
    expect(getPromotionLevelIds(currentLevelId, targetLevelId)).toEqual([]);
  });
});
