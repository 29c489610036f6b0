import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import {
  addDiagnosis,
  createProblemPrediction,
  uploadTestPhoto,
} from '../../../../../../test/support/diagnosis-fixtures';
import { addPlant } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { estimateSeverity } from './diagnosis.rules';

const server = await startSuiteServer({ environment: { ANALYSIS_TIMEOUT_MS: '200' } });

async function prepareAnalysis(predictionOverrides = {}, speciesName = 'Solanum lycopersicum') {
  const predictProblem = vi
    .spyOn(server.recognizer, 'predictProblem')
    .mockResolvedValue(createProblemPrediction(predictionOverrides));
  const gardener = await server.createGardener();
  const { id: plantId } = await addPlant(gardener, { speciesName });
  const { id: photoId } = await uploadTestPhoto(gardener);
  const requestProposal = () => gardener.post('/diagnose', { plantId, photoId });
  return { gardener, plantId, photoId, predictProblem, requestProposal };
}

test('a proposal has the problem, severity, treatment and follow-up date', async () => {
  const { requestProposal } = await prepareAnalysis();

  expect(await requestProposal()).toMatchObject({
    problem: 'Early blight',
    problemCode: 'early-blight',
    confidence: 0.82,
    severity: 4,
    treatment: expect.arrayContaining(['Cover the soil with a layer of mulch.']),
    followUpOn: '2027-06-17',
  });
});

test("a proposal is in the user's language", async () => {
  const { gardener, requestProposal } = await prepareAnalysis();
  await gardener.patch('/me', { language: 'de' });

  expect((await requestProposal()).problem).toBe('Dürrfleckenkrankheit');
});

test('the recognizer is limited to the problems of the species', async () => {
  const { predictProblem, requestProposal } = await prepareAnalysis({ problems: [] }, 'Rosa');

  await requestProposal();

  const [, query] = predictProblem.mock.lastCall;
  expect(query.problemCodes).toContain('black-spot');
  expect(query.problemCodes).not.toContain('late-blight');
});

test('the recognizer is asked about the general species of a kind', async () => {
  const { predictProblem, requestProposal } = await prepareAnalysis({}, 'Rosa (bush)');

  await requestProposal();

  expect(predictProblem.mock.lastCall[1].species).toBe('Rosa');
});

test.each(['healthy', 'notPlant'])('the outcome %s names no problem', async (outcome) => {
  const { requestProposal } = await prepareAnalysis({ outcome });

  expect(await requestProposal()).toMatchObject({ outcome, problemCode: null, treatment: [] });
});

test('the symptom questions reach every problem of the species', async () => {
  const { requestProposal } = await prepareAnalysis({ outcome: 'uncertain', problems: [] }, 'Rosa');

  const { symptomGroups, candidates } = await requestProposal();

  const symptoms = symptomGroups.flatMap((group) => group.symptoms);
  const reachedCodes = new Set(symptoms.flatMap((symptom) => symptom.problemCodes));
  expect(reachedCodes).toEqual(new Set(candidates.map((candidate) => candidate.problemCode)));
  expect([...reachedCodes]).toEqual(
    expect.arrayContaining(['black-spot', 'root-rot', 'scale-insects', 'whitefly', 'sun-scorch']),
  );
});

describe('the likeliest cause', () => {
  async function findBestCause(prediction, speciesName) {
    const { requestProposal } = await prepareAnalysis(prediction, speciesName);
    return (await requestProposal()).candidates[0];
  }

  test('is typical of the species when the photo tells nothing', async () => {
    const cause = await findBestCause({ outcome: 'uncertain', problems: [] }, 'Rosa');

    expect(cause.evidence).toContain('species');
  });

  test("follows an uncertain photo's likelihood ratios", async () => {
    const likelihoodRatios = { 'black-spot': 25, 'powdery-mildew': 0.1 };

    const cause = await findBestCause({ outcome: 'uncertain', likelihoodRatios }, 'Rosa');

    expect(cause.problemCode).toBe('black-spot');
    expect(cause.evidence).toContain('photo');
  });

  test('is a rare problem if the photo is certain of it', async () => {
    const cause = await findBestCause({ problems: [{ code: 'mosaic-virus', confidence: 0.9 }] });

    expect(cause.problemCode).toBe('mosaic-virus');
  });

  test('follows the watering history', async () => {
    const { gardener, photoId } = await prepareAnalysis({ outcome: 'uncertain', problems: [] });
    const { id: plantId } = await addPlant(gardener, {
      speciesName: 'Spathiphyllum',
      exposure: 'indoor',
      lastWateredOn: gardener.getDate(-40),
    });

    const { candidates } = await gardener.post('/diagnose', { plantId, photoId });

    expect(candidates[0].evidence).toContain('watering');
  });
});

test('a mottled Monstera gets curable causes before mosaic virus', async () => {
  const uncertain = { outcome: 'uncertain', problems: [] };
  const { gardener, plantId, requestProposal } = await prepareAnalysis(
    uncertain,
    'Monstera deliciosa',
  );
  await gardener.patch(`/plants/${plantId}`, { exposure: 'indoor' });

  const { symptomGroups } = await requestProposal();

  const symptoms = symptomGroups.flatMap((group) => group.symptoms);
  const { problemCodes } = symptoms.find(({ code }) => code === 'mottling');
  expect(problemCodes.slice(0, 3).sort()).toEqual(['overwatering', 'spider-mites', 'thrips']);
  expect(problemCodes.at(-1)).toBe('mosaic-virus');
});

test.each([
  ['low', 0.34, 2],
  ['low', 0.35, 3],
  ['moderate', 0.09, 2],
  ['moderate', 0.1, 3],
  ['high', 0, 3],
  ['high', 0.35, 5],
])('a %s threat on %d of the foliage is severity %d', (threat, affectedFraction, expected) => {
  expect(estimateSeverity(threat, affectedFraction)).toBe(expected);
});

test.each([
  ['a healthy plant', { outcome: 'healthy' }, 1],
  ['less of the same problem', { affectedFraction: 0.05 }, 2],
  ['nothing certain', { outcome: 'uncertain', affectedFraction: 0 }, 4],
])('a re-check photo of %s changes severity 4 accordingly', async (_, prediction, expected) => {
  const { gardener, plantId, photoId } = await prepareAnalysis(prediction);
  const { id } = await addDiagnosis(gardener, plantId, { problemCode: 'early-blight' });

  const { severity } = await gardener.post(`/diagnoses/${id}/assess`, { photoId });

  expect(severity).toBe(expected);
});

describe.each([
  ['a timeout', (_image, _query, signal) => sleep(60_000, null, { signal })],
  ['a rejection', () => Promise.reject(new Error('inference failed'))],
])('after %s of the recognizer', (_name, failPrediction) => {
  async function prepareFailedAnalysis() {
    const analysis = await prepareAnalysis();
    analysis.predictProblem.mockImplementationOnce(failPrediction);
    await expect(analysis.requestProposal()).rejects.toMatchObject({ code: 'analysisFailed' });
    return analysis;
  }

  test('nothing is saved', async () => {
    const { gardener, plantId } = await prepareFailedAnalysis();

    expect((await gardener.get('/diagnoses')).items).toEqual([]);
    expect(await gardener.get(`/plants/${plantId}`)).toMatchObject({
      status: 'healthy',
      photo: null,
    });
  });

  test('the next request works', async () => {
    const { requestProposal } = await prepareFailedAnalysis();

    expect((await requestProposal()).problemCode).toBe('early-blight');
  });
});
