import { z } from 'zod';
import { DEFAULT_LANGUAGE, languageSchema } from './languages';

export const aboutQuerySchema = z.object({ language: languageSchema.default(DEFAULT_LANGUAGE) });

export const aboutSchema = z.object({
  /** The address of the server's operator. */
  contactEmail: z.string(),
  privacyNotice: z.array(z.object({ title: z.string(), paragraphs: z.array(z.string()) })),
});
export type About = z.infer<typeof aboutSchema>;
