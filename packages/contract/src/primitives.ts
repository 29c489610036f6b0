import { z } from 'zod';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const gardenIdParamsSchema = z.object({ gardenId: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });

const SUPPORTED_YEARS = /^(19|20|21)/;
const UNSUPPORTED_YEAR_MESSAGE = 'year must be between 1900 and 2199';

/** A calendar date as `YYYY-MM-DD`. The format sorts correctly as a string. */
export const dateSchema = z.iso.date().regex(SUPPORTED_YEARS, UNSUPPORTED_YEAR_MESSAGE);
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEARS, UNSUPPORTED_YEAR_MESSAGE);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Half of a cut emoji. PostgreSQL refuses it in `jsonb`. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Trimmed user text that may be empty. PostgreSQL cannot store U+0000. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(LONE_SURROGATE, '\ufffd'))
    .max(maxLength)
    .refine((text) => !text.includes('\u0000'), 'must not contain U+0000');
}

export function createTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1);
}

export const searchQuerySchema = z.object({ q: createOptionalTextSchema(100) });

export const noContentSchema = z.undefined().describe('No content');
