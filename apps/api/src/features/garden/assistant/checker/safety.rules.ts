import { hasAnyConcept, type Concept, type Terms } from '../../../knowledge/text/terms';
import { listToxicityGroups } from '../answerer/safety-answers';
import { HOUSEHOLD_CONCEPTS } from '../question/concept-groups';
import { isAffirmed, type Clause, type Sentence } from './clauses';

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
export function hasSafetyClaim(sentence: Sentence, isSafetyQuestion: boolean): boolean {
  const hasHousehold = hasAnyConcept(sentence, HOUSEHOLD_CONCEPTS);
  const isAboutEating = isAffirmed(sentence, 'edible');
  if (
    sentence.clauses.some((clause) =>
      isAllClear(clause, isSafetyQuestion || hasHousehold || isAboutEating),
    )
  )
    return true;

  const groups = listToxicityGroups(sentence);
  const isWarning = hasWarning(sentence);
  return sentence.subjects.some(({ careSheet }) => {
    const isHarmless = groups.every((group) => careSheet?.toxicity[group] === 'safe');
    if (isWarning)
      return (
        isHarmless &&
        hasHousehold &&
        isAffirmed(sentence, 'toxic') &&
        !sentence.concepts.has('product')
      );
    if (
      hasHousehold &&
      !isHarmless &&
      !sentence.concepts.has('people') &&
      !sentence.concepts.has('not')
    )
      return true;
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
  return sentence.clauses.some(({ concepts }) =>
    concepts.has('not')
      ? hasAnyConcept({ concepts }, ['safe', 'edible', 'eats'])
      : hasAnyConcept({ concepts }, ['toxic', 'harmful']),
  );
}

export function hasDose(sentence: Terms & { text: string }, question: Terms): boolean {
  if (!sentence.concepts.has('doses') && !PERCENTAGE_OR_RATIO.test(sentence.text)) return false;
  if (sentence.concepts.has('label') && !/\d/.test(sentence.text)) return false;
  const hasProduct = [sentence, question].some((terms) =>
    hasAnyConcept(terms, ['product', 'feed']),
  );
  return hasProduct || !hasAnyConcept(question, MEASURABLE_CONCEPTS.concat('planting', 'care'));
}

/** "Safe" alone may be about anything, as in "it is safe to prune". */
function isAllClear({ concepts, tags }: Clause, isAboutHousehold: boolean): boolean {
  const isNonToxic = tags.some(
    (wordTags) =>
      wordTags.includes('safe') && wordTags.some((tag) => tag === 'toxic' || tag === 'not'),
  );
  if (isNonToxic) return true;
  if (!concepts.has('not')) return isAboutHousehold && concepts.has('safe');
  const negationIndex = tags.findIndex((wordTags) => wordTags.includes('not'));
  const followsNegation = (concept: Concept) =>
    tags.slice(negationIndex, negationIndex + 5).some((wordTags) => wordTags.includes(concept));
  return followsNegation('toxic') || (isAboutHousehold && followsNegation('harmful'));
}
