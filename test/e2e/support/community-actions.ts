import type { Page } from 'playwright-core';
import { fillField, pressButton } from './actions';

export async function sendMessage(page: Page, fieldName: string, text: string): Promise<void> {
  await fillField(page, fieldName, text);
  await pressButton(page, 'Send');
}

/** Unlike `findText`, does not match a draft that is still in the composer. */
export function findMessage(page: Page, text: string) {
  return page.getByText(text, { exact: true }).and(page.locator(':not(textarea):visible'));
}
