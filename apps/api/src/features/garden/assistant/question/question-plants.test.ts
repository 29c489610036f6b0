import { careSheets, commonNames } from '@plotling/data';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createGardenPlant,
  createSampleGarden,
  createSampleRecords,
} from '../../../../../../../test/support/garden-snapshot';
import { findReply } from '../answerer/find-reply';
import { parseQuestion } from './parse-question';

const ASPARAGUS_FERN = 'Asparagus densiflorus';
const SAGO_PALM = 'Cycas revoluta';

function createGarden(speciesNames, language = 'en') {
  return createSampleGarden({
    language,
    plants: speciesNames.map((speciesName) => createGardenPlant(speciesName)),
  });
}

/** An answer states the toxicity of the question's subjects only. */
function parseAfterRose(text, garden) {
  return parseQuestion(text, garden, { previous: [{ speciesName: 'Rosa' }] });
}

/** The plants that the reply to `text` is about or offers, after an answer about roses. */
function answerAfterRose(text, garden) {
  const question = parseAfterRose(text, garden);
  const { subjects = [], choices } = findReply({
    question,
    garden,
    records: createSampleRecords(garden),
  });
  return {
    references: subjects.map(({ speciesName }) => speciesName),
    choices: choices?.map((choice) => choice.question.speciesName),
  };
}

const resolveAfterRose = (text, speciesNames, language) =>
  answerAfterRose(text, createGarden(speciesNames, language));

test('"my fern" is the one fern in the garden', () => {
  expect(resolveAfterRose('Is my fern safe for my cat?', [ASPARAGUS_FERN])).toEqual({
    references: [ASPARAGUS_FERN],
  });
});

test('asks which of two owned ferns is meant', () => {
  const { choices } = resolveAfterRose('Is my fern safe for my cat?', [
    ASPARAGUS_FERN,
    'Nephrolepis',
  ]);

  expect(choices.slice(0, 2).sort()).toEqual([ASPARAGUS_FERN, 'Nephrolepis']);
});

test('asks which fern is meant when the garden has none', () => {
  expect(resolveAfterRose('Are ferns safe for cats?', []).choices).toContain(ASPARAGUS_FERN);
});

test('an owned plant that only shares the word does not answer for lilies', () => {
  const { choices } = resolveAfterRose('Are lilies safe for cats?', ['Alstroemeria']);

  expect(choices).toEqual(['Alstroemeria', 'Lilium']);
});

test.each([
  ['en', 'Is my palm safe for my cat?', SAGO_PALM],
  ['en', 'Are my lillies safe for my cat?', 'Lilium'],
  ['de', 'Ist meine Palme giftig für Katzen?', SAGO_PALM],
  ['fi', 'Onko palmuni myrkyllinen kissalle?', SAGO_PALM],
])('in %s, "%s" answers with or first offers %s', (language, question, speciesName) => {
  const { references, choices } = resolveAfterRose(
    question,
    ['Rosa', SAGO_PALM, 'Lilium'],
    language,
  );

  expect((choices ?? references)[0]).toBe(speciesName);
  expect(references).not.toContain('Rosa');
});

test.each(['Is my zorblax safe for my cat?', 'When do I prune my zorblax?'])(
  'the unknown name in "%s" inherits no plant',
  (question) => {
    expect(resolveAfterRose(question, ['Rosa']).references).toEqual([]);
  },
);

test.each(['How often should I water it?', 'Is it safe for cats?'])(
  '"%s" follows up on the previous plant',
  (question) => {
    expect(resolveAfterRose(question, ['Rosa'])).toEqual({ references: ['Rosa'] });
  },
);

const editArbitrary = fc.record({
  position: fc.nat(),
  letter: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
});

/** `word`, its plural, and one misspelling of each kind. */
function listVariants(word, pluralSuffix, { position, letter }) {
  const index = position % word.length;
  const [before, after] = [word.slice(0, index), word.slice(index + 1)];
  return [
    word,
    word.replace(/y$/, 'ie') + pluralSuffix,
    before + after,
    before + letter + after,
    before + letter + word[index] + after,
    before + after.slice(0, 1) + word[index] + after.slice(1),
  ];
}

test.each([
  ['en', 's', (name) => `My ${name}: toxic?`],
  ['de', 'n', (name) => `Meine ${name}: giftig?`],
])(
  "in %s, no variant of an owned toxic plant's name gets another plant's all-clear",
  (language, pluralSuffix, formatQuestion) => {
    const isSafe = ({ careSheet }) => careSheet.toxicity.cats === 'safe';
    const cases = careSheets
      .filter((sheet) => sheet.toxicity.cats === 'toxic')
      .flatMap(({ speciesName }) => {
        const names = [speciesName, ...(commonNames[language][speciesName] ?? [])];
        const texts = new Set([...names, ...names.join(' ').match(/\p{L}{3,}/gu)]);
        const garden = createGarden(['Rosa', speciesName], language);
        return [...texts].map((text) => ({ speciesName, garden, text }));
      });
    const edits = fc.sample(editArbitrary, { numRuns: cases.length, seed: 1 });

    const failures = cases.flatMap(({ speciesName, garden, text }, index) =>
      [...new Set(listVariants(text, pluralSuffix, edits[index]))]
        .filter((name) => parseAfterRose(formatQuestion(name), garden).subjects.some(isSafe))
        .map((name) => `${speciesName}: ${name}`),
    );

    expect(failures).toEqual([]);
  },
);
