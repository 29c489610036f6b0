import { careSheets } from '@plotling/data';

/** A genus, an optional hybrid sign and an optional epithet. Authors and lower ranks may follow. */
const NAME_PATTERN = /^(\p{L}+)(?: (?:× ?|x )?(?!spp?\b)(\p{Ll}[\p{Ll}-]+))?/u;

const getLookupKey = (name: string) => name.replace(/× ?|\bx /, '').toLowerCase();

const speciesByName = new Map([
  ...careSheets.flatMap(({ synonyms, speciesName }) =>
    synonyms.map((synonym) => [getLookupKey(synonym), speciesName] as const),
  ),
  ...careSheets.map(({ speciesName }) => [getLookupKey(speciesName), speciesName] as const),
]);

/** Returns the `speciesName` of the care sheet for `label`, or else its name without authors. */
export function resolveClassifierLabel(label: string): string {
  const words = label.replace(/[\s_]+/g, ' ').replace(/^./, (letter) => letter.toUpperCase());
  const name = NAME_PATTERN.exec(words)?.[0] ?? words;
  return speciesByName.get(getLookupKey(name)) ?? name;
}
