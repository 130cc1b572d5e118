import { getText } from '@/i18n/getText';

it('inserts a value as text, even if it looks like a placeholder', () => {
  const message = getText('format.hoursAndMinutes', { hours: '%{minutes} $&', minutes: 5 });

  expect(message).toBe('%{minutes} $& h 5 min');
});
