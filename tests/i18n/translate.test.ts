import { translate } from '@/i18n/translate';

it('inserts a value as text, even if it looks like a placeholder', () => {
  const message = translate('format.hoursAndMinutes', { hours: '%{minutes} $&', minutes: 5 });

  expect(message).toBe('%{minutes} $& h 5 min');
});
