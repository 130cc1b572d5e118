import {
  calculateBurnoutScore,
  calculateBusyMinutes,
  calculateNextReviewDate,
  detectAnsweredQuestions,
  getLogicalDate,
  hasRisingTrend,
  parseHours,
  pseudonymizeText,
  restoreClientNames,
} from '@/domain';

const clients = [{ name: 'Northwind', codeName: 'Client-A', aliases: [] }];

it('exports getLogicalDate', () => {
  expect(getLogicalDate(new Date('2027-03-13T01:30+01:00'), 'Europe/Berlin')).toBe('2027-03-12');
});

it('exports calculateBusyMinutes', () => {
  const event = {
    id: 'event-1',
    title: 'Steering committee',
    startAt: '2027-03-11T09:00:00+01:00',
    endAt: '2027-03-11T10:30:00+01:00',
    isAllDay: false,
    isBusy: true,
  } as const;

  expect(calculateBusyMinutes([event], '2027-03-11', 'Europe/Berlin')).toBe(90);
});

it('exports calculateBurnoutScore', () => {
  expect(calculateBurnoutScore([{ energy: 2, sleepHours: 5, workload: 9, detachment: 2 }])).toBe(
    82,
  );
});

it('exports hasRisingTrend', () => {
  const scores = [
    { date: '2027-03-05', score: 40 },
    { date: '2027-03-11', score: 55 },
  ];

  expect(hasRisingTrend(scores, '2027-03-11')).toBe(true);
});

it('exports detectAnsweredQuestions', () => {
  expect(detectAnsweredQuestions('I slept five hours.')).toEqual([
    false,
    false,
    false,
    false,
    true,
  ]);
});

it('exports calculateNextReviewDate', () => {
  expect(calculateNextReviewDate('2026-11-30')).toBe('2027-02-28');
});

it('exports pseudonymizeText', () => {
  expect(pseudonymizeText('northwind deal', clients)).toBe('Client-A deal');
});

it('exports restoreClientNames', () => {
  expect(restoreClientNames('Client-A deal', clients)).toBe('Northwind deal');
});

it('exports parseHours', () => {
  expect(parseHours('38:30')).toBe(38.5);
});
