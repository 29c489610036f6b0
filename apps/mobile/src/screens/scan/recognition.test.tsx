// Scan, Ask gardeners, Diagnose and Film garden.
import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRole,
  selectOption,
  setSwitch,
} from '../../../../../test/native/actions';
import { network, openApp, server, setOffline } from '../../../../../test/native/app-suite';
import { createPhotoAsset, createVideoAsset, phone } from '../../../../../test/native/phone';
import {
  addIdentificationTopic,
  createMember,
  createMembers,
  suggestSpecies,
} from '../../../../../test/support/community-fixtures';
import { addPlant } from '../../../../../test/support/garden-fixtures';

const BASIL = 'Ocimum basilicum';
const ANALYSIS_FAILURE = { status: 502, data: { code: 'analysisFailed', message: '' } };

function setCandidates(candidates) {
  const prediction = { isPlant: candidates.length > 0, candidates, condition: 'unknown' };
  return server.setRecognizerResult('predictSpecies', prediction);
}

const setUncertainScan = () => setCandidates([{ species: BASIL, confidence: 0.39 }]);

async function takePhoto() {
  phone.pickerAssets = [createPhotoAsset()];
  await pressButton('Take a photo');
}

async function scanPhoto() {
  const gardener = await createMember(server);
  await openApp(gardener);
  await pressButton('Scan');
  await takePhoto();
  return gardener;
}

async function selectBasil() {
  await fillField('Plant name', 'basil');
  await pressButton(/Ocimum basilicum$/);
}

async function submitNewPlant(gardener) {
  await findText('New plant');
  await pressButton('Add to garden');
  await findText(/is now in your garden/);
  return (await gardener.get('/plants')).items;
}

describe('Scan', () => {
  test('"Not this" leads to the search and keeps the photo', async () => {
    const gardener = await scanPhoto();

    await pressButton('Not this');
    await selectBasil();

    expect(await submitNewPlant(gardener)).toMatchObject([
      { speciesName: BASIL, photo: { id: expect.any(String) } },
    ]);
  });

  test('labels a candidate below 0.4 as uncertain and does not select it', async () => {
    await setUncertainScan();

    await scanPhoto();

    expect(await screen.findByRole('radio', { name: /Uncertain/ })).not.toBeChecked();
  });

  test('identifies an added photo together with the first', async () => {
    await setUncertainScan();
    await scanPhoto();

    await pressButton('Flower or leaf');
    await takePhoto();
    await findText(/add a photo of the whole plant/);

    const [first, second] = network.listRequests('POST /identify');
    expect(second.body.extraPhotoIds).toEqual([first.body.photoId]);
  });

  test('adds a species that has no care sheet', async () => {
    await setCandidates([{ species: 'Welwitschia mirabilis', confidence: 0.9 }]);
    const gardener = await scanPhoto();

    await pressButton('Add to garden');

    expect(await submitNewPlant(gardener)).toMatchObject([
      { speciesName: 'Welwitschia mirabilis' },
    ]);
  });

  test('says that a photo shows no plant', async () => {
    await setCandidates([]);

    await scanPhoto();

    expect(await findText("That doesn't look like a plant")).toBeOnTheScreen();
  });

  test('reports a failed analysis', async () => {
    network.stub('POST /identify', () => ANALYSIS_FAILURE);

    await scanPhoto();

    expect(await findText("Couldn't analyse, try again")).toBeOnTheScreen();
  });

  test('retries a failed upload with the same idempotency key', async () => {
    const removeStub = network.stub('POST /media', () => void removeStub());
    await scanPhoto();

    await pressButton('Try again');
    await findText('86% match');

    const keys = network
      .listRequests('POST /media')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('needs a connection, and recovers when it returns', async () => {
    await openApp(await server.createGardener());
    await pressButton('Scan');
    await setOffline(true);
    await findText('Needs a connection');

    await setOffline(false);

    expect(await findText('Take a photo')).toBeOnTheScreen();
  });
});

describe('Ask gardeners', () => {
  async function openQuestionForm() {
    await setUncertainScan();
    const asker = await scanPhoto();
    await pressButton('Ask gardeners');
    return asker;
  }

  test("an accepted suggestion joins the garden with the scan's photo", async () => {
    const asker = await openQuestionForm();
    await pressButton('Publish');
    await findText('No suggestions yet.');
    const [topic] = (await asker.get('/forum?scope=own')).items;

    await suggestSpecies(await createMember(server), topic.id, 'Hosta');
    await pressButton('Accept and add');

    expect(await submitNewPlant(asker)).toMatchObject([
      { speciesName: 'Hosta', photo: { id: topic.photo.id } },
    ]);
  });

  test('consent to training is off until the gardener turns it on', async () => {
    const asker = await openQuestionForm();
    expect(await screen.findByRole('switch', { name: 'Help Plotling learn' })).not.toBeChecked();

    await setSwitch('Help Plotling learn', true);

    await waitFor(async () => expect((await asker.get('/me')).allowsPhotoTraining).toBe(true));
  });

  test("agreeing adds a vote to another gardener's suggestion", async () => {
    const [asker, suggester, viewer] = await createMembers(server, 3);
    const photoIds = await server.addPlantPhotos(asker, (await addPlant(asker)).id, [null]);
    const topic = await addIdentificationTopic(asker, photoIds);
    await asker.patch(`/forum/${topic.id}`, { title: 'Blue leaves' });
    await suggestSpecies(suggester, topic.id);
    await openApp(viewer);
    await openTab('Community');
    await pressRole(/^(radio|tab)$/, 'Forum');
    await pressButton(/Blue leaves/);

    await pressButton('I agree');

    expect(await findText('Votes: 2')).toBeOnTheScreen();
  });
});

describe('Diagnose', () => {
  const setUncertainProblem = () =>
    server.setRecognizerResult('predictProblem', {
      outcome: 'uncertain',
      problems: [],
      likelihoodRatios: { 'black-spot': 25 },
      affectedFraction: 0,
    });

  async function diagnoseRose() {
    const gardener = await server.createGardener();
    await addPlant(gardener, { speciesName: 'Rosa' });
    await openApp(gardener);
    await pressButton('Diagnose');
    await findText('Which plant looks unwell?');
    await pressButton(/^Rose/);
    await takePhoto();
    return gardener;
  }

  async function saveDiagnosis(gardener) {
    await pressButton('Save diagnosis');
    await findText('Check recovery');
    return (await gardener.get('/diagnoses')).items;
  }

  test('an uncertain photo offers the likeliest causes', async () => {
    await setUncertainProblem();
    const gardener = await diagnoseRose();

    await pressButton(/black spot/i);

    expect(await saveDiagnosis(gardener)).toMatchObject([{ problemCode: 'black-spot' }]);
  });

  test('the symptom questions lead to a diagnosis', async () => {
    const gardener = await diagnoseRose();

    await pressButton("It's something else");
    await pressButton(/^Spots or patches on leaves/);
    await pressButton(/^Small dark spots/);
    await pressButton(/black spot$/i);
    await selectOption('3, Moderate');

    expect(await saveDiagnosis(gardener)).toMatchObject([
      { problemCode: 'black-spot', severity: 3 },
    ]);
  });

  test('"Nothing, it looks fine" returns to Home', async () => {
    await setUncertainProblem();
    await diagnoseRose();

    await pressButton('Nothing, it looks fine');

    expect(await findText('Film garden')).toBeOnTheScreen();
  });

  test('a corrected species is diagnosed with the same photo', async () => {
    await diagnoseRose();

    await pressButton(/^Change species/);
    await selectBasil();

    await waitFor(() => expect(network.listRequests('POST /diagnose')).toHaveLength(2));
    await findText(`Basil · ${BASIL}`);
    expect(network.listRequests('POST /media')).toHaveLength(1);
  });

  test("asks before going back discards a photo's result", async () => {
    await diagnoseRose();
    await findText('Save diagnosis');

    await pressButton('Back');

    expect(await findText('Discard changes?')).toBeOnTheScreen();
  });

  test('an uncertain scan is diagnosed without a second photo', async () => {
    await setUncertainScan();
    await scanPhoto();

    await pressButton("Find out what's wrong");
    await pressButton('Add as a new plant');
    await selectBasil();
    await pressButton('Add to garden');

    expect(await findText('Save diagnosis')).toBeOnTheScreen();
  });
});

describe('Film garden', () => {
  async function filmGarden(durationSeconds) {
    const gardener = await server.createGardener();
    phone.pickerAssets = [createVideoAsset(durationSeconds)];
    await openApp(gardener);
    await pressButton('Film garden');
    await pressButton('Record a video');
    return gardener;
  }

  async function submitChecklist(gardener) {
    await pressButton('Add 1 plant');
    await findText('1 plant is now in your garden.');
    return (await gardener.get('/plants')).items;
  }

  function setUncertainDetection() {
    const region = { left: 0, top: 0, width: 1, height: 1 };
    return server.setRecognizerResult('detectSpecies', [
      { species: 'Rosa', confidence: 0.6, region },
    ]);
  }

  test('an uncertain row starts unticked', async () => {
    await setUncertainDetection();

    await filmGarden(2);

    expect(await screen.findByRole('checkbox', { name: /Rose/ })).not.toBeChecked();
  });

  test('a corrected row is added as its new species', async () => {
    await setUncertainDetection();
    const gardener = await filmGarden(2);

    await pressButton('Change species');
    await selectBasil();

    expect(await submitChecklist(gardener)).toMatchObject([{ speciesName: BASIL }]);
  });

  test('a frame without a detection can be named by a guess', async () => {
    await server.setRecognizerResult('detectSpecies', []);
    await setUncertainScan();
    const gardener = await filmGarden(2);

    await pressButton(/^Name this plant/);
    await pressButton(/^Basil/);

    expect(await submitChecklist(gardener)).toMatchObject([{ speciesName: BASIL }]);
  });

  test('a retry sends only the failed frame', async () => {
    const removeStub = network.stub('POST /identify/frame', () => {
      removeStub();
      return ANALYSIS_FAILURE;
    });
    await filmGarden(6);

    await pressButton('Try again');
    await findText('Add 1 plant');

    expect(network.listRequests('POST /identify/frame')).toHaveLength(4);
  });

  test('cancelling keeps the plants that have arrived', async () => {
    network.stub('POST /identify/frame', (_request, forward) =>
      network.listRequests('POST /identify/frame').length === 1 ? forward() : new Promise(() => {}),
    );
    await filmGarden(6);
    await findText('Frames checked: 1 of 3');

    await pressButton('Cancel');

    expect(await findText('Add 1 plant')).toBeOnTheScreen();
  });

  test.each([
    [62, /longer than a minute/],
    [0, /That video couldn't be opened/],
  ])('a video of %d s is refused with its reason', async (durationSeconds, expectedMessage) => {
    await filmGarden(durationSeconds);

    expect(await findText(expectedMessage)).toBeOnTheScreen();
  });
});
