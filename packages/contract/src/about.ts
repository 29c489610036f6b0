import { z } from 'zod';
import { DEFAULT_LANGUAGE, languageSchema } from './languages';

/** The app sends its version in this header with every request. */
export const APP_VERSION_HEADER = 'app-version';

export const aboutQuerySchema = z.object({ language: languageSchema.default(DEFAULT_LANGUAGE) });

export const aboutSchema = z.object({
  /** The address of the server's operator. */
  contactEmail: z.string(),
  /** Requests of an older app fail with `appOutdated`. */
  minimumAppVersion: z.string(),
  privacyNotice: z.array(z.object({ title: z.string(), paragraphs: z.array(z.string()) })),
});
export type About = z.infer<typeof aboutSchema>;
