import { readFileSync } from 'node:fs';

import { z } from 'zod/v3';

import { buildCondition } from '@/scripts/rules/buildCondition';
import { buildIndexes, INDEXES_PATH } from '@/scripts/rules/buildIndexes';
import { buildRules, RULES_PATH } from '@/scripts/rules/buildRules';

describe('npm run generate:rules', () => {
  it('has written the current schemas to firestore.rules', () => {
    expect(readFileSync(RULES_PATH, 'utf8')).toBe(buildRules());
  });

  it('has written the current schemas to firestore.indexes.json', () => {
    expect(JSON.parse(readFileSync(INDEXES_PATH, 'utf8'))).toEqual(buildIndexes());
  });

  it.each([
    ['unbounded text', z.string()],
    ['an unbounded list', z.array(z.boolean())],
    ['a refinement', z.boolean().refine(Boolean)],
  ])('throws for %s, and names the field', (_description, schema) => {
    expect(() => buildCondition('data.note', schema)).toThrow('data.note');
  });
});
