import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  askAssistant,
  listChatMessages,
  MODEL_FAILURES,
  scriptModelAnswer,
  scriptModelReply,
} from '../../../../../../test/support/assistant-fixtures';
import { createModerator } from '../../../../../../test/support/community-fixtures';
import { addDiagnosis, uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { addPlant, listTasks } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { createAdapters } from '../../../adapters/adapters';

const PRUNING_QUESTION = 'When should I prune my roses?';

const server = await startSuiteServer();

async function createRoseGardener(speciesName = 'Rosa') {
  const gardener = await server.createGardener();
  return { gardener, rose: await addPlant(gardener, { speciesName }) };
}

describe('answers', () => {
  test("answers from the care sheet in the user's language", async () => {
    const { gardener, rose } = await createRoseGardener();
    await gardener.patch('/me', { language: 'de' });

    expect(await askAssistant(gardener, 'Wann schneide ich meine Rosen?')).toMatchObject({
      verdict: 'checked',
      text: expect.stringContaining('Rose: Schnittzeit ist Februar–März (Beetrose)'),
      advice: expect.stringContaining('kein Sprachmodell'),
      basedOn: { plants: [{ id: rose.id, commonName: 'Rose' }], region: 'Sachsen' },
    });
  });

  test('stores no part of a wrong answer', async () => {
    const { gardener } = await createRoseGardener();
    scriptModelAnswer(server, { advice: 'Prune them in July.' });

    await askAssistant(gardener, PRUNING_QUESTION);

    expect(await listChatMessages(gardener)).toMatchObject([
      {
        verdict: 'replaced',
        advice: '',
        text: expect.stringMatching(/^Rose: Pruning time is February–March /),
      },
      { role: 'user', text: PRUNING_QUESTION },
    ]);
  });

  test('carries the plant over to a follow-up question', async () => {
    const { gardener } = await createRoseGardener();
    await askAssistant(gardener, PRUNING_QUESTION);

    const { facts } = await askAssistant(gardener, 'And when do they bloom?');

    expect(facts).toEqual(['Rose: Flowering time is June–October.']);
  });

  test('asks which plant is meant, and answers for the chosen one', async () => {
    const gardener = await server.createGardener();
    await addPlant(gardener, { speciesName: 'Asparagus densiflorus' });
    await addPlant(gardener, { speciesName: 'Nephrolepis' });

    const { verdict, facts, choices } = await askAssistant(gardener, 'Is my fern safe for my cat?');
    const { question } = choices.find(({ label }) => label === 'Asparagus fern');
    const answer = await gardener.post('/assistant', question);

    expect({ verdict, facts }).toEqual({ verdict: 'clarify', facts: [] });
    expect(answer.facts).toEqual([expect.stringMatching(/^Asparagus fern: .*toxic to cats/i)]);
  });

  test('carries no plant over to a question on the whole garden', async () => {
    const { gardener } = await createRoseGardener();
    await askAssistant(gardener, PRUNING_QUESTION);

    const { facts } = await askAssistant(gardener, 'What needs doing today?');

    expect(facts).toEqual([expect.stringContaining('Watering: Rose')]);
  });

  test('gives urgent advice without calling the model', async () => {
    const gardener = await server.createGardener();
    const respond = vi.spyOn(server.chatStandIn, 'respond');

    expect(await askAssistant(gardener, 'My cat ate a lily')).toMatchObject({ isUrgent: true });
    expect(respond).not.toHaveBeenCalled();
  });

  test('sends no coordinates or e-mail address, even typed ones', async () => {
    const { gardener } = await createRoseGardener();
    const question = `I am ${gardener.email} at 51.33962, 12,37129. ${PRUNING_QUESTION}`;
    await askAssistant(gardener, question);
    const respond = vi.spyOn(server.chatStandIn, 'respond');

    await askAssistant(gardener, question);

    const request = JSON.stringify(respond.mock.calls);
    expect(request).toContain(PRUNING_QUESTION);
    expect(request).not.toMatch(/@|51\.3|12[.,]3/);
  });

  test('answers a retried request once', async () => {
    const gardener = await server.createGardener();
    const sendQuestion = () =>
      gardener.post('/assistant', { text: PRUNING_QUESTION }, { 'idempotency-key': 'key' });

    await Promise.all([sendQuestion(), sendQuestion()]);

    expect(await listChatMessages(gardener)).toHaveLength(2);
  });

  test('refuses a question over 2,000 characters', async () => {
    const gardener = await server.createGardener();

    await expect(askAssistant(gardener, 'a'.repeat(2001))).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test.each(Object.entries(MODEL_FAILURES))('saves nothing after %s', async (_name, respond) => {
    const gardener = await server.createGardener();
    vi.spyOn(server.context.settings, 'ANALYSIS_TIMEOUT_MS', 'get').mockReturnValue(1000);
    vi.spyOn(server.chatStandIn, 'respond').mockImplementation(respond);

    await expect(askAssistant(gardener, PRUNING_QUESTION)).rejects.toMatchObject({
      code: 'analysisFailed',
    });
    expect(await listChatMessages(gardener)).toEqual([]);
  });
});

describe('without CHAT_URL', () => {
  beforeEach(() => {
    const { chatModel } = createAdapters(
      { ...server.context.settings, CHAT_URL: undefined },
      server.recognizer,
    );
    vi.spyOn(server.context.adapters, 'chatModel', 'get').mockReturnValue(chatModel);
  });

  test("a pruning answer has the date of the agenda's task", async () => {
    const { gardener } = await createRoseGardener('Rosa (bush)');
    const { items } = await gardener.get('/tasks?from=2028-01-15&to=2028-02-28');
    const { dueOn } = items.find(({ type }) => type === 'prune');

    expect(await askAssistant(gardener, PRUNING_QUESTION)).toMatchObject({
      verdict: 'checked',
      advice: '',
      text: expect.stringContaining(`Next on your agenda: ${Number(dueOn.slice(8))} February.`),
    });
  });

  test("this month's jobs are those of the This month screen", async () => {
    const { gardener } = await createRoseGardener('Rosa (bush)');
    const { jobs } = await gardener.get('/agenda/month');

    const { text } = await askAssistant(gardener, 'What should I do this month?');

    expect(text.split('\n').slice(1)).toEqual(
      jobs.map(({ title }) => expect.stringContaining(title)),
    );
  });

  test('the last watering is the logged one', async () => {
    const gardener = await server.createGardener();
    await addPlant(gardener, { speciesName: 'Nephrolepis', exposure: 'indoor' });
    const watering = (await listTasks(gardener)).find(({ type }) => type === 'water');
    await gardener.post('/tasks/complete', { taskIds: [watering.id] });

    const { text } = await askAssistant(gardener, 'When did I last water the fern?');

    expect(text).toContain('Last watered: 10 June.');
  });
});

describe('thread', () => {
  test('pages from the newest message to the oldest', async () => {
    const gardener = await server.createGardener();
    await askAssistant(gardener, 'First');
    await askAssistant(gardener, 'Second');

    const firstPage = await gardener.get('/assistant/messages?limit=3');
    const secondPage = await gardener.get(`/assistant/messages?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([
      { role: 'assistant' },
      { text: 'Second' },
      { role: 'assistant' },
    ]);
    expect(secondPage).toMatchObject({ items: [{ text: 'First' }], nextCursor: null });
  });

  test("clears only the caller's messages", async () => {
    const [gardener, neighbor] = await Promise.all([
      server.createGardener(),
      server.createGardener(),
    ]);
    await askAssistant(gardener, 'Hello');
    await askAssistant(neighbor, 'Hello');

    await gardener.delete('/assistant/messages');

    expect(await listChatMessages(gardener)).toHaveLength(0);
    expect(await listChatMessages(neighbor)).toHaveLength(2);
  });

  test("suggests questions from today's garden", async () => {
    const { gardener, rose } = await createRoseGardener('Rosa (bush)');
    await addDiagnosis(gardener, rose.id);

    expect((await gardener.get('/assistant')).suggestions).toEqual([
      { text: 'Bush rose: How do I help it recover?', plantId: rose.id },
      { text: 'Bush rose: How often should I water it?', plantId: rose.id },
      { text: 'What should I do this month?' },
      { text: 'What does the weather mean for my garden?' },
    ]);
  });

  test('adds a suggested task to the agenda once', async () => {
    const { gardener, rose } = await createRoseGardener();
    const answer = await askAssistant(gardener, PRUNING_QUESTION);

    await gardener.post(`/assistant/messages/${answer.id}/task`);
    await gardener.post(`/assistant/messages/${answer.id}/task`);

    const customTasks = (await listTasks(gardener)).filter((task) => task.type === 'custom');
    expect(customTasks).toMatchObject([
      { title: 'Inspect the leaves', plantId: rose.id, dueOn: gardener.getDate(1) },
    ]);
  });

  test('lets a moderator hide a reported answer', async () => {
    const gardener = await server.createGardener();
    const moderator = await createModerator(server);
    const answer = await askAssistant(gardener, PRUNING_QUESTION);
    const report = { targetType: 'answer', targetId: answer.id, reason: 'dangerous' };

    await gardener.post('/reports', report);
    await moderator.post('/moderation/actions', { ...report, action: 'hide' });

    expect(await listChatMessages(gardener)).toMatchObject([{ role: 'user' }]);
  });

  test("refuses a report on another user's answer", async () => {
    const [gardener, stranger] = await Promise.all([
      server.createGardener(),
      server.createGardener(),
    ]);
    const answer = await askAssistant(gardener, PRUNING_QUESTION);

    const report = stranger.post('/reports', {
      targetType: 'answer',
      targetId: answer.id,
      reason: 'spam',
    });

    await expect(report).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('second opinion', () => {
  async function requestOpinion() {
    const gardener = await server.createGardener();
    const photo = await uploadTestPhoto(gardener);
    return gardener.post('/assistant/second-opinion', { photoId: photo.id });
  }

  test.each([
    ['Lilium bulbiferum', { careSheet: { toxicity: { cats: 'toxic' } } }],
    ['Welwitschia mirabilis', { speciesName: 'Welwitschia mirabilis', careSheet: null }],
    ['This plant is safe to eat', { speciesName: null, careSheet: null }],
    [null, { speciesName: null, careSheet: null }],
  ])('resolves the name %j', async (scientificName, expectedOpinion) => {
    scriptModelReply(server, { refusal: false, scientificName });

    expect(await requestOpinion()).toMatchObject(expectedOpinion);
  });

  test('sends the photo as a data URL', async () => {
    const respond = vi.spyOn(server.chatStandIn, 'respond');

    await requestOpinion();

    expect(JSON.stringify(respond.mock.calls)).toContain('data:image/jpeg;base64,/9j/');
  });

  test('is refused without CHAT_VISION', async () => {
    vi.spyOn(server.context.settings, 'CHAT_VISION', 'get').mockReturnValue(false);

    await expect(requestOpinion()).rejects.toMatchObject({ code: 'assistantNotConfigured' });
  });
});
