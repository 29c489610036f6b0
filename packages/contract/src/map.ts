import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, pageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import { dateTimeSchema, idSchema, latitudeSchema, longitudeSchema } from './primitives';

export const PIN_TYPES = ['bloom', 'harvest'] as const;
const pinTypeSchema = z.enum(PIN_TYPES);
export type PinType = z.infer<typeof pinTypeSchema>;

export const MAP_WINDOWS = ['24h', '7d'] as const;
export type MapWindow = (typeof MAP_WINDOWS)[number];

const MAX_MAP_ZOOM = 22;

/** In degrees. A box with `west` greater than `east` crosses the date line. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

const boundingBoxSchema = z
  .string()
  .describe('west,south,east,north')
  .transform((text) => text.split(',').map((part) => Number.parseFloat(part)))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(([, south, , north]) => south <= north, 'south must not be greater than north');

const pinFilterSchema = z.object({
  type: pinTypeSchema.optional(),
  window: z.enum(MAP_WINDOWS).default('7d'),
  bbox: boundingBoxSchema.optional(),
});
export type PinFilter = z.infer<typeof pinFilterSchema>;

/** With `zoom`, the reply is one clustered page; without it, pages of pins, newest first. */
export const mapQuerySchema = createPageQuerySchema(200, 500).extend({
  ...pinFilterSchema.shape,
  zoom: z.coerce.number().min(0).max(MAX_MAP_ZOOM).optional(),
});
export type MapQuery = z.infer<typeof mapQuerySchema>;

const mapPinSchema = z.object({
  /** The id of the post. */
  id: idSchema,
  type: pinTypeSchema,
  /** Rounded to 2 decimals. */
  lat: z.number(),
  lng: z.number(),
  gardenId: idSchema,
});
export type MapPin = z.infer<typeof mapPinSchema>;

const mapClusterSchema = z.object({
  /** The mean position of the pins, rounded to 2 decimals. */
  lat: z.number(),
  lng: z.number(),
  pinCount: z.int(),
  /** All pins have this position, so zooming in cannot separate them. */
  isSinglePosition: z.boolean(),
});
export type MapCluster = z.infer<typeof mapClusterSchema>;

export const mapPageSchema = createPageSchema(mapPinSchema).extend({
  clusters: z.array(mapClusterSchema),
});
export type MapPage = z.infer<typeof mapPageSchema>;

export const pinPreviewQuerySchema = pageQuerySchema.extend(pinFilterSchema.shape);
export type PinPreviewQuery = z.infer<typeof pinPreviewQuerySchema>;

export const pinPreviewSchema = mapPinSchema.extend({
  gardenName: z.string(),
  townName: z.string(),
  excerpt: z.string(),
  photo: photoSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type PinPreview = z.infer<typeof pinPreviewSchema>;

export const mapConfigSchema = z.object({ mapboxToken: z.string().nullable() });
export type MapConfig = z.infer<typeof mapConfigSchema>;
