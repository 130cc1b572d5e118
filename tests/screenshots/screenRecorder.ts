import { rmSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { findControl, tapControl } from '../support/browser/pageActions';
import type { ScreenPaths } from './screenPaths';

/** Sheets and lists animate from JavaScript, which Playwright cannot wait for. */
const ANIMATION_DURATION_MS = 500;
const MAX_PAGE_COUNT = 4;
const SCREENSHOT_STYLE = '[aria-label="Dev panel"] { visibility: hidden; }';

/** Scrolls the list at the centre of the viewport, and returns whether it moved. */
function scrollByPages(page: Page, pageCount: number) {
  return page.evaluate((count) => {
    const list = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => element.matches('div') && getComputedStyle(element).overflowY === 'auto');
    const topElement = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    if (!list?.contains(topElement)) return false;

    const previousOffset = list.scrollTop;
    list.scrollTop += count * list.clientHeight;
    // A shorter distance reveals only the list's bottom padding.
    return Math.abs(list.scrollTop - previousOffset) > 32;
  }, pageCount);
}

async function returnToTabs(page: Page) {
  const exitButton = findControl(page, /^(Back|Close)$/);
  while (await exitButton.isVisible()) await exitButton.click();
}

/** Replaces the contents of `outputDirectory` with screenshots, numbered in order of capture. */
export function createScreenRecorder(page: Page, outputDirectory: string) {
  let screenCount = 0;
  rmSync(outputDirectory, { recursive: true, force: true });

  /** A screen that scrolls gives one file for each page. */
  async function captureScreen(name: string) {
    screenCount += 1;
    const pathPrefix = `${outputDirectory}/${String(screenCount).padStart(2, '0')}-${name}`;
    await scrollByPages(page, -MAX_PAGE_COUNT);

    for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${pathPrefix}-${pageNumber}.png`, style: SCREENSHOT_STYLE });
      if (!(await scrollByPages(page, 1))) break;
    }
  }

  async function capturePaths(paths: ScreenPaths) {
    for (const [name, { tab, buttonNames }] of Object.entries(paths)) {
      await returnToTabs(page);
      await tapControl(page, tab, 'tab');
      for (const buttonName of buttonNames) await tapControl(page, buttonName);
      await captureScreen(name);
    }
    await returnToTabs(page);
  }

  return { captureScreen, capturePaths };
}
