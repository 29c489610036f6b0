import { hasAnyConcept, type Concept } from '../../../knowledge/text/terms';
import type { Question } from './parse-question';

const EATEN: Concept[] = ['eats', 'ate', 'holes'];
const COLORS: Concept[] = ['yellow', 'brown', 'black', 'white', 'purple'];

/** The alternatives of which each list needs one, and the symptom codes. Most specific first. */
const SYMPTOM_RULES: [Concept[][], string[]][] = [
  [
    [['seedling'], EATEN],
    ['bittenOff', 'tornLeaves'],
  ],
  [
    [['seedling'], ['droop', 'dying', 'drop', 'rot']],
    ['seedlingCollapse', 'drySoil'],
  ],
  [[['root'], EATEN], ['rootTunnels']],
  [[['root'], ['rot', 'mold', 'black', 'brown']], ['rottenRoots']],
  [[['fruit'], ['drop']], ['fruitFalls']],
  [[['fruit'], ['rot', 'mold', 'black', 'brown']], ['fruitRot']],
  [
    [['fruit'], ['spots', 'holes']],
    ['fruitMarks', 'fruitRot'],
  ],
  [[['flies']], ['flies']],
  [[['webs']], ['webbing']],
  [[['sticky']], ['stickyFilm']],
  [
    [['white'], ['insects']],
    ['bumps', 'flies', 'clusters'],
  ],
  [[EATEN], ['largeHoles', 'smallHoles', 'notches']],
  [
    [['insects'], ['insects', ...COLORS]],
    ['clusters', 'beetles', 'bumps'],
  ],
  [
    [['white'], ['mold', 'spots']],
    ['whitePowder', 'bumps'],
  ],
  [
    [['mold'], ['mold', ...COLORS]],
    ['greyFuzz', 'whitePowder'],
  ],
  [[['mottled'], ['mottled', ...COLORS]], ['mottling']],
  [
    [['spots'], ['yellow']],
    ['mottling', 'smallSpots'],
  ],
  [
    [['spots'], ['spots', ...COLORS]],
    ['smallSpots', 'largePatches'],
  ],
  [[['tips'], ['brown', 'black', 'dry']], ['brownEdges']],
  [[['yellow']], ['evenYellowing']],
  [[['brown']], ['brownEdges', 'largePatches', 'dieback']],
  [[['black']], ['largePatches', 'stemRot']],
  [
    [['white'], ['leaf']],
    ['whitePowder', 'bleachedPatches'],
  ],
  [[['purple']], ['purpleLeaves']],
  [[['curl']], ['curling']],
  [[['droop']], ['drySoil', 'moistSoil']],
  [[['drop']], ['leafDrop']],
  [[['rot']], ['stemRot', 'rottenRoots']],
  [[['split'], ['fruit']], ['fruitSplits']],
];
const DYING_SYMPTOMS = ['moistSoil', 'drySoil', 'dieback', 'rottenRoots'];

const FRUITING_FORMS = ['fruiting', 'tree', 'berry', 'vine', 'climber'];
const PART_CONCEPTS: Concept[] = ['leaf', 'tips', 'fruit', 'root', 'seedling'];
/** A sentence with more unknown words and no plant part uses "dead" or "black" of something else. */
const MAX_FREE_WORDS_WITHOUT_PART = 2;

/** The codes of `data/problems/symptoms.json` that a question describes. */
export function findSymptoms({ tags, sentenceIndexes, freeIndexes, subjects }: Question): string[] {
  const sentences = [...new Set(sentenceIndexes)].flatMap((sentenceIndex) => {
    const isInSentence = (index: number) => sentenceIndexes[index] === sentenceIndex;
    const concepts = new Set(
      tags
        .filter((_, index) => isInSentence(index))
        .flat()
        .filter((tag) => tag !== 'date'),
    );
    if (hasAnyConcept({ concepts }, PART_CONCEPTS)) return [concepts];
    // In "my apples are rotting", the plant's name stands for its fruit.
    const isFruiting = subjects.some(
      ({ careSheet }) => careSheet?.ripeness && FRUITING_FORMS.includes(careSheet.growthForm),
    );
    if (
      isFruiting &&
      hasAnyConcept({ concepts }, ['rot', 'split', 'drop']) &&
      !concepts.has('bloom')
    )
      concepts.add('fruit');
    return freeIndexes.filter(isInSentence).length <= MAX_FREE_WORDS_WITHOUT_PART ? [concepts] : [];
  });
  const symptoms = sentences.flatMap(matchRules);
  return symptoms.length === 0 && sentences.some((concepts) => concepts.has('dying'))
    ? DYING_SYMPTOMS
    : symptoms;
}

/** Each concept counts for one rule only. */
function matchRules(sentenceConcepts: Set<Concept>): string[] {
  const concepts = new Set(sentenceConcepts);
  // Without these, a color describes the plant, as in "white roses".
  if (
    !hasAnyConcept({ concepts }, [
      ...PART_CONCEPTS,
      'why',
      'spots',
      'mold',
      'insects',
      'sick',
      'dying',
    ])
  )
    for (const color of ['white', 'purple', 'black'] as const) concepts.delete(color);
  if (concepts.has('leaf')) concepts.delete('fruit');

  return SYMPTOM_RULES.flatMap(([requirements, codes]) => {
    if (!requirements.every((alternatives) => hasAnyConcept({ concepts }, alternatives))) return [];
    for (const concept of requirements.flat()) concepts.delete(concept);
    return codes;
  });
}
