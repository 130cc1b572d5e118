import { getContextCardKind } from '@/domain/planner/contextCard';

describe('getContextCardKind', () => {
  it.each([
    ['04:00', 'daylight'],
    ['09:59', 'daylight'],
    ['10:00', null],
    ['18:59', null],
    ['19:00', 'windDown'],
    ['01:00', 'windDown'],
  ])('at %s without recorded sleep is %s', (localTime, expectedKind) => {
    expect(getContextCardKind(localTime, null)).toBe(expectedKind);
  });

  it.each([
    ['09:59', 'daylight'],
    ['10:00', 'shortRest'],
    ['15:59', 'shortRest'],
    ['16:00', 'earlyNight'],
    ['20:00', 'earlyNight'],
  ])('at %s after a short night is %s', (localTime, expectedKind) => {
    expect(getContextCardKind(localTime, 5.5)).toBe(expectedKind);
  });

  it('does not treat six hours as a short night', () => {
    expect(getContextCardKind('12:00', 6)).toBeNull();
  });
});
