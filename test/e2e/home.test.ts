import { expect, test } from 'vitest';
import { TOKEN_KEY } from '../../dev/browser/storage-keys';
import { addPost, createMember } from '../support/community-fixtures';
import { addPlant } from '../support/garden-fixtures';
import { findText } from './support/actions';
import { startAppSuite } from './support/app-suite';
import { waitForStoredQuery } from './support/query-cache';

const { server, openApp } = await startAppSuite();

test('with an empty cache, Home needs only the signed-in user and one request', async () => {
  const gardener = await createMember(server);
  await addPlant(gardener, { commonName: 'Fern' });
  await addPost(gardener, { text: 'First frond' });
  const page = await openApp(null);
  await page.route(
    (url) => url.origin === server.apiUrl && !['/me', '/home'].includes(url.pathname),
    (route) => route.abort(),
  );

  await page.evaluate(
    ([key, token]) => localStorage.setItem(key, token),
    [TOKEN_KEY, gardener.token],
  );
  await page.reload();

  await findText(page, 'First frond').waitFor();
  await expect.poll(() => page.getByRole('checkbox', { name: 'Water: Fern' }).count()).toBe(1);
});

test("Home's posts are not stored on the device", async () => {
  const gardener = await createMember(server);
  await addPost(gardener, { text: 'First frond' });

  const page = await openApp(gardener);
  await findText(page, 'First frond').waitFor();
  await waitForStoredQuery(page, ['home']);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('First frond');
});
