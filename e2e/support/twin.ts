import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { hasErrorCode } from '@/services/api/apiError';
import { createServerServices } from '@/services/services';

import { signIn } from './account';
import { API_URL } from './addresses';
import { getButton, getText, openApp, openTab } from './app';
import { createMemoryTokenStorage } from '../../dev/memoryTokenStorage';
import type { StoredData } from '../../test/support/storedData';

/** Creates an account that a test can drive through the API, and sign in to with `subject`. */
async function createApiMember(apiUrl: string) {
  const subject = randomUUID();
  const { apiClient, sessionStore } = createServerServices(apiUrl, createMemoryTokenStorage());
  const session = await apiClient.createSession({
    provider: 'apple',
    identityToken: `test-login:${subject}`,
  });
  await sessionStore.saveSession(session);
  return { subject, apiClient, sessionToken: session.sessionToken };
}

export type ApiMember = Awaited<ReturnType<typeof createApiMember>>;

async function provideMember(
  { apiUrl }: { apiUrl: string },
  runTest: (member: ApiMember) => Promise<void>,
) {
  const member = await createApiMember(apiUrl);
  await runTest(member);
  await member.apiClient.optOut().catch((error: unknown) => {
    // A test may have deleted the account.
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  });
}

/**
 * Adds two accounts that withdraw after the test, and a second phone. All spec files share one
 * matching pool, so each file that opts in must stay three income bands away from the others.
 */
export const test = baseTest.extend<{
  apiUrl: string;
  member: ApiMember;
  twin: ApiMember;
  twinPage: Page;
}>({
  apiUrl: API_URL,
  member: provideMember,
  twin: provideMember,
  async twinPage({ browser }, runTest) {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

export function getOptInSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Take part in Member Twin' });
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openHub(page: Page, { subject }: ApiMember, storedData: StoredData) {
  await openApp(page, storedData);
  await openTab(page, 'Twin');
  await signIn(page, subject);
}

export async function optIn(page: Page) {
  await getOptInSwitch(page).click();
  await selectOption(page, 'Mid');
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await getButton(page, 'Take part').click();
  await expect(getOptInSwitch(page)).toBeChecked();
}

/** Takes two signed-in phones from the hub to an active match. */
export async function activateMatch(pages: Page[]) {
  for (const page of pages) await optIn(page);
  for (const page of pages) await getButton(page, /^Wave( back)?$/).click();
  for (const page of pages) await expect(getText(page, 'Active match')).toBeVisible();
}

export async function askQuestion(page: Page, question: string) {
  await getButton(page, 'Ask a question').click();
  await selectOption(page, question);
  await getButton(page, 'Send question').click();
}

/** Replies to the oldest unanswered question or room prompt. */
export async function sendReply(page: Page, reply: string) {
  await getButton(page, / to answer$/).click();
  await selectOption(page, reply);
  await getButton(page, 'Send reply').click();
  await expect(getButton(page, 'Send reply')).toBeHidden();
}
