import { getCheckInFormValues, getCheckInSlot, getDueCheckInSlot } from '@/domain/burnout/checkIns';
import { buildCheckIn } from '@/tests/support/builders/burnout';

const morningCheckIn = buildCheckIn({
  slot: 'morning',
  sleepHours: 5.5,
  energy: 1,
  note: 'Early train',
});

describe('getCheckInSlot', () => {
  it.each([
    ['04:00', 'morning'],
    ['13:59', 'morning'],
    ['14:00', 'evening'],
    ['01:30', 'evening'],
  ])('puts %s in the %s slot', (time, expectedSlot) => {
    expect(getCheckInSlot(time)).toBe(expectedSlot);
  });
});

describe('getDueCheckInSlot', () => {
  it('asks for the morning check-in until it is done', () => {
    expect(getDueCheckInSlot([], '09:00')).toBe('morning');
  });

  it('asks for nothing between the morning check-in and 17:00', () => {
    expect(getDueCheckInSlot([morningCheckIn], '16:59')).toBeNull();
  });

  it('asks for the evening check-in from 17:00', () => {
    expect(getDueCheckInSlot([morningCheckIn], '17:00')).toBe('evening');
  });

  it('asks for nothing after the evening check-in', () => {
    expect(getDueCheckInSlot([buildCheckIn({ slot: 'evening' })], '23:00')).toBeNull();
  });
});

describe('getCheckInFormValues', () => {
  it('prefills the evening with the morning’s sleep only', () => {
    expect(getCheckInFormValues([morningCheckIn], 'evening')).toEqual({
      inputs: { energy: 5, sleepHours: 5.5, workload: 5, detachment: 5 },
      note: '',
    });
  });

  it('returns the saved values of a slot that is repeated', () => {
    expect(getCheckInFormValues([morningCheckIn], 'morning')).toMatchObject({
      inputs: { energy: 1 },
      note: 'Early train',
    });
  });
});
