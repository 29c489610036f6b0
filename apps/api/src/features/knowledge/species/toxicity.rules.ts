import type { Toxicity, ToxicityLevel } from '@plotling/contract';

const TOXICITY_GROUPS = ['cats', 'dogs', 'people'] as const;

/** For a plant whose species is not certain: warnings stay, and `safe` becomes `unknown`. */
export function removeSafeLevels({ cats, dogs, people }: Toxicity): Toxicity {
  const replaceSafe = (level: ToxicityLevel) => (level === 'safe' ? 'unknown' : level);
  return { cats: replaceSafe(cats), dogs: replaceSafe(dogs), people: replaceSafe(people) };
}

/** Whether `toxicity` is safe for a group that `other` poisons. Undefined stands for unknown. */
export function isSaferThan(toxicity?: Toxicity, other?: Toxicity): boolean {
  return TOXICITY_GROUPS.some(
    (group) => toxicity?.[group] === 'safe' && (!other || other[group] === 'toxic'),
  );
}
