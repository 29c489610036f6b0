// Writes the README's screenshots from the browser build, with the sample community as its data.
import { mkdir } from 'node:fs/promises';
import type { Badge } from '@plotling/contract';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { SAMPLE_MODERATOR_EMAIL, seedCommunity } from '../dev/server/seed/seed-community';
import { findText, openMenuItem, openTab, pressButton } from '../test/e2e/support/actions';
import { startAppDriver } from '../test/e2e/support/app-driver';
import { serveBrowserBuild } from '../test/e2e/support/browser-build';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const PAINT_DELAY_MS = 4000;

const EXTRA_PLANTS = [
  { speciesName: 'Monstera', zone: 'Living room', exposure: 'indoor', lastWateredOn: '2027-06-08' },
  {
    speciesName: 'Sunflower',
    zone: 'Front bed',
    lastWateredOn: '2027-06-08',
    wateringEveryDays: 3,
  },
  { speciesName: 'Tomato', zone: 'Greenhouse', exposure: 'covered' },
  { speciesName: 'Strawberry', zone: 'Front bed', lastWateredOn: '2027-06-10' },
  { speciesName: 'Lavender', zone: 'Front bed', lastWateredOn: '2027-06-09' },
];

const FORECAST = Array.from({ length: 16 }, (_, index) => ({
  date: `2027-06-${10 + index}`,
  precipMm: index % 6 === 1 ? 8 : 0,
  maxC: 22 + (index % 4),
  minC: 14,
}));

const NAVIGATION_BY_SCREEN: Record<string, (page: Page) => Promise<void>> = {
  home: (page) => findText(page, 'Today').waitFor(),
  plants: (page) => openTab(page, 'Plants'),
  async plant(page) {
    await openTab(page, 'Plants');
    await pressButton(page, /^Sunflower,/);
  },
  agenda: (page) => openTab(page, 'Agenda'),
  scan: (page) => pressButton(page, 'Scan'),
  garden: (page) => openMenuItem(page, 'My page'),
  community: (page) => openTab(page, 'Community'),
  progress: (page) => openMenuItem(page, 'Progress'),
};

const build = await serveBrowserBuild();
const driver = await startAppDriver(build.appUrl);
try {
  const { server } = driver;
  server.clock.setTime('2027-06-10T08:00:00Z');
  await seedCommunity(server);
  const gardener = await server.signIn(SAMPLE_MODERATOR_EMAIL);
  for (const plant of EXTRA_PLANTS) await gardener.post('/plants', plant);
  await server.setForecast(FORECAST);
  const newBadges = await gardener.get<{ items: Badge[] }>('/badges/unseen');
  for (const { code } of newBadges.items) await gardener.put(`/badges/${code}/seen`);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, navigate] of Object.entries(NAVIGATION_BY_SCREEN)) {
    const page = await driver.openApp(gardener, { deviceScaleFactor: 2 });
    await navigate(page);
    await page.waitForTimeout(PAINT_DELAY_MS);
    await sharp(await page.screenshot())
      .webp({ quality: 90 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
    await driver.closePages();
  }
} finally {
  await driver.close();
  await build.close();
}
