import { describe, expect, test } from 'vitest';
import { checkFontCoverage } from './font-coverage';
import { checkGuideFields, checkNumbers, flattenGuides } from './guide-rules';
import { checkMonthNames, checkTerms } from './lexicon-rules';
import {
  checkKeys,
  checkPlaceholders,
  checkTranslated,
  checkTreatmentSteps,
  checkValues,
} from './text-rules';
import { checkUnusedKeys } from './unused-keys';

const ENGLISH_PLURAL = { days_one: '{{count}} day', days_other: '{{count}} days' };

describe('checkKeys', () => {
  test('reports a missing key', () => {
    expect(checkKeys({}, { save: 'Save' }, 'de')).toEqual(['save: missing key']);
  });

  test('reports an extra key', () => {
    expect(checkKeys({ save: 'Speichern' }, {}, 'de')).toEqual(['save: extra key']);
  });

  test("reports the language's missing plural forms", () => {
    expect(checkKeys(ENGLISH_PLURAL, ENGLISH_PLURAL, 'pl')).toEqual([
      'days_few: missing key',
      'days_many: missing key',
    ]);
  });
});

describe('checkPlaceholders', () => {
  test.each(['Platz', 'Platz {{rang, number}}', 'Platz {{rank}}', 'Platz {rank, number}'])(
    'rejects "%s"',
    (rank) => {
      expect(checkPlaceholders({ rank }, { rank: 'Rank {{rank, number}}' }, 'de')).toHaveLength(1);
    },
  );

  test('accepts another order', () => {
    expect(checkPlaceholders({ key: '{{b}} {{a}}' }, { key: '{{a}} {{b}}' }, 'de')).toEqual([]);
  });

  test('lets a form for a single number omit the count', () => {
    expect(checkPlaceholders({ days_one: 'ein Tag' }, ENGLISH_PLURAL, 'de')).toEqual([]);
  });

  test('requires the count in a form for several numbers', () => {
    expect(checkPlaceholders({ days_one: 'jedan dan' }, ENGLISH_PLURAL, 'hr')).toEqual([
      'days_one: has placeholders [], expected [{{count}}]',
    ]);
  });
});

describe('checkTranslated', () => {
  const english = { a: 'Save', b: 'Close', c: 'Back', d: 'Forum', e: 'Water it every day.' };
  const german = { a: 'Speichern', b: 'Schließen', c: 'Zurück', d: 'Treff', e: 'Gieß täglich.' };

  test('reports a locale that is largely English', () => {
    expect(checkTranslated({ ...english, a: german.a }, english)).toEqual([
      '4 of 5 texts are English',
    ]);
  });

  test('reports a single English sentence', () => {
    expect(checkTranslated({ ...german, e: english.e }, english)).toEqual(['e: text is English']);
  });

  test('accepts a word that both languages share', () => {
    expect(checkTranslated({ ...german, d: english.d }, english)).toEqual([]);
  });
});

describe('checkUnusedKeys', () => {
  test.each([
    ['a literal', "useTranslation('plants'); t('moods.sick')"],
    ['a literal with its namespace', "const labelKey = 'plants:moods.sick'"],
    ['a template', "useTranslation(['home', 'plants']); t(`moods.${mood ?? 'sick'}`)"],
  ])('accepts a key in %s', (_description, source) => {
    expect(checkUnusedKeys(['plants.moods.sick_other'], [source])).toEqual([]);
  });

  test.each([
    ['no literal matches', "useTranslation('plants'); t('title')"],
    ['only another namespace uses', "useTranslation('home'); t('moods.sick')"],
    ['no substitution can produce', "useTranslation('plants'); t(`moods.${mood}`)"],
  ])('reports a key that %s', (_description, source) => {
    expect(checkUnusedKeys(['plants.moods.sick'], [source])).toEqual([
      'plants.moods.sick: unused key',
    ]);
  });
});

test('checkFontCoverage reports a character that one font lacks', () => {
  expect(checkFontCoverage({ title: 'Prêt\u202f?' })).toEqual([
    'title: Galmuri11.ttf lacks "\u202f" (U+202F)',
  ]);
});

test('checkValues reports a blank text', () => {
  expect(checkValues({ title: ' ' })).toEqual(['title: expected a non-empty string']);
});

test('checkTreatmentSteps reports a dose', () => {
  expect(checkTreatmentSteps({ 'steps.soap': 'Use 5 ml.' })).toHaveLength(1);
});

test.each([[[]], [['*']], [['wa*er']]])('checkTerms rejects %j', (terms) => {
  expect(checkTerms({ days: terms })).toHaveLength(1);
});

test("checkMonthNames reports a list without the month's name", () => {
  expect(checkMonthNames({ 'months.0': ['januar'] }, 'fi')).toContain(
    'months.0: no term matches "tammikuu"',
  );
});

describe('guide rules', () => {
  test.each([
    ['repot.steps', 'One text'],
    ['repot.keywords', ['umtopfen']],
    ['repot.lead', ['A list']],
  ])('checkGuideFields rejects %s = %j', (key, value) => {
    expect(checkGuideFields({ [key]: value })).toHaveLength(1);
  });

  test('an omitted step is a missing key', () => {
    const english = flattenGuides({ 'repot.steps': ['Water.', 'Lift.'] });
    const german = flattenGuides({ 'repot.steps': ['Gieß.'] });

    expect(checkKeys(german, english, 'de')).toEqual(['repot.steps.1: missing key']);
  });

  test('the number of keywords may differ from English', () => {
    const english = flattenGuides({ 'repot.keywords': ['repot', 'pot bound'] });
    const german = flattenGuides({ 'repot.keywords': ['umtopfen'] });

    expect(checkKeys(german, english, 'de')).toEqual([]);
  });

  test('checkNumbers reports a changed number', () => {
    expect(checkNumbers({ lead: '50 cm tief' }, { lead: '5 cm deep' })).toEqual([
      'lead: missing number 5',
    ]);
  });

  test('checkNumbers accepts a decimal comma', () => {
    expect(checkNumbers({ lead: '1,2 m breit' }, { lead: '1.2 m wide' })).toEqual([]);
  });
});
