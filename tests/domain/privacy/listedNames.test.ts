import {
  getFormerNames,
  getNameError,
  parseAliases,
  searchClients,
} from '@/domain/privacy/listedNames';
import { buildClient } from '@/tests/support/builders/privacy';

describe('getNameError', () => {
  it.each(['', '  ', '---', '😀'])('rejects %j, which has no letter or digit', (name) => {
    expect(getNameError(name, [])).toBe('empty');
  });

  it('accepts 200 characters', () => {
    expect(getNameError('a'.repeat(200), [])).toBeNull();
  });

  it('rejects 201 characters', () => {
    expect(getNameError('a'.repeat(201), [])).toBe('tooLong');
  });

  it('rejects another spelling of a listed name', () => {
    expect(getNameError('north-WIND', [buildClient({ name: 'Northwind' })])).toBe('duplicate');
  });
});

describe('getFormerNames', () => {
  it('appends the previous name', () => {
    expect(getFormerNames({ name: 'Tarn', formerNames: ['Pell'] }, 'Veldora')).toEqual([
      'Pell',
      'Tarn',
    ]);
  });

  it('ignores a change of case', () => {
    expect(getFormerNames({ name: 'tarn', formerNames: [] }, 'Tarn')).toEqual([]);
  });

  it('omits a former name that is current again', () => {
    expect(getFormerNames({ name: 'Tarn', formerNames: ['Pell'] }, 'Pell')).toEqual(['Tarn']);
  });
});

describe('parseAliases', () => {
  it('splits at commas, semicolons and line breaks', () => {
    expect(parseAliases('NW,Project  Kestrel; Jo\r\nPell')).toEqual([
      'NW',
      'Project Kestrel',
      'Jo',
      'Pell',
    ]);
  });

  it('drops blank and repeated entries', () => {
    expect(parseAliases('NW, , NW,')).toEqual(['NW']);
  });

  it('keeps a legal suffix with its name', () => {
    expect(parseAliases('Veldora, Inc., NW')).toEqual(['Veldora, Inc.', 'NW']);
  });
});

describe('searchClients', () => {
  const client = buildClient({ name: 'Brüvald AG', codeName: 'Client-B', aliases: ['Kestrel'] });

  it.each(['BRUV', ' kes', 'client-b'])('finds a client by %j', (query) => {
    expect(searchClients([buildClient(), client], query)).toEqual([client]);
  });
});
