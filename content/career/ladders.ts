export const LADDER_IDS = ['law', 'mbb', 'big4', 'other'] as const;
export type LadderId = (typeof LADDER_IDS)[number];

export interface Level {
  id: string;
  label: string;
  /** Equivalent titles or typical experience, to help the user identify the level. */
  hint: string;
}

interface LevelDefinition extends Level {
  labelByCountry?: Record<string, string>;
  /** A plan includes an optional level only as its start or its target. */
  isOptional?: boolean;
}

const LAW_PARTNER_LEVEL_ID = 'law-partner';

/** Levels in ascending order. Level ids are stored in profiles and plans, so they never change. */
const LEVELS_BY_LADDER: Record<LadderId, readonly LevelDefinition[]> = {
  law: [
    {
      id: 'law-trainee',
      label: 'Trainee',
      labelByCountry: { GB: 'Trainee solicitor', US: 'Law clerk', DE: 'Referendar/in' },
      hint: 'Before admission',
    },
    { id: 'law-associate', label: 'Associate', hint: 'Up to about 4 years qualified' },
    {
      id: 'law-senior-associate',
      label: 'Senior associate',
      labelByCountry: { DE: 'Senior Associate' },
      hint: 'Also managing associate',
    },
    {
      id: 'law-counsel',
      label: 'Counsel',
      hint: 'Also legal director or of counsel',
      isOptional: true,
    },
    {
      id: LAW_PARTNER_LEVEL_ID,
      label: 'Partner',
      labelByCountry: { US: 'Non-equity partner', DE: 'Salary Partner' },
      hint: 'Salaried or fixed share',
    },
    {
      id: 'law-equity-partner',
      label: 'Equity partner',
      labelByCountry: { DE: 'Equity Partner' },
      hint: 'Shares in the profits',
    },
  ],
  mbb: [
    {
      id: 'mbb-analyst',
      label: 'Analyst',
      hint: 'Business Analyst, Fellow, BCG Associate or Associate Consultant',
    },
    { id: 'mbb-consultant', label: 'Consultant', hint: 'Associate at McKinsey' },
    { id: 'mbb-manager', label: 'Manager', hint: 'Engagement Manager or Project Leader' },
    { id: 'mbb-principal', label: 'Principal', hint: 'Also Associate Partner' },
    { id: 'mbb-partner', label: 'Partner', hint: 'Managing Director and Partner at BCG' },
  ],
  big4: [
    { id: 'big4-consultant', label: 'Consultant', hint: 'Also analyst, associate or staff' },
    {
      id: 'big4-senior-consultant',
      label: 'Senior consultant',
      hint: 'Also senior associate or assistant manager',
    },
    { id: 'big4-manager', label: 'Manager', hint: 'After about 4 to 6 years' },
    { id: 'big4-senior-manager', label: 'Senior manager', hint: 'After about 6 to 10 years' },
    {
      id: 'big4-director',
      label: 'Director',
      labelByCountry: { US: 'Managing director' },
      hint: 'Also executive director',
    },
    { id: 'big4-partner', label: 'Partner', hint: 'Also principal in the US' },
  ],
  other: [
    { id: 'other-analyst', label: 'Analyst', hint: 'Also junior consultant' },
    { id: 'other-consultant', label: 'Consultant', hint: 'Owns a part of a project' },
    { id: 'other-senior-consultant', label: 'Senior consultant', hint: 'Leads a workstream' },
    { id: 'other-manager', label: 'Manager', hint: 'Also project manager' },
    { id: 'other-principal', label: 'Principal', hint: 'Also director or associate partner' },
    { id: 'other-partner', label: 'Partner', hint: 'Also managing director' },
  ],
};

const LADDERS = Object.values(LEVELS_BY_LADDER);

function localizeLevel(
  { id, label, labelByCountry, hint }: LevelDefinition,
  country: string,
): Level {
  return { id, label: labelByCountry?.[country] ?? label, hint };
}

/** Empty for the top level and for an unknown `levelId`. */
function getHigherLevels(levelId: string): LevelDefinition[] {
  const ladder = LADDERS.find((levels) => levels.some((level) => level.id === levelId)) ?? [];
  return ladder.slice(ladder.findIndex((level) => level.id === levelId) + 1);
}

export function getLadderId(profile: {
  profession: 'lawyer' | 'consultant';
  ladder: Exclude<LadderId, 'law'> | null;
}): LadderId {
  return profile.profession === 'lawyer' ? 'law' : (profile.ladder ?? 'other');
}

export function getLevels(ladderId: LadderId, country: string): Level[] {
  return LEVELS_BY_LADDER[ladderId].map((level) => localizeLevel(level, country));
}

/** The levels that a plan can start from: all but the top one. */
export function getStartLevels(ladderId: LadderId, country: string): Level[] {
  return getLevels(ladderId, country).slice(0, -1);
}

export function getTargetLevels(currentLevelId: string, country: string): Level[] {
  return getHigherLevels(currentLevelId).map((level) => localizeLevel(level, country));
}

/** Empty for an unknown `levelId`, so that an id is never displayed. */
export function getLevelLabel(levelId: string, country: string): string {
  const level = LADDERS.flat().find(({ id }) => id === levelId);
  return level ? localizeLevel(level, country).label : '';
}

/** Partner for a lawyer below partner, otherwise the next level. Null for the top level. */
export function getDefaultTargetLevelId(currentLevelId: string): string | null {
  const higherLevelIds = getHigherLevels(currentLevelId).map((level) => level.id);
  return higherLevelIds.includes(LAW_PARTNER_LEVEL_ID)
    ? LAW_PARTNER_LEVEL_ID
    : (higherLevelIds[0] ?? null);
}

/** The levels reached after `currentLevelId`, ending with the target. Empty for an invalid pair. */
export function getPromotionLevelIds(currentLevelId: string, targetLevelId: string): string[] {
  const higherLevels = getHigherLevels(currentLevelId);
  const targetIndex = higherLevels.findIndex((level) => level.id === targetLevelId);
  return higherLevels
    .slice(0, targetIndex + 1)
    .filter((level) => !level.isOptional || level.id === targetLevelId)
    .map((level) => level.id);
}
