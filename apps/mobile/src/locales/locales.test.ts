import { expect, test } from '@jest/globals';
import { APP_LANGUAGES, LOCALES } from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** One `key: placeholders` line for each text. A plural form may leave `count` out. */
function listSignatures(node, key = '') {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([name, child]) => listSignatures(child, `${key}.${name}`));
  }
  const placeholders = (node.match(/(?<={{)\w+/g) ?? []).filter((name) => name !== 'count');
  return [`${key.replace(PLURAL_SUFFIX, '')}: ${placeholders.sort()}`];
}

function getSignatureSet(language) {
  return new Set(listSignatures(LOCALES[language].loadTranslations()));
}

test.each(APP_LANGUAGES.filter((language) => language !== 'en'))(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(getSignatureSet(language)).toEqual(getSignatureSet('en'));
  },
);
