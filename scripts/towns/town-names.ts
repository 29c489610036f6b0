// GeoNames' alternate names carry no language, so only their script can select one.
import type { Language } from '@plotling/contract';
import {
  getSimilarity,
  listBigrams,
} from '../../apps/api/src/features/knowledge/species/names/text-similarity';
import type { LocalNames } from '../../apps/api/src/features/knowledge/towns/town-index';
import { normalizeSearchText } from '../../apps/api/src/lib/search-text';
import cityNames from '../../data/towns/city-names.json' with { type: 'json' };

const NATIVE_SCRIPTS: Record<string, { language: Language; pattern: RegExp }> = {
  GR: { language: 'el', pattern: /^[\p{Script=Greek} -]+$/u },
  CY: { language: 'el', pattern: /^[\p{Script=Greek} -]+$/u },
  BG: { language: 'bg', pattern: /^[а-ъьюя -]+$/iu },
};

const namesByCity: Record<string, LocalNames> = cityNames;

export function findTownNames(
  countryCode: string,
  name: string,
  alternateNames: string[],
): LocalNames | undefined {
  const listedNames = namesByCity[`${name}, ${countryCode}`];
  const script = NATIVE_SCRIPTS[countryCode];
  if (!script) return listedNames;

  const bigrams = new Set(listBigrams(normalizeSearchText(name)));
  const rateName = (other: string) =>
    getSimilarity(bigrams, listBigrams(normalizeSearchText(other)));
  const countAccents = (other: string) => other.normalize('NFD').length - other.length;
  const [nativeName] = alternateNames
    .filter((other) => script.pattern.test(other))
    .sort(
      (first, second) =>
        rateName(second) - rateName(first) || countAccents(second) - countAccents(first),
    );
  return nativeName ? { [script.language]: nativeName, ...listedNames } : listedNames;
}
