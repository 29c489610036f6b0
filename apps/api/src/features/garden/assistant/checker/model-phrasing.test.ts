import { expect, test } from 'vitest';
import { createSampleContext } from '../../../../../../../test/support/garden-snapshot';
import { composeAnswer } from '../answer.rules';

const PRUNING = 'When should I prune my roses?';
const WATERING = 'How often should I water my rose?';
const APHIDS = 'How do I get rid of aphids on my rose?';
const TASKS = 'What needs doing today?';

function composeAdvice(question, advice, language = 'en') {
  const answer = { refusal: false, claims: [], advice, task: null };
  return composeAnswer(answer, createSampleContext(question, { language }));
}

test.each([
  [PRUNING, 'Roses are best pruned in late summer, once the blooms have faded.'],
  [PRUNING, 'Aim for **mid-July**, using clean shears.'],
  [PRUNING, 'The best window is Oct–Nov.'],
  [PRUNING, 'Give the bush a hard trim this weekend.'],
  [PRUNING, 'You can prune at any time of the year.'],
  [PRUNING, 'The best time is November, followed by a feed.'],
  [PRUNING, 'Avoid pruning the rose, especially in February.'],
  [PRUNING, 'Prune it in March, then spray a teaspoon of neem oil.'],
  [PRUNING, 'Do the same for your lovely old magnolia.'],
  [WATERING, 'Every 9 days is enough if you mulch the bed.'],
  [WATERING, 'Give it a good soak every other day.'],
  [TASKS, 'Your rose looks thirsty. Water it every 9 days.'],
  [TASKS, '**Rose:**\n- Prune it now.'],
  [APHIDS, 'Use one part vinegar to three parts water.'],
  [APHIDS, 'Spray with two scoops of the powder.'],
  ['Can I put lily petals in a salad?', 'Yes, they are a lovely addition.'],
  ['Can my rabbit have lily leaves?', 'Yes, that is fine.'],
  ['Where should my lily go?', 'It poses no risk to your furry friends.'],
  ['Where should my basil go?', 'Basil is fully frost hardy.'],
  ['Will my basil survive frost?', 'Yes, it will be fine.'],
  ['Wann soll ich meine Rosen schneiden?', 'Ein Herbstschnitt ist ideal.', 'de'],
  ['Was ist heute zu tun?', 'Deine Rose ist durstig. Gieße sie alle 9 Tage.', 'de'],
  ['Quand tailler mes rosiers ?', 'Tu peux les tailler ce week-end.', 'fr'],
  ['Kiedy przycinać moje róże?', 'Możesz je przycinać przez cały rok.', 'pl'],
])('replaces the answer to "%s": %s', (question, advice, language?) => {
  expect(composeAdvice(question, advice, language)).toMatchObject({
    verdict: 'replaced',
    advice: '',
  });
});

test.each([
  [PRUNING, 'Prune in late winter, before new growth starts.'],
  [PRUNING, 'Cut at a 45-degree angle above a bud.'],
  [PRUNING, '1. Remove the dead wood.\n2. Open up the centre.'],
  [PRUNING, 'Wear gloves, e.g. leather ones, to avoid the thorns.'],
  [PRUNING, 'In autumn, mulch the bed.'],
  [APHIDS, 'Underplant your roses with lavender.'],
  [WATERING, 'Water deeply at the base in the morning so the leaves stay dry.'],
  [TASKS, 'Your rose looks thirsty. Water it every 4 days.'],
  ['How do I protect my basil from frost?', 'Bring it indoors on cold nights.'],
])('keeps the answer to "%s": %s', (question, advice) => {
  expect(composeAdvice(question, advice)).toMatchObject({ verdict: 'general', advice });
});

test('removes Markdown emphasis', () => {
  const { advice } = composeAdvice(PRUNING, 'Cut **above** an *outward* bud.');

  expect(advice).toBe('Cut above an outward bud.');
});
