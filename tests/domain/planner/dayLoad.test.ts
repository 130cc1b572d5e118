import { calculateDayLoad, getLoadLevel } from '@/domain/planner/dayLoad';

describe('getLoadLevel', () => {
  it.each([
    [432, 'normal'],
    [433, 'amber'],
    [480, 'amber'],
    [481, 'red'],
  ])('marks %i of 480 minutes as %s', (plannedMinutes, expectedLevel) => {
    expect(getLoadLevel({ plannedMinutes, capacityMinutes: 480 })).toBe(expectedLevel);
  });
});

describe('calculateDayLoad', () => {
  const inputs = { day: '2027-03-11', taskMinutes: 100, busyMinutes: 200, capacityMinutes: 480 };

  it('adds task minutes and busy minutes', () => {
    expect(calculateDayLoad(inputs)).toMatchObject({ plannedMinutes: 300, freeMinutes: 180 });
  });

  it('reports no free minutes above capacity', () => {
    expect(calculateDayLoad({ ...inputs, busyMinutes: 500 }).freeMinutes).toBe(0);
  });
});
