import { findGeneralSpeciesName } from '../../knowledge/species/species-catalog';

const MIN_SUPPORTER_COUNT = 2;
const MIN_SUPPORTER_SHARE = 2 / 3;

/**
 * The general care sheet's key on which a topic's suggestions agree, unless its author accepted
 * another. `suggestedNames` has one entry for each account.
 */
export function findConfirmedSpecies(
  suggestedNames: string[],
  acceptedName: string | null,
): string | undefined {
  const generalNames = suggestedNames.map(findGeneralSpeciesName);
  const minCount = Math.max(MIN_SUPPORTER_COUNT, generalNames.length * MIN_SUPPORTER_SHARE);
  const eligibleNames = acceptedName
    ? [findGeneralSpeciesName(acceptedName)]
    : [...new Set(generalNames)];
  return eligibleNames.find(
    (name) => generalNames.filter((other) => other === name).length >= minCount,
  );
}
