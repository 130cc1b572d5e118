import { getNextCodeName, reassignDuplicateCodeNames } from '@/domain/privacy/codeNames';

describe('getNextCodeName', () => {
  it('takes the first unused letter', () => {
    expect(getNextCodeName('Client', new Set(['Client-A', 'Client-C']))).toBe('Client-B');
  });

  it('continues with AA after Z', () => {
    const usedCodeNames = new Set(
      [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `Person-${letter}`),
    );

    expect(getNextCodeName('Person', usedCodeNames)).toBe('Person-AA');
  });
});

describe('reassignDuplicateCodeNames', () => {
  const assignments = [
    { id: 'd', codeName: 'Client-A' },
    { id: 'a', codeName: 'Client-A' },
    { id: 'c', codeName: 'Client-B' },
    { id: 'b', codeName: 'Client-A' },
  ];

  it('gives each greater id the next free code name', () => {
    expect(reassignDuplicateCodeNames('Client', assignments)).toEqual([
      { id: 'b', codeName: 'Client-C' },
      { id: 'd', codeName: 'Client-D' },
    ]);
  });

  it('does not depend on the order of the list', () => {
    expect(reassignDuplicateCodeNames('Client', [...assignments].reverse())).toEqual(
      reassignDuplicateCodeNames('Client', assignments),
    );
  });

  it('changes nothing when the code names are unique', () => {
    expect(reassignDuplicateCodeNames('Client', assignments.slice(1, 3))).toEqual([]);
  });
});
