import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

// Covered screens stay in the document, so each locator takes the last visible match.

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function findControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export function tapControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return findControl(page, name, role).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}
