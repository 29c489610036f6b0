import { LIMITS, type Language } from '@plotling/contract';
import { findCareSheet, findGenusSheet, getGenus } from '../species-catalog';
import { findExactNames, LATIN } from './catalog-names';
import { findCultivars } from './cultivars';
import { countWords, splitNameWords } from './name-index';
import { createResolution, type NameResolution, type OwnPlant } from './name-resolution';
import { isSameOrKind, resolveWords } from './resolve-words';
import { listWords, parseTypedName, type TypedWord } from './typed-name';

/** Resolves a text that is one plant's name. For a sentence, use `findPlantMentions`. */
export function resolvePlantName(
  text: string,
  language: Language,
  ownPlants: OwnPlant[] = [],
): NameResolution {
  const resolution = resolveCatalogName(text, language);
  const variety = resolution.variety?.slice(0, LIMITS.nameLength) ?? null;
  return { ...preferOwnPlants(resolution, text, ownPlants), variety };
}

function resolveCatalogName(text: string, language: Language): NameResolution {
  const { segments, quotedCultivar } = parseTypedName(text);
  const [name] = segments;
  if (!name) return resolveCultivarAlone(quotedCultivar);
  const resolution = resolveSegments(segments, language);
  return quotedCultivar ? applyCultivar(resolution, name, quotedCultivar) : resolution;
}

/** A remark refines the name, as in "Rose (climbing)", or stands in for an unknown one. */
function resolveSegments(segments: TypedWord[][], language: Language): NameResolution {
  const whole = resolveWords(segments.flat(), language);
  if (segments.length === 1 || whole.certainty === 'exact') return whole;

  const [name = whole, ...remarks] = segments.map((segment) => resolveWords(segment, language));
  const remarkSheets = remarks.flatMap((remark) => (remark.variety ? [] : (remark.sheet ?? [])));
  const [wholeSheet] = whole.candidates;
  const { sheet } = name;
  if (!sheet) {
    return whole.sheet
      ? whole
      : createResolution(
          'unsure',
          [...remarkSheets, ...name.candidates, ...whole.candidates],
          name.variety,
        );
  }
  const hasKnownCultivar = wholeSheet?.cultivars.includes(whole.variety ?? '');
  const isRefined =
    wholeSheet !== sheet &&
    (whole.certainty === 'likely' ||
      (whole.certainty === 'unsure' && wholeSheet?.kindOf === sheet.speciesName));
  if (hasKnownCultivar || isRefined) return whole;
  if (remarkSheets.some((other) => !isSameOrKind(sheet, other))) {
    return createResolution('unsure', [sheet, ...remarkSheets], name.variety);
  }
  return { ...name, certainty: name.certainty === 'exact' ? 'likely' : name.certainty };
}

/** Only a cultivar that a sheet lists can change the sheet, and only within the named plant. */
function applyCultivar(
  resolution: NameResolution,
  name: TypedWord[],
  variety: string,
): NameResolution {
  const words = listWords(name);
  const { candidates } = resolution;
  const known = findWholeCultivars(variety).find(
    ({ sheet }) =>
      getGenus(sheet.speciesName).toLowerCase() === words.join(' ') ||
      candidates
        .slice(0, resolution.sheet ? 1 : undefined)
        .some((general) => isSameOrKind(sheet, general)),
  );
  if (known) return createResolution('likely', [known.sheet, ...candidates], known.cultivar);

  // Before a cultivar, a word that is both a genus and a common name is the genus.
  const latinName = findExactNames(words).find(({ language }) => language === LATIN);
  if (latinName) return createResolution('exact', [latinName.target, ...candidates], variety);
  const genus = getGenus(candidates[0]?.speciesName ?? '');
  const genusSheet = genus.toLowerCase() === words.join(' ') ? findGenusSheet(genus) : undefined;
  return genusSheet
    ? createResolution('genus', [genusSheet, ...candidates], variety)
    : { ...resolution, variety };
}

function resolveCultivarAlone(variety: string | null): NameResolution {
  const sheets = findWholeCultivars(variety ?? '').map(({ sheet }) => sheet);
  return createResolution(sheets.length > 1 ? 'unsure' : 'likely', sheets, variety);
}

function findWholeCultivars(text: string) {
  const words = splitNameWords(text);
  return findCultivars(words).filter((cultivar) => countWords(cultivar) === words.length);
}

/** Where the care sheets leave a doubt, a nickname settles it, and owned species come first. */
function preferOwnPlants(
  resolution: NameResolution,
  text: string,
  ownPlants: OwnPlant[],
): NameResolution {
  if (resolution.sheet || ownPlants.length === 0) return resolution;

  const letters = splitNameWords(text).join('');
  const isTyped = (name: string | null) =>
    name && letters && splitNameWords(name).join('') === letters;
  const namedSheets = ownPlants
    .filter((plant) => isTyped(plant.customName) || isTyped(plant.variety))
    .flatMap((plant) => findCareSheet(plant.speciesName) ?? []);
  const ownedNames = new Set(ownPlants.map((plant) => plant.speciesName));
  const ownedSheets = resolution.candidates.filter((sheet) => ownedNames.has(sheet.speciesName));
  return createResolution(new Set(namedSheets).size === 1 ? 'likely' : 'unsure', [
    ...namedSheets,
    ...ownedSheets,
    ...resolution.candidates,
  ]);
}
