import { test as baseTest } from '@playwright/test';

import { startPreviewServer } from './previewServer';

/** Playwright's `test`, with `baseURL` pointing at the exported preview. */
export const test = baseTest.extend({
  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  baseURL: async ({}, provideUrl) => {
    const { url, stopServer } = await startPreviewServer();
    await provideUrl(url);
    stopServer();
  },
});
