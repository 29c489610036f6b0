import { z } from 'zod';

export const KIND_QUESTIONS = [
  'growthHabit',
  'floweringTime',
  'flowerShape',
  'harvestTime',
] as const;
export type KindQuestion = (typeof KIND_QUESTIONS)[number];

export const KIND_ANSWERS = [
  // growthHabit
  'bush',
  'largeShrub',
  'shrubAndFlowersOnce',
  'groundCover',
  'climbsAndRepeats',
  'climbsAndFlowersOnce',
  // floweringTime and harvestTime
  'spring',
  'earlySummer',
  'summer',
  'lateSummer',
  'autumn',
  // flowerShape
  'roundOrFlatHeads',
  'cones',
  'conesWithLobedLeaves',
  'whiteBalls',
] as const;
export type KindAnswer = (typeof KIND_ANSWERS)[number];

/** The question that narrows a general sheet to one of its kinds. */
export const kindQuestionSchema = z.strictObject({
  question: z.enum(KIND_QUESTIONS),
  /** Commonest kind first. */
  answers: z
    .array(z.strictObject({ answer: z.enum(KIND_ANSWERS), speciesName: z.string().min(1) }))
    .min(2),
});
