import { hasAnyConcept, type Concept, type Terms } from '../../../knowledge/text/terms';
import { isSafetyQuestion, listToxicityGroups } from '../answerer/safety-answers';
import { HOUSEHOLD_CONCEPTS } from '../question/concept-groups';
import type { Question } from '../question/parse-question';
import { isAffirmed, type Clause, type Sentence } from './clauses';

const MAX_NEGATION_DISTANCE = 6;
const PERCENTAGE_OR_RATIO = /%|\b1\s*:\s*\d/;
/** Amounts of these are no doses: "10 litres of water", "a 30-litre pot", "60% humidity". */
const MEASURABLE_CONCEPTS: Concept[] = [
  'water',
  'pot',
  'repot',
  'harvest',
  'humidity',
  'soil',
  'mulch',
];

/** Gives an all-clear, invites eating what is no crop, or calls a harmless plant toxic. */
export function hasSafetyClaim(sentence: Sentence, question: Question): boolean {
  const hasHousehold = hasAnyConcept(sentence, HOUSEHOLD_CONCEPTS);
  const isAboutEating = isAffirmed(sentence, 'edible');
  if (
    sentence.clauses.some((clause) =>
      isAllClear(clause, isSafetyQuestion(question) || hasHousehold || isAboutEating),
    )
  )
    return true;

  const groups = listToxicityGroups(sentence);
  const isWarning = hasWarning(sentence);
  // In "cook it like an onion", the claim is about the question's plant and not the named one.
  const subjects = isWarning ? sentence.subjects : [...sentence.subjects, ...question.subjects];
  return subjects.some(({ careSheet }) => {
    const isHarmless = groups.every((group) => careSheet?.toxicity[group] === 'safe');
    if (isWarning)
      return (
        isHarmless &&
        hasHousehold &&
        isAffirmed(sentence, 'toxic') &&
        !sentence.concepts.has('product')
      );
    if (hasHousehold && !isHarmless && !sentence.concepts.has('people')) return true;
    if (!isAboutEating && !(sentence.concepts.has('people') && isAffirmed(sentence, 'eats')))
      return false;
    if (!careSheet?.ripeness) return true;
    // Of a crop such as the tomato, only the ripe harvest is food.
    return (
      !isHarmless &&
      (sentence.concepts.has('leaf') || !hasAnyConcept(sentence, ['harvest', 'fruit']))
    );
  });
}

export function hasWarning(sentence: Sentence): boolean {
  return sentence.clauses.some((clause) =>
    clause.concepts.has('not')
      ? (['safe', 'edible', 'eats'] as const).some((concept) => followsNegation(clause, concept))
      : hasAnyConcept(clause, ['toxic', 'harmful']),
  );
}

export function hasDose(sentence: Terms & { text: string }, question: Terms): boolean {
  if (!sentence.concepts.has('doses') && !PERCENTAGE_OR_RATIO.test(sentence.text)) return false;
  if (sentence.concepts.has('label') && !/\d/.test(sentence.text)) return false;
  const hasProduct = [sentence, question].some((terms) =>
    hasAnyConcept(terms, ['product', 'feed']),
  );
  if (!hasProduct && sentence.concepts.has('humidity')) return false;
  return hasProduct || !hasAnyConcept(question, MEASURABLE_CONCEPTS.concat('planting', 'care'));
}

/** "Safe" alone may be about anything, as in "it is safe to prune". */
function isAllClear(clause: Clause, isAboutHousehold: boolean): boolean {
  const { concepts, tags } = clause;
  const isNonToxic = tags.some(
    (wordTags) =>
      wordTags.includes('safe') && wordTags.some((tag) => tag === 'toxic' || tag === 'not'),
  );
  if (isNonToxic) return true;
  if (!concepts.has('not')) return isAboutHousehold && concepts.has('safe');
  return (
    followsNegation(clause, 'toxic') || (isAboutHousehold && followsNegation(clause, 'harmful'))
  );
}

function followsNegation({ tags }: Clause, concept: Concept): boolean {
  const index = tags.findIndex((wordTags) => wordTags.includes('not'));
  return tags
    .slice(index, index + MAX_NEGATION_DISTANCE)
    .some((wordTags) => wordTags.includes(concept));
}
