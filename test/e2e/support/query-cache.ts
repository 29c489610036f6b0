import type { Page } from 'playwright-core';

/** A page expression for the joined rows of the stored query cache. */
const CACHE_TEXT = `Object.keys(localStorage)
  .filter((key) => key.startsWith('plotling.query/'))
  .map((key) => localStorage[key])
  .join('')`;

export async function waitForStoredQuery(page: Page, queryKey: string[]): Promise<void> {
  const rowKey = `plotling.query/${JSON.stringify(queryKey)}/index`;
  await page.waitForFunction(`${JSON.stringify(rowKey)} in localStorage`);
}

export function getStoredCacheLength(page: Page): Promise<number> {
  return page.evaluate<number>(`${CACHE_TEXT}.length`);
}
