import { createSystemClockService } from '@/services/clock/systemClockService';

const mockGetTimeZone = jest.fn();

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockGetTimeZone() }] }));

/** Hermes on iOS accepts an unlisted zone only after a formatter has used it as the default. */
function mockUnlistedSystemTimeZone(timeZone: string) {
  let isRegistered = false;
  mockGetTimeZone.mockReturnValue(timeZone);
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locale, options) => {
    if (options?.timeZone === undefined) isRegistered = true;
    if (!isRegistered) throw new RangeError('Incorrect timeZone information provided');
    return { resolvedOptions: () => ({ timeZone }) } as Intl.DateTimeFormat;
  });
}

afterEach(() => jest.restoreAllMocks());

it('follows a change of the device time zone', () => {
  const clock = createSystemClockService();
  mockGetTimeZone.mockReturnValue('Europe/London');
  clock.getTimeZone();

  mockGetTimeZone.mockReturnValue('America/New_York');

  expect(clock.getTimeZone()).toBe('America/New_York');
});

it('makes Intl accept a system time zone that Hermes does not list', () => {
  mockUnlistedSystemTimeZone('Asia/Kolkata');

  const timeZone = createSystemClockService().getTimeZone();

  expect(new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone).toBe(timeZone);
});

it("falls back to the engine's time zone when Intl rejects the device's", () => {
  mockGetTimeZone.mockReturnValue('Unknown/Zone');

  const timeZone = createSystemClockService().getTimeZone();

  expect(timeZone).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
