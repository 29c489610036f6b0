import axe from 'axe-core';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { addPost, createMember } from '../support/community-fixtures';
import { addDiagnosis } from '../support/diagnosis-fixtures';
import { addPlant } from '../support/garden-fixtures';
import { SUITE_START_TIME } from '../support/suite-server';
import { findText, openMenuItem, openTab, pressButton, returnToDock } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openSharedApp } = await startAppSuite();

let page;
beforeAll(async () => {
  server.clock.setTime(SUITE_START_TIME);
  const gardener = await createMember(server);
  await addPlant(gardener, {
    speciesName: 'Sunflower',
    zone: 'Front bed',
    lastWateredOn: gardener.getDate(),
  });
  const sickPlant = await addPlant(gardener, { speciesName: 'Tomato' });
  await addDiagnosis(gardener, sickPlant.id);
  await addPost(gardener, { text: 'First shoots' });

  page = await openSharedApp(gardener);
  await page.evaluate(axe.source);
});

beforeEach(async () => {
  await returnToDock(page);
  await openTab(page, 'Home');
});

async function listSeriousViolations() {
  const { violations } = await page.evaluate(`axe.run({ resultTypes: ['violations'] })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function openSickPlant() {
  await openTab(page, 'Plants');
  await pressButton(page, /^Tomato,/);
}

test.each([
  ['Home', 'Tomato', () => openTab(page, 'Home')],
  ['Plants', 'Front bed', () => openTab(page, 'Plants')],
  ['a plant', 'Powdery mildew', openSickPlant],
  ['Agenda', 'Tomato', () => openTab(page, 'Agenda')],
  ['Community', 'First shoots', () => openTab(page, 'Community')],
  ['Map', 'Blooms', () => openTab(page, 'Map')],
  ['Scan', 'Choose a photo', () => pressButton(page, 'Scan')],
  ['My page', 'First shoots', () => openMenuItem(page, 'My page')],
  ['Progress', 'Today', () => openMenuItem(page, 'Progress')],
  ['Settings', 'Language', () => openMenuItem(page, 'Settings')],
])('axe finds no serious violation on %s', async (_screenName, loadedText, openScreen) => {
  await openScreen();
  await findText(page, loadedText).waitFor();

  expect(await listSeriousViolations()).toEqual([]);
});
