const EXCERPT_LENGTH = 140;

/** Counts code points, so that a surrogate pair is never split. */
export function createExcerpt(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= EXCERPT_LENGTH) return text;
  return `${codePoints.slice(0, EXCERPT_LENGTH).join('')}…`;
}
