import { APP_SCHEME, OAUTH_REDIRECT_PATH } from '@plotling/contract';
import { validateStrict } from 'compare-versions';
import { z } from 'zod';

export const DEFAULT_MODEL_DIRECTORY = '.local/models';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema,
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  CONTACT_EMAIL: z.email(),
  WEATHER_URL: httpUrlSchema,

  OPERATOR_IDENTITY: z.string().trim().optional(),
  REDIRECT_URIS: listSchema.default([`${APP_SCHEME}://${OAUTH_REDIRECT_PATH}`]),
  WEATHER_API_KEY: z.string().optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .refine(validateStrict, 'expected a version such as 1.2.0')
    .default('0.2.0'),
  CHAT_URL: httpUrlSchema.optional(),
  CHAT_API_KEY: z.string().optional(),
  CHAT_MODEL: z.string().optional(),
  CHAT_VISION: z.stringbool().default(false),
  MODEL_DIR: z.string().default(DEFAULT_MODEL_DIRECTORY),
  // Just under the app's 30 s, so the server never saves a result that the app has given up on.
  ANALYSIS_TIMEOUT_MS: z.coerce.number().int().positive().default(29_000),
  MEDIA_DIR: z.string().default('.local/media'),
  MEDIA_QUOTA_MB: z.coerce.number().int().positive().default(5000),
  // Every signed-in user receives it, so a secret token (sk.) is refused.
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'expected a public token (pk.)').optional(),
  S3_BUCKET_URL: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  // The maximum stays below the 15 minutes after which the queue expires a job.
  RENDER_TIMEOUT_MS: z.coerce.number().int().positive().max(600_000).default(300_000),

  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(1).max(65535).default(4000),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXIES: listSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A failure that the operator can fix; it is printed without a stack trace. */
export class StartupError extends Error {}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(setVariables, {
    error: (issue) => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(`Invalid settings (see .env.example):\n${lines.join('\n')}`);
  }
  return result.data;
}
