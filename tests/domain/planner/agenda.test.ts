import { applyFocusFilter, buildAgenda } from '@/domain/planner/agenda';
import type { DayEvent } from '@/domain/planner/calendarEvents';
import type { Interval } from '@/domain/planner/intervals';
import { getMinutesSinceDayStart } from '@/domain/time/timeOfDay';
import { buildTask } from '@/tests/support/builders/planner';

const focusHours = { focusStart: '09:00', focusEnd: '11:00' };
const deepTask = buildTask({ id: 'deep', minutes: 60, deepWork: true });
const normalTask = buildTask({ id: 'normal' });

function buildInterval(startTime: string, endTime: string): Interval {
  return { start: getMinutesSinceDayStart(startTime), end: getMinutesSinceDayStart(endTime) };
}

function buildDayEvent(startTime: string, endTime: string, isBusy = true): DayEvent {
  return { id: startTime, title: 'Call', interval: buildInterval(startTime, endTime), isBusy };
}

describe('buildAgenda', () => {
  it('is empty on a day without tasks or events', () => {
    expect(buildAgenda({ tasks: [], events: [], focusHours })).toEqual([]);
  });

  it('lists untimed tasks first and the rest by start time', () => {
    const events = [
      buildDayEvent('01:00', '02:00'),
      buildDayEvent('09:00', '09:30'),
      buildDayEvent('08:00', '08:30'),
    ];

    const items = buildAgenda({ tasks: [deepTask, normalTask], events, focusHours });

    expect(items.map(({ key }) => key)).toEqual([
      'task-normal',
      'event-08:00',
      'focus-300',
      'event-09:00',
      'task-deep',
      'event-01:00',
    ]);
  });

  it('starts deep work after a meeting that runs into the focus hours', () => {
    const items = buildAgenda({
      tasks: [deepTask],
      events: [buildDayEvent('08:30', '09:30')],
      focusHours,
    });

    expect(items).toContainEqual(
      expect.objectContaining({ task: deepTask, intervals: [buildInterval('09:30', '10:30')] }),
    );
  });

  it('allocates deep work during a free event', () => {
    const items = buildAgenda({
      tasks: [deepTask],
      events: [buildDayEvent('09:00', '11:00', false)],
      focusHours,
    });

    expect(items).toContainEqual(
      expect.objectContaining({ task: deepTask, intervals: [buildInterval('09:00', '10:00')] }),
    );
  });

  it('allocates deep work across midnight', () => {
    const items = buildAgenda({
      tasks: [deepTask],
      events: [],
      focusHours: { focusStart: '23:30', focusEnd: '01:00' },
    });

    expect(items).toContainEqual(
      expect.objectContaining({ task: deepTask, intervals: [buildInterval('23:30', '00:30')] }),
    );
  });

  it('flags deep work that does not fit the focus hours', () => {
    const items = buildAgenda({
      tasks: [deepTask],
      events: [buildDayEvent('09:00', '10:30')],
      focusHours,
    });

    expect(items).toContainEqual(expect.objectContaining({ task: deepTask, isOverflow: true }));
  });

  it('reports the focus time that meetings and deep work leave free', () => {
    const items = buildAgenda({
      tasks: [deepTask],
      events: [buildDayEvent('10:45', '12:00')],
      focusHours,
    });

    expect(items).toContainEqual(expect.objectContaining({ kind: 'focusHours', freeMinutes: 45 }));
  });
});

describe('applyFocusFilter', () => {
  it('removes only the tasks that are not deep work', () => {
    const items = buildAgenda({
      tasks: [deepTask, normalTask],
      events: [buildDayEvent('14:00', '15:00')],
      focusHours,
    });

    expect(applyFocusFilter(items).map(({ key }) => key)).toEqual([
      'focus-300',
      'task-deep',
      'event-14:00',
    ]);
  });
});
