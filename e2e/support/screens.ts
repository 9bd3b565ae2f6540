import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Hidden tabs and covered screens stay in the document, so only visible text counts. */
export const getText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, label: string) =>
  page.getByRole('tab', { name: new RegExp(`^${label}`) }).click();

export async function selectOption(page: Page, label: string, option: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

export async function fillFields(scope: Scope, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(scope, label).fill(value);
}

export async function submitCredentials(page: Page, email: string, password: string) {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
}

export async function submitCode(page: Page, code: string) {
  await fillFields(page, { '6-digit code': code });
  await getButton(page, 'Continue').click();
}

/** Fills the new shift form for the test company's guard and site, and submits it. */
export async function submitNewShift(page: Page, fields: Record<string, string>) {
  await openTab(page, 'Shifts');
  await getButton(page, 'New shift').click();
  await selectOption(page, 'Employee', 'Amira Haddad');
  await selectOption(page, 'Site', 'Harbour Gate');
  await fillFields(page, fields);
  await getButton(page, 'Assign and notify').click();
}
