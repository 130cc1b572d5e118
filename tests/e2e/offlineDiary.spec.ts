import { expect, type Page } from '@playwright/test';

import { findText, tapControl } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';
import {
  buildPlan,
  createSubscribedAccount,
  openApp,
  requestFirstStep,
  submitTypedDiary,
} from '../support/browser/userFlows';

const TRANSCRIPT = 'The best part of today was winning the hearing. I slept six hours.';

/** An installed app starts without a network, so only the app's own files stay reachable. */
async function reloadOffline(page: Page) {
  const appOrigin = new URL(page.url()).origin;
  await page.route(
    (url) => url.origin !== appOrigin,
    (route) => route.abort('internetdisconnected'),
  );
  await page.context().setOffline(false);
  await page.reload();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

/** Storage is written after a delay, and a reload gives the app no background event to flush on. */
function waitUntilPersisted(page: Page, text: string) {
  return page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
}

test('an offline diary survives a reload and is analysed on reconnect', async ({
  page,
  context,
}) => {
  await openApp(page);
  await createSubscribedAccount(page);
  await buildPlan(page);
  await requestFirstStep(page);

  await test.step('submitting offline queues the analysis', async () => {
    await context.setOffline(true);
    await submitTypedDiary(page, TRANSCRIPT);

    await expect(findText(page, 'Will analyse when online')).toBeVisible();
  });

  await test.step('a reload keeps the transcript and the queued request', async () => {
    await waitUntilPersisted(page, TRANSCRIPT);
    await waitUntilPersisted(page, 'analyseDiary');
    await reloadOffline(page);
    await tapControl(page, 'Diary · Today');

    await expect(findText(page, TRANSCRIPT)).toBeVisible();
    await expect(findText(page, 'Will analyse when online')).toBeVisible();
  });

  await test.step('reconnecting completes the analysis without a tap', async () => {
    await context.setOffline(false);

    await expect(findText(page, 'Summary by the AI coach')).toBeVisible();
  });
});
