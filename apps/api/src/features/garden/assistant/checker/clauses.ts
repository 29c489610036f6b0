import { splitSentences } from '../../../knowledge/text/sentences';
import { findTerms, type Concept, type Terms } from '../../../knowledge/text/terms';
import type { QuestionContext } from '../answerer/reply';
import { listSpanIndexes, parseText, type ParsedText } from '../question/parse-text';
import { createSubjects, type Subject } from '../question/subjects';

const CLAUSE_BOUNDARY = /[,;:]\s|\s[-–—]\s|[—()]/;

export interface Clause extends Terms {
  words: string[];
  /** It starts with a word such as "before" or "because", so it does not date the main clause's job. */
  isSubordinate: boolean;
}

export interface Sentence extends ParsedText {
  text: string;
  clauses: Clause[];
  /** The plants that it names or, without any, those named last. */
  subjects: Subject[];
}

export function parseSentences(advice: string, { question, garden }: QuestionContext): Sentence[] {
  let { subjects } = question;
  return splitSentences(advice).map((text) => {
    const parsed = parseText(text, garden);
    const references = parsed.names
      .filter(({ certainty }) => certainty === 'exact')
      .flatMap((name) => name.references);
    // A name that fits a plant of the question means that plant, with its kind and its records.
    const askedSubjects = question.subjects.filter(({ speciesName, careSheet }) =>
      references.some((reference) =>
        [speciesName, careSheet?.kindOf].includes(reference.speciesName),
      ),
    );
    if (references.length > 0)
      subjects =
        askedSubjects.length === references.length
          ? askedSubjects
          : createSubjects(references, garden);
    const clauses = text
      .split(CLAUSE_BOUNDARY)
      .flatMap((part) => splitAtSubordinators(parseText(part, garden)));
    return { ...parsed, text, clauses, subjects };
  });
}

/** Whether a clause without a negation has `concept`. */
export function isAffirmed({ clauses }: Sentence, concept: Concept): boolean {
  return clauses.some(({ concepts }) => concepts.has(concept) && !concepts.has('not'));
}

function splitAtSubordinators({ words, tags, names, languages }: ParsedText): Clause[] {
  const nameIndexes = names.flatMap(listSpanIndexes);
  const otherWords = words.map((word, index) => (nameIndexes.includes(index) ? '' : word));
  const isSubordinator = (index: number) => tags[index]?.includes('subordinator') ?? false;
  const startIndexes = [...words.keys()].filter(
    (index) => index === 0 || (isSubordinator(index) && !isSubordinator(index - 1)),
  );
  return startIndexes.map((startIndex, position) => {
    const clauseWords = otherWords.slice(startIndex, startIndexes[position + 1]);
    return {
      ...findTerms(clauseWords, languages),
      words: clauseWords,
      isSubordinate: isSubordinator(startIndex),
    };
  });
}
