import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { ApiSchemas } from '@/services/api/sendRequest';

import { getButton, getText } from './app';
import { DEV_STORAGE_KEYS } from '../../dev/storageKeys';

/**
 * Signs in through the buttons on the current screen, by default as a new account.
 * The returned `sessionToken` lets a test call the API as that account.
 */
export async function signIn(page: Page, subject: string = randomUUID()) {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: DEV_STORAGE_KEYS.subjectOverride,
    value: subject,
  });
  const responsePromise = page.waitForResponse(
    (response) => response.url().endsWith('/auth/session') && response.status() === 201,
  );
  await getButton(page, 'Sign in with Apple').click();
  await getButton(page, 'Ada').click();
  const session: ApiSchemas['SignInResponse'] = await (await responsePromise).json();
  await expect(getText(page, 'Signing in…')).toBeHidden();
  return { subject, sessionToken: session.sessionToken };
}
