import { z } from 'zod';
import { badgeCodeSchema } from './badge';
import { soilTypeSchema } from './care-sheet';
import { followStateSchema } from './follow';
import { LIMITS } from './limits';
import { pageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  searchQuerySchema,
} from './primitives';
import { weekdaysSchema } from './watering-cycle';

export const CLIMATE_ZONES = [
  'tropical',
  'highland',
  'desert',
  'steppe',
  'mediterranean',
  'subtropical',
  'oceanic',
  'continental',
  'subarctic',
  'alpine',
] as const;
const climateZoneSchema = z.enum(CLIMATE_ZONES);
export type ClimateZone = z.infer<typeof climateZoneSchema>;

export const VISIBILITIES = ['private', 'followers', 'public'] as const;
const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** Names are in the user's language where it has one. */
export const townSchema = z.object({
  name: z.string(),
  /** A larger town close by. Set where a list has two towns of one name in one region. */
  nearbyTown: z.string().optional(),
  region: z.string(),
  countryCode: z.string(),
  countryName: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Town = z.infer<typeof townSchema>;

/** Enough to find a garden and ask to follow it. */
const gardenIdentitySchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  name: z.string(),
  visibility: visibilitySchema,
  followState: followStateSchema,
});

const showcaseSchema = gardenIdentitySchema.extend({
  description: z.string(),
  cover: photoSchema.nullable(),
  coverUrl: z.string().nullable(),
  /** Exact for the owner, and rounded to 2 decimals for everyone else. */
  lat: z.number(),
  lng: z.number(),
  townName: z.string(),
  regionCode: z.string(),
  regionName: z.string(),
  /** 0 without ratings. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  myRating: z.int().nullable(),
  followerCount: z.int(),
  achievements: z.object({
    score: z.int(),
    streakDays: z.int(),
    plantCount: z.int(),
    postCount: z.int(),
  }),
  /** In the order in which they were earned. */
  badges: z.array(badgeCodeSchema),
  /** The web page of a public garden. It links to `plotling://gardens/<id>`. */
  shareUrl: z.string().nullable(),
});

/** The user's own garden. */
export const gardenSchema = showcaseSchema.extend({
  access: z.literal('owner'),
  soilType: soilTypeSchema,
  climateZone: climateZoneSchema,
  timeZone: z.string(),
  showOnMap: z.boolean(),
  /** Moves waterings in open ground to the day on which the soil is estimated to dry. */
  soilAwareWatering: z.boolean(),
  /** The days on which waterings gather, from 1 for Monday to 7. */
  wateringWeekdays: weekdaysSchema,
  followRequestCount: z.int(),
  /** Hidden from everyone else by reports or a moderator. */
  hidden: z.boolean(),
});
export type Garden = z.infer<typeof gardenSchema>;

const visitedGardenSchema = showcaseSchema.extend({ access: z.literal('visitor') });
export type VisitedGarden = z.infer<typeof visitedGardenSchema>;

/** A `followers` garden whose owner has not approved the viewer. */
const lockedGardenSchema = gardenIdentitySchema.extend({ access: z.literal('locked') });
export type LockedGarden = z.infer<typeof lockedGardenSchema>;

/** The reply of `GET /gardens/:id`, and the item of every list of gardens. */
export const gardenPageSchema = z.discriminatedUnion('access', [
  gardenSchema,
  visitedGardenSchema,
  lockedGardenSchema,
]);
export type GardenPage = z.infer<typeof gardenPageSchema>;

export const gardenQuerySchema = pageQuerySchema.extend(searchQuerySchema.shape);
export type GardenQuery = z.infer<typeof gardenQuerySchema>;

/** Public gardens that the user does not follow. No garden is in both lists. */
export const gardenSuggestionsSchema = z.object({
  nearby: z.array(visitedGardenSchema.extend({ distanceKm: z.number() })),
  topRated: z.array(visitedGardenSchema),
});
export type GardenSuggestions = z.infer<typeof gardenSuggestionsSchema>;

export const ratingInputSchema = z.object({ stars: z.int().min(1).max(5) });

export const createGardenSchema = z.object({
  name: createTextSchema(LIMITS.nameLength),
  soilType: soilTypeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  visibility: visibilitySchema.optional(),
  showOnMap: z.boolean().optional(),
});
export type CreateGardenInput = z.infer<typeof createGardenSchema>;

/** Who sees a garden. */
export const audienceSchema = gardenSchema.pick({ visibility: true, showOnMap: true }).extend({
  /**
   * For a change from `public` to `followers`: true approves every follower, and false removes
   * them. Without it, those who were never approved become requests.
   */
  keepFollowers: z.boolean().optional(),
});
export type Audience = z.infer<typeof audienceSchema>;

export const updateGardenSchema = createGardenSchema
  .extend({
    climateZone: climateZoneSchema,
    soilAwareWatering: z.boolean(),
    wateringWeekdays: weekdaysSchema,
    description: createOptionalTextSchema(LIMITS.gardenDescriptionLength),
    coverPhotoId: idSchema.nullable(),
    keepFollowers: audienceSchema.shape.keepFollowers,
  })
  .partial()
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be sent together',
  );
export type UpdateGardenInput = z.infer<typeof updateGardenSchema>;
