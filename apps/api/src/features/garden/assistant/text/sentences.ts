const SENTENCE_BOUNDARY = /(?<=\D[.!?])\s+|\n+/;
/** One digit only, since German writes a date as "15. Juli". */
const LIST_NUMBER = /^\s*\d[.)]\s/gm;
/** Its "g" would read as grams, and its last period as the end of the sentence. */
const FOR_EXAMPLE = /\be\.g\./gi;

export function splitSentences(text: string): string[] {
  return text.replace(LIST_NUMBER, '').replace(FOR_EXAMPLE, '').split(SENTENCE_BOUNDARY);
}

/** Each clause keeps its punctuation, so that joining them restores `sentence`. */
export function splitClauses(sentence: string): string[] {
  return sentence.split(/(?<=[,;]\s)/);
}

/** Chat models emphasize with Markdown, which the app would show as asterisks. */
export function removeEmphasis(text: string): string {
  return text.replace(/(\*{1,2})(?=\S)([^*\n]+)\1/g, '$2');
}
