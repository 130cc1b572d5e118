import { expect } from '@playwright/test';

import { fillField, findText, tapControl } from '../support/browser/pageActions';
import { test } from '../support/browser/previewTest';
import {
  enterDemo,
  openApp,
  scheduleProposedStep,
  submitTypedDiary,
} from '../support/browser/userFlows';

test('the demo requests nothing but the app’s own files', async ({ page, baseURL }) => {
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => requestedOrigins.add(new URL(socket.url()).origin));
  await openApp(page);

  await enterDemo(page, 'Consultant');
  await tapControl(page, 'Coach', 'tab');
  await tapControl(page, 'No time');
  await scheduleProposedStep(page, 'Thursday');
  await fillField(page, 'Message', 'How does my week look?');
  await tapControl(page, 'Send');
  await findText(page, 'has the most free time').waitFor();
  await submitTypedDiary(page, 'The steering committee went well.');
  await tapControl(page, 'Confirm');
  await findText(page, 'Burnout score').waitFor();

  expect([...requestedOrigins]).toEqual([baseURL]);
});
