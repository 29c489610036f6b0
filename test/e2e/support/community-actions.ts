import type { Page } from 'playwright-core';
import { fillField, pressButton } from './actions';

/** Launches the app with the link that a garden's web page offers. */
export async function openGardenLink(page: Page, gardenId: string): Promise<void> {
  await page.goto(new URL(`/gardens/${gardenId}`, page.url()).href);
}

export async function sendMessage(page: Page, fieldName: string, text: string): Promise<void> {
  await fillField(page, fieldName, text);
  await pressButton(page, 'Send');
}

/** Unlike `findText`, does not match a draft that is still in the composer. */
export function findMessage(page: Page, text: string) {
  return page.getByText(text, { exact: true }).and(page.locator(':not(textarea):visible'));
}
