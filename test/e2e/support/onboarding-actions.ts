import type { Page } from 'playwright-core';
import { readEmailCode, type StackUrls } from '../../../dev/server/sign-in-client';
import { fillField, pressButton, selectOption } from './actions';

export async function signInThroughPopup(
  page: Page,
  server: StackUrls,
  email: string,
): Promise<void> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Continue with e-mail'),
  ]);
  await popup.locator('#email').fill(email);
  await popup.keyboard.press('Enter');
  await popup.locator('#code').waitFor();
  await popup.locator('#code').fill(await readEmailCode(server, email));
  await popup.keyboard.down('Enter');
}

export async function submitName(page: Page): Promise<void> {
  await fillField(page, 'Your name', 'Robin');
  await pressButton(page, 'Next');
}

export async function submitSoilAndGarden(page: Page): Promise<void> {
  await selectOption(page, 'Loam');
  await pressButton(page, 'Next');
  await fillField(page, 'Garden name', 'Allotment 12');
  await pressButton(page, 'Create my garden');
}
