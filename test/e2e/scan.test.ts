import { expect, test } from 'vitest';
import { createSolidJpeg } from '../support/test-images';
import { choosePhoto, findText, openTab, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();
const jpeg = await createSolidJpeg({ width: 1500, height: 2000 });

test('acceptance check 2: a scanned plant joins the inventory and the agenda', async () => {
  const page = await openApp(await server.createGardener());
  await pressButton(page, 'Scan');

  await choosePhoto(page, jpeg);
  await pressButton(page, 'Add to garden');
  await findText(page, 'New plant').waitFor();
  await pressButton(page, 'Add to garden');

  await expect(page.getByRole('button', { name: 'Tomato, Thirsty' })).toBeVisible();
  await openTab(page, 'Agenda');
  await expect(page.getByRole('checkbox', { name: 'Water: Tomato' })).toBeVisible();
});
