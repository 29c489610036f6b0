import type { Locator, Page } from 'playwright-core';

/** Long enough for an image's fade-in to end. */
const PAINT_DELAY_MS = 400;

/** Text on the active screen: covered screens and outline copies are hidden from accessibility. */
export function findText(page: Page, text: string | RegExp): Locator {
  const accessibleElements = page.locator(':not([aria-hidden="true"] *):visible');
  return page.getByText(text, { exact: true }).and(accessibleElements).first();
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).or(page.getByRole('searchbox', { name })).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openMenuItem(page: Page, name: string, menuName = 'Menu'): Promise<void> {
  await pressButton(page, menuName);
  await pressButton(page, name);
}

export async function choosePhoto(
  page: Page,
  jpeg: Buffer,
  buttonName = 'Choose a photo',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(
    '[...document.images].every((image) => image.complete || !image.checkVisibility() || image.y > innerHeight)',
  );
}

/** Airplane mode. The bundle and its assets stay readable, as on a phone, so `reload` works. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const assetPattern = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    await page.route(assetPattern, async (route) => {
      const response = await fetch(route.request().url());
      const body = Buffer.from(await response.arrayBuffer());
      await route.fulfill({ body, headers: Object.fromEntries(response.headers) });
    });
    await waitForImages(page);
  } else {
    // A document that was served by a route cannot reach the API on loopback.
    // Requests in flight then go to the network, so their handlers' `fulfill` rejects.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
  await page.context().setOffline(isOffline);
}

export async function saveScreenshot(page: Page, outputPath: string): Promise<void> {
  await waitForImages(page);
  await page.waitForTimeout(PAINT_DELAY_MS);
  await page.screenshot({ path: outputPath });
}

/** Closes the screens that cover the dock. */
export async function returnToDock(page: Page): Promise<void> {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  while (await backButton.isVisible()) await backButton.click();
}
