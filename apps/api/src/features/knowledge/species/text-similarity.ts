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
