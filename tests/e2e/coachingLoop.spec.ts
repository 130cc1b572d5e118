import { expect, type Page } from '@playwright/test';

import { findControl, findText, tapControl } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';
import {
  buildPlan,
  createSubscribedAccount,
  openApp,
  requestFirstStep,
  scheduleProposedStep,
  selectWeekday,
  signIn,
  tapDevPanelControl,
} from '../support/browser/userFlows';

/** The day after `TEST_TODAY`. */
const STEP_WEEKDAY = 'Wednesday';

/** Starts and ends on the Coach tab. */
async function readProposedStepText(page: Page) {
  await tapControl(page, 'Edit step');
  const stepText = await findControl(page, 'Step', 'textbox').inputValue();
  await tapControl(page, 'Close');
  return stepText;
}

/** Starts on a tab, and ends on Career. */
async function readMilestoneLabels(page: Page) {
  await tapControl(page, 'Career', 'tab');
  await tapControl(page, 'See all milestones');
  await findControl(page, 'Reorder milestones').waitFor();
  const labels = await page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => checkboxes.map((checkbox) => checkbox.ariaLabel));
  await tapControl(page, 'Back');
  return labels;
}

async function waitForSync(page: Page) {
  await tapControl(page, 'Home', 'tab');
  await tapControl(page, 'Settings');
  await findText(page, 'Everything is up to date').waitFor();
}

test('a new user who had no time for the first step gets a different one', async ({ page }) => {
  await openApp(page);
  await createSubscribedAccount(page);
  await buildPlan(page);
  await requestFirstStep(page);
  const firstStepText = await readProposedStepText(page);

  await test.step('the step is in the planner on the chosen day', async () => {
    await scheduleProposedStep(page, STEP_WEEKDAY);
    await tapControl(page, 'Home', 'tab');
    await tapDevPanelControl(page, 'Next morning', 'button');

    await expect(findControl(page, firstStepText, 'checkbox')).toBeVisible();
  });

  await test.step('"No time" on the morning after yields an adapted step', async () => {
    await tapDevPanelControl(page, 'Next morning', 'button');
    await tapControl(page, 'No time');

    await expect(findText(page, 'Adapted step')).toBeVisible();
    await tapControl(page, 'Coach', 'tab');
    expect(await readProposedStepText(page)).not.toBe(firstStepText);
  });
});

test('a second, empty device shows the same plan, step and task', async ({ page, browser }) => {
  await openApp(page);
  const email = await createSubscribedAccount(page);
  await buildPlan(page);
  const milestoneLabels = await readMilestoneLabels(page);
  await requestFirstStep(page);
  const stepText = await readProposedStepText(page);
  await scheduleProposedStep(page, STEP_WEEKDAY);
  await waitForSync(page);

  const secondDevice = await browser.newPage();
  await openApp(secondDevice);
  await signIn(secondDevice, email);

  await expect(findText(secondDevice, stepText)).toBeVisible();
  await selectWeekday(secondDevice, STEP_WEEKDAY);
  await expect(findControl(secondDevice, stepText, 'checkbox')).toBeVisible();
  expect(await readMilestoneLabels(secondDevice)).toEqual(milestoneLabels);
  await secondDevice.close();
});
