import { createRequire } from 'node:module';
import {
  GUIDE_TASK_KINDS,
  guideCategorySchema,
  type GuideText,
  type Language,
} from '@plotling/contract';
import { z } from 'zod';

import entriesById from './guides.json' with { type: 'json' };

export type GuideId = keyof typeof entriesById;

export const guideIdSchema = z.enum(Object.keys(entriesById) as GuideId[]);

const guideSchema = z.strictObject({
  id: guideIdSchema,
  category: guideCategorySchema,
  /** Families, genera and species that it is specifically about. Empty for a general guide. */
  plants: z.array(z.string()),
  /** Codes of the problem catalog. */
  problems: z.array(z.string()),
  taskKinds: z.array(z.enum(GUIDE_TASK_KINDS)),
  related: z.array(guideIdSchema).min(1),
});
export type Guide = z.infer<typeof guideSchema>;

export const guides: Guide[] = Object.entries(entriesById).map(([id, entry]) =>
  guideSchema.parse({ id, ...entry }),
);

const requireModule = createRequire(import.meta.url);

/**
 * Reads the file of `language` on first use; Node caches it. The path goes through the package name
 * so that it also resolves from the server bundle. The locale check validates the file.
 */
export function loadGuideTexts(language: Language): Record<GuideId, GuideText> {
  return requireModule(`@plotling/data/guides/locales/${language}.json`);
}
