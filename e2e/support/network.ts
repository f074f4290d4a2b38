import type { Page } from '@playwright/test';

/** Lets the next request to `url` reach the server, and discards its response. */
export async function dropNextResponse(page: Page, url: string) {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
