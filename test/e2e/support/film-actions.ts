import type { Page } from 'playwright-core';
import { pressButton } from './actions';

export async function chooseVideo(page: Page, mp4: Buffer, buttonName = 'Record a video') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: 'garden.mp4', mimeType: 'video/mp4', buffer: mp4 });
}

/** Home of an empty garden offers Film garden twice: as a shortcut and in its card. */
export function openFilmGarden(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Film garden' }).first().click();
}
