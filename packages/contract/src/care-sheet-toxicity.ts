import { z } from 'zod';

const toxicityLevelSchema = z.enum(['toxic', 'safe', 'unknown']);
export type ToxicityLevel = z.infer<typeof toxicityLevelSchema>;

export const toxicitySchema = z.strictObject({
  cats: toxicityLevelSchema,
  dogs: toxicityLevelSchema,
  people: toxicityLevelSchema,
});
export type Toxicity = z.infer<typeof toxicitySchema>;

/**
 * In ascending order. `mild`: irritation or an upset stomach. `serious`: needs a vet or doctor.
 * `deadly`: an amount that is easily eaten can kill.
 */
export const TOXICITY_SEVERITIES = ['mild', 'serious', 'deadly'] as const;
export type ToxicitySeverity = (typeof TOXICITY_SEVERITIES)[number];

const nullableSeveritySchema = z.enum(TOXICITY_SEVERITIES).nullable();

/** A value is null unless the same key of `toxicity` is `toxic`. */
export const toxicitySeveritySchema = z.strictObject({
  cats: nullableSeveritySchema,
  dogs: nullableSeveritySchema,
  people: nullableSeveritySchema,
});

/** `bulbs` includes corms and ornamental tubers; `seeds` includes pips, stones and nuts. */
export const TOXIC_PARTS = [
  'all',
  'leaves',
  'stems',
  'sap',
  'roots',
  'bulbs',
  'pollen',
  'seeds',
  'fruit',
  'unripeFruit',
  'rawBeans',
  'greenTubers',
] as const;
export type ToxicPart = (typeof TOXIC_PARTS)[number];

/** The part that people eat of a crop that is otherwise toxic to them. */
export const EDIBLE_PARTS = [
  'ripeFruit',
  'cookedFruit',
  'cookedBeans',
  'cookedTubers',
  'roots',
  'stalks',
  'youngShoots',
] as const;
export type EdiblePart = (typeof EDIBLE_PARTS)[number];

export const CONTACT_HAZARDS = ['irritatesSkin', 'burnsSkin', 'burnsSkinInSunlight'] as const;
export type ContactHazard = (typeof CONTACT_HAZARDS)[number];
