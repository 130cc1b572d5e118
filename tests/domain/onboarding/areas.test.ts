import { addArea } from '@/domain/onboarding/areas';

describe('addArea', () => {
  it('appends the typed area without extra spaces', () => {
    expect(addArea(['Tax'], '  Sports   law ', [])).toEqual(['Tax', 'Sports law']);
  });

  it('uses the listed spelling of a known area', () => {
    expect(addArea([], 'real ESTATE', ['Real estate'])).toEqual(['Real estate']);
  });

  it('ignores a duplicate that differs in case or accents', () => {
    expect(addArea(['Droit pénal'], 'droit penal', [])).toEqual(['Droit pénal']);
  });

  it('ignores blank text', () => {
    expect(addArea(['Tax'], '  ', [])).toEqual(['Tax']);
  });
});
