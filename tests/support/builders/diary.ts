import type { DiaryEntry } from '@/domain/diary/schemas';
import { TEST_NOW, TEST_TODAY } from '@/tests/support/testDefaults';

export function buildDiaryEntry(overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  return {
    id: 'diary-1',
    date: TEST_TODAY,
    transcript: 'We closed the deal today.',
    answered: [true, false, false, false, false],
    status: 'confirmed',
    energy: 6,
    sleepHours: 7,
    workload: 5,
    detachment: 6,
    wins: [],
    winSkills: [],
    progress: '',
    summary: 'Closed the deal.',
    provenance: 'ai',
    isCrisisDetected: false,
    createdAt: TEST_NOW,
    ...overrides,
  };
}
