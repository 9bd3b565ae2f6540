import type { Page } from '@playwright/test';

import { PASSWORD } from '../../server/test/support/accounts';

import { submitCode, submitCredentials } from './screens';

/** `account` comes from `createSignedInAccount`. */
export async function signIn(page: Page, account) {
  await submitCredentials(page, account.email, PASSWORD);
  await submitCode(page, account.getCode());
}
