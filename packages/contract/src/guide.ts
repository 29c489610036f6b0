import { z } from 'zod';

export const GUIDE_CATEGORIES = [
  'basics',
  'watering',
  'feeding',
  'pruning',
  'planting',
  'propagation',
  'harvesting',
  'conditions',
  'seasons',
  'soil',
  'compost',
  'containers',
  'houseplants',
  'vegetables',
  'fruit',
  'flowers',
  'trees',
  'lawn',
  'weeds',
  'symptoms',
  'pests',
  'diseases',
  'safety',
] as const;
export const guideCategorySchema = z.enum(GUIDE_CATEGORIES);
export type GuideCategory = z.infer<typeof guideCategorySchema>;

/** The kinds of gardening work that guides explain. */
export const GUIDE_TASK_KINDS = [
  'water',
  'feed',
  'prune',
  'harvest',
  'sow',
  'hardenOff',
  'plantOut',
  'repot',
  'mulch',
  'divide',
  'protect',
  'lift',
  'bringIn',
  'putOut',
  'clear',
  'mow',
  'repairLawn',
  'remove',
  'treat',
  'check',
] as const;
export type GuideTaskKind = (typeof GUIDE_TASK_KINDS)[number];

const textSchema = z.string().trim().min(1);

/** One guide in one language. */
export const guideTextSchema = z.strictObject({
  title: textSchema,
  /** The direct answer, complete without the steps. */
  lead: textSchema,
  steps: z.array(textSchema).min(3).max(5),
  mistake: textSchema,
  /** Search words and phrases; never displayed. */
  keywords: z.array(textSchema).min(4),
});
export type GuideText = z.infer<typeof guideTextSchema>;

export const localizedGuideSchema = z.object({
  id: z.string(),
  category: guideCategorySchema,
  ...guideTextSchema.omit({ keywords: true }).shape,
  relatedIds: z.array(z.string()),
});
export type LocalizedGuide = z.infer<typeof localizedGuideSchema>;

export const guideSummarySchema = localizedGuideSchema.pick({ id: true, title: true, lead: true });
export type GuideSummary = z.infer<typeof guideSummarySchema>;
