import { expect, test, vi } from 'vitest';
import { createProblemPrediction } from '../support/diagnosis-fixtures';
import { addPlant } from '../support/garden-fixtures';
import { createSolidJpeg } from '../support/test-images';
import { choosePhoto, findText, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();
const jpeg = await createSolidJpeg();

test('acceptance check 4: severity 4, then a check at 1, resolves with 2 chart points', async () => {
  vi.spyOn(server.recognizer, 'predictProblem').mockResolvedValue(createProblemPrediction());
  const gardener = await server.createGardener();
  await addPlant(gardener, {
    speciesName: 'Solanum lycopersicum',
    lastWateredOn: gardener.getDate(),
  });
  const page = await openApp(gardener);
  await pressButton(page, 'Diagnose');
  await findText(page, 'Which plant looks unwell?').waitFor();
  await pressButton(page, 'Tomato');
  await choosePhoto(page, jpeg);
  await expect(page.getByRole('radio', { name: '4, Severe', checked: true })).toBeVisible();
  await pressButton(page, 'Save diagnosis');
  await findText(page, "I don't feel well…").waitFor();

  await pressButton(page, 'Check recovery');
  await choosePhoto(page, jpeg);
  await selectOption(page, '1, Clear');
  await pressButton(page, 'Save check');

  await expect(findText(page, 'Resolved')).toBeVisible();
  await expect(findText(page, 'Healthy')).toBeVisible();
  const chart = page.getByRole('img', { name: /severity 4\..*severity 1$/ });
  expect(await chart.locator('circle').count()).toBe(2);
});
