import { getLevels, type LadderId, type Level } from '@/content/career/ladders';
import salaryBandsJson from '@/content/salaryBands.json';
import { type SalaryBand, salaryBandSchema } from '@/domain/tools/salaryBand';

export const SALARY_COUNTRIES = ['GB', 'US', 'DE'] as const;
export type SalaryCountry = (typeof SALARY_COUNTRIES)[number];

const SALARY_BANDS = salaryBandSchema.array().parse(salaryBandsJson);

export interface LevelSalary {
  level: Level;
  /** Null for equity partners, who take a profit share. */
  band: SalaryBand | null;
}

export function findSalaryCountry(country: string): SalaryCountry | null {
  return SALARY_COUNTRIES.find((salaryCountry) => salaryCountry === country) ?? null;
}

export function findSalaryBand(levelId: string, country: string): SalaryBand | null {
  return SALARY_BANDS.find((band) => band.level === levelId && band.country === country) ?? null;
}

/** Returns every level of the ladder, lowest first. */
export function listLevelSalaries(ladderId: LadderId, country: SalaryCountry): LevelSalary[] {
  return getLevels(ladderId, country).map((level) => ({
    level,
    band: findSalaryBand(level.id, country),
  }));
}
