/** A period after a digit may be an ordinal's, as in the German "15. Juli". */
const SENTENCE_BOUNDARY = /(?<=\D\.|[!?])\s+|\n+/;
const LIST_NUMBER = /^\s*\d[.)]\s/gm;
/** Its "g" would read as grams, and its last period as the end of the sentence. */
const FOR_EXAMPLE = /\be\.g\./gi;

export function splitSentences(text: string): string[] {
  return text.replace(LIST_NUMBER, '').replace(FOR_EXAMPLE, '').split(SENTENCE_BOUNDARY);
}
