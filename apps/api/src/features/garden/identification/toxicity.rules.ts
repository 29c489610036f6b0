import type { CareSheet, Toxicity, ToxicityLevel } from '@plotling/contract';

/** A photo may show the species' poisonous lookalike, so such a match is never `safe`. */
export function getPhotoToxicity({ toxicity, hasToxicLookalike }: CareSheet): Toxicity {
  if (!hasToxicLookalike) return toxicity;
  const replaceSafe = (level: ToxicityLevel) => (level === 'safe' ? 'unknown' : level);
  return {
    cats: replaceSafe(toxicity.cats),
    dogs: replaceSafe(toxicity.dogs),
    people: replaceSafe(toxicity.people),
  };
}
