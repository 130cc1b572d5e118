import { pickChangedFields } from '@/domain/forms/pickChangedFields';

it('returns only the fields whose value differs', () => {
  expect(
    pickChangedFields({ name: 'Tarn', role: 'mentor' }, { name: 'Pell', role: 'mentor' }),
  ).toEqual({ name: 'Pell' });
});

it('compares lists by their content', () => {
  expect(pickChangedFields({ aliases: ['NW'] }, { aliases: ['NW'] })).toEqual({});
});
