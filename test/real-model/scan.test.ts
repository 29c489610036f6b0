import { expect, test } from 'vitest';
import { choosePhoto, findText, openTab, pressButton } from '../e2e/support/actions';
import { startAppSuite } from '../e2e/support/app-suite';
import { loadRealRecognizer } from '../../ai/real-recognizer';
import { readDevSplitPhoto } from './dev-split-photos';

const { server, openApp } = await startAppSuite({ recognizer: await loadRealRecognizer() });

test('acceptance check 2 with the real recognizer: a scanned sunflower gets a watering', async () => {
  const page = await openApp(await server.createGardener());
  await pressButton(page, 'Scan');

  await choosePhoto(page, await readDevSplitPhoto('Helianthus annuus'));
  await pressButton(page, 'Add to garden');
  await findText(page, 'New plant').waitFor();
  await pressButton(page, 'Add to garden');

  await expect(page.getByRole('button', { name: 'Sunflower, Thirsty' })).toBeVisible();
  await openTab(page, 'Agenda');
  await expect(page.getByRole('checkbox', { name: 'Water: Sunflower' })).toBeVisible();
});
