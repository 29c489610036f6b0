import { expect, test, vi } from 'vitest';
import {
  askAssistant,
  listChatMessages,
  MODEL_FAILURES,
  scriptModelReply,
} from '../support/assistant-fixtures';
import { addPlant, listTasks } from '../support/garden-fixtures';
import { createSolidJpeg } from '../support/test-images';
import { LEIPZIG, MELBOURNE } from '../support/test-server';
import {
  choosePhoto,
  fillField,
  findText,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { startAppSuite } from './support/app-suite';

const INPUT_LABEL = 'Ask about your garden';
const PRUNING_QUESTION = 'When should I prune my roses?';

const { server, openApp } = await startAppSuite();

async function openRoseGarden(location = LEIPZIG) {
  const gardener = await server.createGardener(location);
  await addPlant(gardener, { speciesName: 'Rosa' });
  return { gardener, page: await openApp(gardener) };
}

test.each([
  ['Saxony', LEIPZIG, 'February–March'],
  ['Victoria', MELBOURNE, 'August–September'],
])('gives the pruning months of %s', async (region, location, months) => {
  const { page } = await openRoseGarden(location);

  await pressButton(page, 'Ask');
  await fillField(page, INPUT_LABEL, PRUNING_QUESTION);
  await pressButton(page, 'Send');

  await expect(findText(page, new RegExp(`^Rose: Pruning time is ${months} `))).toBeVisible();
  const basedOnLine = page.getByRole('group', { name: 'Based on' });
  await expect(basedOnLine.getByText(region)).toBeVisible();
  await basedOnLine.getByRole('link', { name: 'Rose' }).click();
  await expect(findText(page, 'Ask about this plant')).toBeVisible();
});

test('each model failure shows the error, saves nothing and keeps the question', async () => {
  const { gardener, page } = await openRoseGarden();
  vi.spyOn(server.context.settings, 'ANALYSIS_TIMEOUT_MS', 'get').mockReturnValue(1000);
  await pressButton(page, 'Ask');
  await fillField(page, INPUT_LABEL, PRUNING_QUESTION);

  for (const [name, respond] of Object.entries(MODEL_FAILURES)) {
    vi.spyOn(server.chatStandIn, 'respond').mockImplementation(respond);

    await Promise.all([
      page.waitForResponse((response) => response.status() === 502),
      pressButton(page, 'Send'),
    ]);

    await expect(findText(page, "Couldn't analyse, try again"), name).toBeVisible();
    expect(await page.getByRole('textbox').inputValue(), name).toBe(PRUNING_QUESTION);
    expect(await listChatMessages(gardener), name).toEqual([]);
  }
});

test("adds the task from an answer to a plant's suggested question", async () => {
  const { gardener, page } = await openRoseGarden();
  await openTab(page, 'Plants');
  await pressButton(page, 'Rose, Thirsty');

  await pressButton(page, 'Ask about this plant');
  await pressButton(page, 'Rose: How often should I water it?');
  await pressButton(page, 'Add to agenda');

  await expect(findText(page, 'On your agenda')).toBeVisible();
  expect(await listTasks(gardener)).toContainEqual(
    expect.objectContaining({ title: 'Inspect the leaves' }),
  );
});

async function openThread(questionCount) {
  const gardener = await server.createGardener();
  for (let number = 1; number <= questionCount; number += 1)
    await askAssistant(gardener, `Slugs in bed ${number}`);
  const page = await openApp(gardener);
  await pressButton(page, 'Ask');
  return page;
}

/** The thread is virtualized, and keeps its scroll position when earlier messages are added. */
async function scrollUpUntilRendered(locator) {
  const { mouse } = locator.page();
  await mouse.move(195, 400);
  await vi.waitUntil(() => mouse.wheel(0, -600).then(() => locator.isVisible()), 20_000);
}

test('reports an answer', async () => {
  const page = await openThread(1);

  await pressButton(page, 'Options');
  await pressButton(page, 'Report');
  await selectOption(page, 'Dangerous advice');
  await pressButton(page, 'Send report');

  await expect(findText(page, /A moderator will take a look/)).toBeVisible();
});

test('clears a thread of several pages', async () => {
  const page = await openThread(11);
  const loadEarlierButton = page.getByRole('button', { name: 'Show earlier messages' });
  await scrollUpUntilRendered(loadEarlierButton);
  // Unlike a click, a key press cannot miss while the list is still scrolling.
  await loadEarlierButton.press('Enter');
  await scrollUpUntilRendered(findText(page, 'Slugs in bed 1'));

  await pressButton(page, 'Clear chat');
  await pressButton(page.getByRole('dialog'), 'Clear chat');

  await expect(findText(page, 'Ask me about your garden')).toBeVisible();
});

test('an uncertain scan offers a labelled second opinion', async () => {
  const candidates = [{ species: 'Aloe vera', confidence: 0.2 }];
  vi.spyOn(server.recognizer, 'predictSpecies').mockResolvedValue({
    isPlant: true,
    candidates,
    condition: 'unknown',
  });
  scriptModelReply(server, { refusal: false, scientificName: 'Welwitschia mirabilis' });
  const page = await openApp(await server.createGardener());
  await pressButton(page, 'Scan');
  await choosePhoto(page, await createSolidJpeg({ width: 600, height: 800 }));

  await pressButton(page, 'Ask the assistant');
  await expect(findText(page, /the assistant's guess/)).toBeVisible();
  await pressButton(page, 'Use this name');

  await findText(page, 'New plant').waitFor();
  await expect(findText(page, 'Welwitschia mirabilis')).toBeVisible();
});
