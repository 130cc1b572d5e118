import { screen, userEvent } from '@testing-library/react-native';

import { buildHoursEntry, buildHoursTarget } from '@/tests/support/builders/hours';
import { navigateTo, renderApp } from '@/tests/support/renderApp';

const records = {
  hoursTargets: [buildHoursTarget({ openingHours: 300 })],
  hoursEntries: [buildHoursEntry({ hours: 40 })],
};

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

it('reads a target of "1.800" as 1,800 hours', async () => {
  await renderApp();
  await navigateTo('HoursPace');

  await pressButton('Set a target');
  await fillField('Billable hours a year', '1.800');
  await fillField(/Hours billed up to/, '320');
  await pressButton('Save');

  expect(await screen.findByText('320 of 1,800 hours')).toBeOnTheScreen();
});

describe('with a target', () => {
  beforeEach(async () => {
    await renderApp({ records });
    await navigateTo('HoursPace');
  });

  it('adds a weekly figure to the total', async () => {
    await pressButton('This week');
    await fillField('Hours billed', '18:30');
    await pressButton('Save');

    expect(await screen.findByText('358.5 of 1,800 hours')).toBeOnTheScreen();
  });

  it('explains a figure that it cannot read', async () => {
    await pressButton('This week');
    await fillField('Hours billed', '38:75');
    await pressButton('Save');

    expect(await screen.findByText(/such as 38.5 or 38:30/)).toBeOnTheScreen();
  });

  it('keeps the weekly figures when only the leave changes', async () => {
    await pressButton('Edit target');
    await fillField('Days of leave still to take', '12,5');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Last week' })).toHaveTextContent(/40 h/);
  });

  it('replaces earlier weekly figures with a new total', async () => {
    await pressButton('Edit target');
    await fillField(/Hours billed up to/, '350');
    await pressButton('Save');

    expect(await screen.findByText('350 of 1,800 hours')).toBeOnTheScreen();
  });

  it('restores a removed target with Undo', async () => {
    await pressButton('Edit target');
    await pressButton('Remove target');
    await pressButton('Undo');

    expect(await screen.findByText('340 of 1,800 hours')).toBeOnTheScreen();
  });
});

it('starts the next billing year from zero', async () => {
  const hoursTargets = [buildHoursTarget({ yearStart: '2026-03-08', openingHours: 1750 })];
  await renderApp({ records: { hoursTargets } });
  await navigateTo('HoursPace');

  await pressButton('Start the new year');
  await pressButton('Save');

  expect(await screen.findByText('0 of 1,800 hours')).toBeOnTheScreen();
});
