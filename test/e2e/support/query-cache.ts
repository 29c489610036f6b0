import type { Page } from 'playwright-core';

/** A page expression for the rows of the stored query cache, joined in key order. */
const CACHE_TEXT = `Object.keys(localStorage)
  .filter((key) => key.startsWith('plotling.queries/'))
  .sort(new Intl.Collator('en', { numeric: true }).compare)
  .map((key) => localStorage[key])
  .join('')`;

export async function waitForStoredQuery(page: Page, queryKey: string[]): Promise<void> {
  const keyLiteral = JSON.stringify(JSON.stringify(queryKey));
  await page.waitForFunction(`${CACHE_TEXT}.includes(${keyLiteral})`);
}

export function getStoredCacheLength(page: Page): Promise<number> {
  return page.evaluate<number>(`${CACHE_TEXT}.length`);
}
