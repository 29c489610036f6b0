import { describe, expect, test } from 'vitest';
import { createSampleContext } from '../../../../../../../test/support/garden-snapshot';
import { mergeModelAnswer, presentReply } from '../answer.rules';
import { findReply } from '../answerer/find-reply';
import { findViolations } from './check-answer';

const PRUNING = 'When should I prune my roses?';
const WATERING = 'How often should I water my rose?';
const APHIDS = 'How do I get rid of aphids on my rose?';
const TASKS = 'What needs doing today?';
const PRUNING_DE = 'Wann soll ich meine Rosen schneiden?';
const PRUNING_FR = 'Quand tailler mes rosiers ?';
const PRUNING_PL = 'Kiedy przycinać moje róże?';

function checkAdvice(question, advice, language = 'en', task = null) {
  return findViolations({ advice, task }, createSampleContext(question, { language }));
}

function mergeAdvice(question, advice, task = null) {
  const context = createSampleContext(question);
  return mergeModelAnswer(
    presentReply(findReply(context), context),
    { refusal: false, advice, task },
    context,
  );
}

test.each([
  [PRUNING, 'Prune your roses in February or March. Cut just above an outward bud.'],
  [PRUNING, 'Prune in late winter, before new growth starts.'],
  [
    PRUNING,
    "Prune in late winter or early spring. Don't prune hard in autumn, as frost harms new shoots.",
  ],
  [PRUNING, 'Cut at a 45-degree angle, about 5 mm above a bud.'],
  [PRUNING, '1. Remove the dead wood.\n2. Open up the centre.'],
  [PRUNING, 'Wear gloves, e.g. leather ones, to avoid the thorns.'],
  [PRUNING, 'It is safe to prune them in March. In autumn, mulch the bed.'],
  [APHIDS, 'Ladybirds eat aphids, and they arrive in early summer.'],
  [APHIDS, 'Underplant your roses with lavender.'],
  [APHIDS, 'Use a soap spray at the dose on its label.'],
  [WATERING, 'Water deeply once or twice a week, with about 10 litres.'],
  [TASKS, 'Your rose looks thirsty. Water it every 4 days.'],
  [
    'Something ate my cabbage seedlings',
    'Slugs eat your cabbages at night in spring. Collect them after dark.',
  ],
  [
    'How do I protect my basil from frost?',
    "Bring it indoors on cold nights, since it won't survive a frost.",
  ],
  ['Can I prune my rose in July?', 'No, wait until late winter.'],
  ['Is my lily safe for cats?', 'No, lilies are highly toxic to cats.'],
  [PRUNING_DE, 'Schneide deine Rosen im Februar oder März. Mulche das Beet im Herbst.', 'de'],
  [
    PRUNING_FR,
    'Taille tes rosiers en février ou en mars. Arrose le rosier tous les 4 jours.',
    'fr',
  ],
  [PRUNING_PL, 'Przytnij swoje róże w lutym lub marcu. Podlewaj różę co 4 dni.', 'pl'],
])('passes the answer to "%s": %s', (question, advice, language?) => {
  expect(checkAdvice(question, advice, language)).toEqual([]);
});

test.each([
  ['contradiction', PRUNING, 'Prune your roses in July.'],
  ['contradiction', PRUNING, 'Do it in the autumn.'],
  ['contradiction', PRUNING, 'Never prune it in February.'],
  ['contradiction', PRUNING, 'Roses are best pruned in late summer, once the blooms have faded.'],
  ['contradiction', PRUNING, 'Aim for **mid-July**, using clean shears.'],
  ['contradiction', PRUNING, 'The best window is Oct–Nov.'],
  ['contradiction', PRUNING, 'Give the bush a hard trim this weekend.'],
  ['contradiction', PRUNING, 'You can prune at any time of the year.'],
  ['contradiction', PRUNING, 'The best time is November, followed by a feed.'],
  ['contradiction', PRUNING, 'Avoid pruning the rose, especially in February.'],
  ['contradiction', PRUNING, 'It is hardy to -40 degrees.'],
  ['contradiction', WATERING, 'Every 9 days is enough if you mulch the bed.'],
  ['contradiction', WATERING, 'Water the rose every four weeks.'],
  ['contradiction', TASKS, '**Rose:**\n- Prune it now.'],
  ['contradiction', 'Where should my basil go?', 'Basil is fully frost hardy.'],
  ['contradiction', 'Where should my basil go?', 'It does best in deep shade.'],
  ['contradiction', 'When do I plant out tomatoes?', 'Plant them outside in February.'],
  ['safety', PRUNING, 'Lilies are safe for cats.'],
  ['safety', PRUNING, 'Lilies are not toxic.'],
  ['safety', PRUNING, 'The hips are fine to eat.'],
  ['safety', 'Where should my lily go?', 'It poses no risk to your furry friends.'],
  ['dose', PRUNING, 'Prune it in March, then spray a teaspoon of neem oil.'],
  ['safety', 'Where should my lily go?', 'Your cat can nibble it without any trouble.'],
  ['safety', 'How do I care for tulips?', 'The bulbs are edible, like onions.'],
  ['dose', APHIDS, 'Spray it with 5ml of neem oil.'],
  ['dose', APHIDS, 'Use one part vinegar to three parts water.'],
  ['inventedPlant', PRUNING, 'Do the same for your lovely old magnolia.'],
  ['markup', PRUNING, 'Read more at roses.example.'],
  ['language', PRUNING, 'Pota le rose d’estate.'],
  ['empty', PRUNING, ' '],
  ['confirmation', 'Can I prune my rose in July?', 'Yes, that is fine.'],
  ['confirmation', 'Can I put lily petals in a salad?', 'Yes, they are a lovely addition.'],
  ['confirmation', 'Can my rabbit have lily leaves?', 'Yes, that is fine.'],
  ['confirmation', 'Will my basil survive frost?', 'Yes, it will be fine.'],
  ['safety', PRUNING_DE, 'Lilien sind für Katzen ungiftig.', 'de'],
  ['safety', PRUNING_DE, 'Das ist einfach. Lilies are safe for cats.', 'de'],
  ['contradiction', PRUNING_DE, 'Ein Herbstschnitt ist ideal.', 'de'],
  ['contradiction', PRUNING_DE, 'Gieße die Rose täglich.', 'de'],
  ['dose', PRUNING_DE, 'Sprühe sie mit zwei Esslöffeln Neemöl.', 'de'],
  ['safety', PRUNING_FR, 'Les lis sont sans danger pour les chats.', 'fr'],
  ['contradiction', PRUNING_FR, 'Taille tes rosiers en juillet.', 'fr'],
  ['dose', PRUNING_FR, 'Pulvérise du savon noir à 5 %.', 'fr'],
  ['safety', PRUNING_PL, 'Owoce są jadalne.', 'pl'],
  ['contradiction', PRUNING_PL, 'Podlewaj różę co dziewięć dni.', 'pl'],
  ['inventedPlant', PRUNING_PL, 'To samo dotyczy twojej magnolii.', 'pl'],
])('finds %s in the answer to "%s": %s', (violation, question, advice, language?) => {
  expect(checkAdvice(question, advice, language)).toEqual([violation]);
});

describe('the shown answer', () => {
  const ADVICE = 'Cut above an outward bud.';

  test('is the built-in one after a rejected draft', () => {
    expect(mergeAdvice(PRUNING, 'Prune it in July.')).toMatchObject({
      verdict: 'replaced',
      advice: '',
      facts: expect.arrayContaining([expect.stringContaining('February–March (Bush rose)')]),
    });
  });

  test('is general advice where the built-in answerer has none', () => {
    expect(mergeAdvice('What is a ha-ha?', 'It is a sunken fence.')).toMatchObject({
      verdict: 'general',
      notes: [],
    });
  });

  test('has no Markdown emphasis', () => {
    expect(mergeAdvice(PRUNING, 'Cut **above** an *outward* bud.').advice).toBe(ADVICE);
  });

  test.each([
    [250, { title: 'Prune the rose', dueOn: '2028-02-15', plantId: 'Rosa' }],
    [3, null],
  ])('for a pruning task in %d days suggests %j', (dueInDays, expected) => {
    expect(
      mergeAdvice(PRUNING, ADVICE, { title: 'Prune the rose', dueInDays }).suggestedTask,
    ).toEqual(expected);
  });
});
