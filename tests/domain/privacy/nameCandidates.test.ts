import { findNameCandidates } from '@/domain/privacy/nameCandidates';
import { buildClient } from '@/tests/support/builders/privacy';

describe('findNameCandidates', () => {
  it('suggests each capitalised phrase once', () => {
    const text = 'I met Harrowick & Pell, then Élvora, and Élvora again.';

    expect(findNameCandidates(text, [])).toEqual(['Harrowick & Pell', 'Élvora']);
  });

  it('omits a single word that starts a sentence', () => {
    expect(findNameCandidates('Today was long. Tomorrow is worse.', [])).toEqual([]);
  });

  it('omits weekdays and months', () => {
    expect(findNameCandidates('We sign on Friday, 5 March.', [])).toEqual([]);
  });

  it('omits a listed name', () => {
    expect(findNameCandidates('I met Northwind.', [buildClient({ name: 'Northwind' })])).toEqual(
      [],
    );
  });
});
