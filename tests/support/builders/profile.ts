import type { Profile } from '@/domain/profile/schemas';
import { TEST_NOW } from '@/tests/support/testDefaults';

export function buildLawyerProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'current',
    profession: 'lawyer',
    practiceAreas: ['Corporate and M&A'],
    pqeYears: 3,
    focusAreas: [],
    ladder: null,
    currentLevel: 'law-associate',
    targetLevel: 'law-partner',
    country: 'GB',
    focusStart: '09:00',
    focusEnd: '11:00',
    dailyCapacityMin: 480,
    mode: 'planner',
    wellbeingConsentAt: TEST_NOW,
    wellbeingConsentVersion: 1,
    aiConsentStatus: 'granted',
    aiConsentAt: TEST_NOW,
    aiConsentVersion: 1,
    employerSupportPhone: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildConsultantProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildLawyerProfile(),
    profession: 'consultant',
    practiceAreas: [],
    pqeYears: null,
    focusAreas: ['Strategy'],
    ladder: 'mbb',
    currentLevel: 'mbb-consultant',
    targetLevel: 'mbb-manager',
    ...overrides,
  };
}
