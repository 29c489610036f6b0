import { expect, test, vi } from 'vitest';
import { createProblemPrediction } from '../support/diagnosis-fixtures';
import { addPlant } from '../support/garden-fixtures';
import { createSolidJpeg } from '../support/test-images';
import { choosePhoto, findText, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();
const jpeg = await createSolidJpeg();

function scriptPrediction(overrides) {
  const prediction = createProblemPrediction(overrides);
  return vi.spyOn(server.recognizer, 'predictProblem').mockResolvedValue(prediction);
}

async function diagnoseFromHome(speciesName = 'Solanum lycopersicum') {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener, { speciesName, lastWateredOn: gardener.getDate() });
  const page = await openApp(gardener);
  await pressButton(page, 'Diagnose');
  await findText(page, 'Which plant looks unwell?').waitFor();
  await pressButton(page, plant.commonName);
  await choosePhoto(page, jpeg);
  return { page, listDiagnoses: async () => (await gardener.get('/diagnoses')).items };
}

test('acceptance check 4: severity 4, then a check at 1, resolves with 2 chart points', async () => {
  scriptPrediction();
  const { page } = await diagnoseFromHome();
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

test('an uncertain photo leads through symptom questions to a diagnosis', async () => {
  scriptPrediction({ outcome: 'uncertain', problems: [] });
  const { page, listDiagnoses } = await diagnoseFromHome('Rosa');

  await pressButton(page, 'Spots or patches on leaves');
  await pressButton(page, 'Small dark spots');
  await pressButton(page, /Black spots with feathery edges/);
  await selectOption(page, '3, Moderate');
  await pressButton(page, 'Save diagnosis');
  await findText(page, 'Check recovery').waitFor();

  expect(await listDiagnoses()).toMatchObject([{ problemCode: 'black-spot', severity: 3 }]);
});

test('a failed analysis saves nothing and can be retried', async () => {
  scriptPrediction().mockRejectedValueOnce(new Error('worker exited'));
  const { page, listDiagnoses } = await diagnoseFromHome();

  await expect(findText(page, "Couldn't analyse, try again")).toBeVisible();
  await pressButton(page, 'Try again');

  await expect(findText(page, 'Early blight')).toBeVisible();
  expect(await listDiagnoses()).toEqual([]);
});

test('a scan of a sick plant leads to its diagnosis without a second photo', async () => {
  scriptPrediction();
  vi.spyOn(server.recognizer, 'predictSpecies').mockResolvedValue({
    isPlant: true,
    candidates: [{ species: 'Solanum lycopersicum', confidence: 0.9 }],
    condition: 'sick',
  });
  const page = await openApp(await server.createGardener());

  await pressButton(page, 'Scan');
  await choosePhoto(page, jpeg);
  await pressButton(page, "Find out what's wrong");
  await pressButton(page, 'Add as a new plant');
  await pressButton(page, 'Add to garden');

  await expect(findText(page, 'Early blight')).toBeVisible();
});
