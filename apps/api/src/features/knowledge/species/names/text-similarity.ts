/** The distinct pairs of adjacent characters, including both ends. Inner spaces are ignored. */
export function listBigrams(text: string): string[] {
  const paddedText = ` ${text.replaceAll(' ', '')} `;
  const bigrams = Array.from({ length: paddedText.length - 1 }, (_, index) =>
    paddedText.slice(index, index + 2),
  );
  return [...new Set(bigrams)];
}

/** The Sørensen–Dice coefficient, from 0 to 1. */
export function getSimilarity(queryBigrams: Set<string>, nameBigrams: string[]): number {
  const sharedCount = nameBigrams.filter((bigram) => queryBigrams.has(bigram)).length;
  return (2 * sharedCount) / (queryBigrams.size + nameBigrams.length);
}

/** True if one letter is added, dropped, replaced, or swapped with its neighbor. */
export function isOneEditApart(first: string, second: string): boolean {
  if (first === second) return false;
  let index = 0;
  while (first[index] === second[index]) index += 1;
  const hasEqualRest = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isSwapped = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasEqualRest(1, 1) ||
    hasEqualRest(0, 1) ||
    hasEqualRest(1, 0) ||
    (isSwapped && hasEqualRest(2, 2))
  );
}
