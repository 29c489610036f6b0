import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@plotling/contract';
import { checkFontCoverage } from './font-coverage';
import { checkGuideFields, checkNumbers, flattenGuides, type GuideLocale } from './guide-rules';
import { checkMonthNames, checkTerms, joinTerms } from './lexicon-rules';
import { LOCALE_DIRECTORIES, readLocale, type Locale } from './locale-files';
import {
  checkKeys,
  checkPlaceholders,
  checkTranslated,
  checkTreatmentSteps,
  checkValues,
  compareKeys,
} from './text-rules';
import { checkUnusedKeys, readSourceFiles } from './unused-keys';

type Rule<Value = string> = (
  locale: Locale<Value>,
  english: Locale<Value>,
  language: Language,
) => string[];

export function listAppLanguages(): Language[] {
  return LANGUAGES.filter((language) => readLocale(LOCALE_DIRECTORIES.app, language));
}

/** Returns one message for each error in the locales of `language`. */
export function checkLanguage(language: Language): string[] {
  const { app, server, permissionPrompts, problems, guides, lexicons, plantNames } =
    LOCALE_DIRECTORIES;
  return [
    ...applyRules(app, language, [checkTexts, createUsageRule('apps/mobile/src')]),
    ...applyRules(server, language, [checkTexts, createUsageRule('apps/api/src')]),
    ...applyRules(permissionPrompts, language, [checkTexts]),
    ...applyRules(problems, language, [checkTexts, checkTreatmentSteps]),
    ...applyRules(guides, language, [checkGuides]),
    ...applyRules(lexicons, language, [checkLexicon]),
    ...applyRules(plantNames, language, [checkPlantNames]),
  ];
}

function applyRules<Value>(directory: string, language: Language, rules: Rule<Value>[]): string[] {
  const locale = readLocale<Value>(directory, language);
  const english = readLocale<Value>(directory, DEFAULT_LANGUAGE);
  const errors =
    locale && english ? rules.flatMap((rule) => rule(locale, english, language)) : ['missing file'];
  return errors.map((error) => `${directory}/${language}: ${error}`);
}

function checkTexts(texts: Locale, english: Locale, language: Language): string[] {
  const valueErrors = checkValues(texts);
  if (valueErrors.length > 0) return valueErrors;
  return [
    ...checkKeys(texts, english, language),
    ...checkPlaceholders(texts, english, language),
    ...checkFontCoverage(texts),
    ...(language === DEFAULT_LANGUAGE ? [] : checkTranslated(texts, english)),
  ];
}

function checkGuides(guides: GuideLocale, english: GuideLocale, language: Language): string[] {
  const fieldErrors = checkGuideFields(guides);
  if (fieldErrors.length > 0) return fieldErrors;
  const [texts, englishTexts] = [flattenGuides(guides), flattenGuides(english)];
  return [...checkTexts(texts, englishTexts, language), ...checkNumbers(texts, englishTexts)];
}

function checkLexicon(
  lexicon: Locale<string[]>,
  english: Locale<string[]>,
  language: Language,
): string[] {
  const termErrors = checkTerms(lexicon);
  if (termErrors.length > 0) return termErrors;
  return [
    ...compareKeys(Object.keys(lexicon), Object.keys(english)),
    ...checkMonthNames(lexicon, language),
    ...(language === DEFAULT_LANGUAGE
      ? []
      : checkTranslated(joinTerms(lexicon), joinTerms(english))),
  ];
}

/** A language may lack a plant, which then shows its Latin name. */
function checkPlantNames(namesBySpecies: Locale<string[]>): string[] {
  return checkFontCoverage(joinTerms(namesBySpecies));
}

/** Applies to English only, since every language has its keys. */
function createUsageRule(sourceDirectory: string): Rule {
  return (texts, _english, language) => {
    if (language !== DEFAULT_LANGUAGE) return [];
    const sources = [sourceDirectory, 'packages/contract/src'].flatMap(readSourceFiles);
    return checkUnusedKeys(Object.keys(texts), sources);
  };
}
