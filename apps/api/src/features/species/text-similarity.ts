/** The Sørensen–Dice coefficient of the texts' bigrams, from 0 to 1. Spaces are ignored. */
export function getSimilarity(firstText: string, secondText: string): number {
  const firstBigrams = listBigrams(firstText);
  const secondBigrams = listBigrams(secondText);
  const sharedCount = firstBigrams.filter((bigram) => secondBigrams.includes(bigram)).length;
  return (2 * sharedCount) / (firstBigrams.length + secondBigrams.length);
}

function listBigrams(text: string): string[] {
  const paddedText = ` ${text.replaceAll(' ', '')} `;
  const bigrams = Array.from({ length: paddedText.length - 1 }, (_, index) =>
    paddedText.slice(index, index + 2),
  );
  return [...new Set(bigrams)];
}
