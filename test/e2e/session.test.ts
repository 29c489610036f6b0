import { expect, test } from 'vitest';
import { fillField, findText, openMenuItem, openTab, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function openAppWithCache() {
  const gardener = await server.createGardener({ name: 'Secret garden' });
  const page = await openApp(gardener);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Secret garden'));
  return { gardener, page };
}

async function signOut(page) {
  await openMenuItem(page, 'Settings');
  await pressButton(page, 'Sign out');
  await Promise.all([
    page.waitForResponse('**/auth/logout'),
    pressButton(page.getByRole('dialog'), 'Sign out'),
  ]);
}

test('signing out revokes the token', async () => {
  const { gardener, page } = await openAppWithCache();

  await signOut(page);

  await expect(gardener.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a 401 signs out and clears the stored token and cache', async () => {
  const { gardener, page } = await openAppWithCache();
  await openTab(page, 'Plants');
  await pressButton(page, 'Add by name');

  await gardener.post('/auth/logout');
  await fillField(page, 'Plant name', 'rose');

  await expect(findText(page, 'Continue with e-mail')).toBeVisible();
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).not.toContain('Secret garden');
  expect(storage).not.toContain(gardener.token);
});
