/** The letters of our languages that Unicode does not decompose into a base letter and an accent. */
// prettier-ignore
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ς: 'σ',
};

/** Folds case and accents, so "Łódź" and "lodz" compare equal. It keeps the script. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđħς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/**
 * Zones with the same key are one zone. Signs and symbols count, so "Floor -1" is not "Floor 1",
 * but a hyphen between words and an apostrophe do not.
 */
export function getZoneKey(zone: string): string {
  return foldText(zone)
    .replace(/['’]/g, '')
    .replace(/-(?=\D)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Makes a sort key for natural order, in which "Bed 2" comes before "Bed 10". */
export function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

export function compareZones(first: string, second: string): number {
  return padNumbers(first).localeCompare(padNumbers(second));
}
