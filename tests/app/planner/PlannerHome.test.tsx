import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { selectCalendarDay } from '@/store/planner/calendarSlice';
import { buildTask, buildTimedEvent } from '@/tests/support/builders/planner';
import { createTestServices } from '@/tests/support/createTestServices';
import { getStore, navigateTo, renderApp } from '@/tests/support/renderApp';
import { TEST_TODAY } from '@/tests/support/testDefaults';

const task = buildTask({ title: 'Send the invoice' });
const event = buildTimedEvent();
const IN_FOCUS_HOURS = `${TEST_TODAY}T09:30:00Z`;

function renderWithEvents(events = [event]) {
  const services = createTestServices({ records: { tasks: [task] } });
  services.calendar.setPermission('granted');
  services.calendar.setEvents(events);
  return renderApp({ services });
}

describe('the agenda', () => {
  it('shows events beside tasks, and both in the capacity bar', async () => {
    await renderWithEvents();

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
    expect(screen.getByText(task.title)).toBeOnTheScreen();
    expect(screen.getByText('2 h of 8 h planned')).toBeOnTheScreen();
  });

  it('ticks a task', async () => {
    await renderApp({ records: { tasks: [task] } });

    await userEvent.press(screen.getByRole('checkbox', { name: task.title }));

    expect(screen.getByRole('checkbox', { name: task.title })).toBeChecked();
  });

  it("loads another week's events when the strip pages to it", async () => {
    await renderWithEvents([
      buildTimedEvent({ startAt: '2027-03-02T14:00Z', endAt: '2027-03-02T15:00Z' }),
    ]);

    await userEvent.press(screen.getByRole('button', { name: 'Previous week' }));

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });

  it("loads the previous week's events before the strip pages to it", async () => {
    await renderWithEvents([
      buildTimedEvent({ startAt: '2027-03-02T14:00Z', endAt: '2027-03-02T15:00Z' }),
    ]);

    expect(selectCalendarDay(getStore().getState(), '2027-03-02')?.busyMinutes).toBe(60);
  });

  it('moves to the new day at 04:00', async () => {
    const { services } = await renderApp();

    await act(async () => services.clock.setNow('2027-03-10T04:00:00Z'));

    expect(screen.getByRole('radio', { name: /Wednesday,? 10 March/ })).toBeChecked();
  });

  it('moves an unfinished task to today when the carry-over is accepted', async () => {
    await renderApp({ records: { tasks: [{ ...task, day: '2027-03-08' }] } });

    await userEvent.press(screen.getByRole('button', { name: 'Carry over' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Move 1 task to today' }));

    expect(screen.getByRole('button', { name: `Edit ${task.title}` })).toBeOnTheScreen();
  });

  it('does not count a carried-over task on its old day as well', async () => {
    const tasks = ['2027-03-08', '2027-03-10'].map((day) =>
      buildTask({ id: day, day, minutes: 450 }),
    );
    await renderApp({ records: { tasks } });

    await userEvent.press(screen.getByRole('button', { name: 'Carry over' }));

    expect(await screen.findByText('Nearly full')).toBeOnTheScreen();
    expect(screen.queryByText('Overloaded week')).toBeNull();
  });
});

describe('the focus filter', () => {
  it('shows hidden tasks after "Show all"', async () => {
    await renderApp({ records: { tasks: [task] }, now: IN_FOCUS_HOURS });

    await userEvent.press(screen.getByRole('button', { name: 'Show all' }));

    expect(screen.getByText(task.title)).toBeOnTheScreen();
  });

  it('starts while Home is open', async () => {
    const { services } = await renderApp({
      records: { tasks: [task] },
      now: `${TEST_TODAY}T08:59:00Z`,
    });

    await act(async () => services.clock.setNow(IN_FOCUS_HOURS));

    expect(screen.getByText('Focus hours: 1 task hidden')).toBeOnTheScreen();
  });

  it('applies to today only', async () => {
    await renderApp({ records: { tasks: [{ ...task, day: '2027-03-11' }] }, now: IN_FOCUS_HOURS });

    await userEvent.press(screen.getByRole('radio', { name: /Thursday/ }));

    expect(screen.getByText(task.title)).toBeOnTheScreen();
  });
});

describe('calendar access', () => {
  it('leads to the system settings when it is denied', async () => {
    const services = createTestServices();
    services.calendar.setPermission('denied');
    await renderApp({ services });

    await userEvent.press(screen.getByRole('button', { name: 'Open phone settings' }));

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  it('counts meeting time that is entered by hand', async () => {
    await renderApp();

    await userEvent.press(screen.getByRole('button', { name: 'Enter meeting time by hand' }));
    fireEvent.changeText(await screen.findByLabelText('Time in meetings'), '6,5 h');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('6 h 30 min of 8 h planned')).toBeOnTheScreen();
  });

  it('removes the events of a calendar that is switched off', async () => {
    await renderWithEvents();
    await navigateTo('CalendarSettings');

    await userEvent.press(screen.getByRole('switch', { name: 'Work' }));
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('1 h of 8 h planned')).toBeOnTheScreen();
    expect(screen.queryByText(event.title)).toBeNull();
  });
});
