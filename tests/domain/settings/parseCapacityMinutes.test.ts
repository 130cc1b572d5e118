import { parseCapacityMinutes } from '@/domain/settings/parseCapacityMinutes';

it.each([
  [' 8 ', 480],
  ['7,5', 450],
  ['7.5', 450],
  ['7:30', 450],
  ['7h30', 450],
  ['9 h 15 min', 555],
  ['480', 480],
  ['1', 60],
  ['20', 1200],
])('reads %j as %i minutes', (text, expectedMinutes) => {
  expect(parseCapacityMinutes(text)).toBe(expectedMinutes);
});

it.each(['', 'all day', '-8', '0', '21', '59 min', '1201'])('rejects %j', (text) => {
  expect(parseCapacityMinutes(text)).toBeNull();
});
