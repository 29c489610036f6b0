import { z } from 'zod';
import { authorSchema } from './author';
import { LIMITS } from './limits';
import { pageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import { createOptionalTextSchema, createTextSchema, dateTimeSchema, idSchema } from './primitives';

export const LISTING_TYPES = ['cutting', 'help', 'openGarden'] as const;
const listingTypeSchema = z.enum(LISTING_TYPES);
export type ListingType = z.infer<typeof listingTypeSchema>;

export const LISTING_DIRECTIONS = ['offer', 'request'] as const;
const listingDirectionSchema = z.enum(LISTING_DIRECTIONS);
export type ListingDirection = z.infer<typeof listingDirectionSchema>;

const listingStateSchema = z.enum(['open', 'taken', 'closed']);
export type ListingState = z.infer<typeof listingStateSchema>;

export const NEARBY_RADII_KM = [5, 10, 25, 50] as const;
export const DEFAULT_NEARBY_RADIUS_KM = 10;
export const LISTING_LIFETIME_DAYS = 30;

export const listingSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  owner: authorSchema,
  type: listingTypeSchema,
  direction: listingDirectionSchema,
  title: z.string(),
  body: z.string(),
  photo: photoSchema.nullable(),
  /** The position of the owner's garden, rounded to 2 decimals. */
  lat: z.number(),
  lng: z.number(),
  /** From the rounded position of the viewer's garden. */
  distanceKm: z.number(),
  /** The date of an open garden. */
  startsAt: dateTimeSchema.nullable(),
  state: listingStateSchema,
  expiresAt: dateTimeSchema,
  /** True from `expiresAt`, or from one day after `startsAt`. */
  isExpired: z.boolean(),
  /** Only its owner receives a hidden listing. */
  hidden: z.boolean(),
  createdAt: dateTimeSchema,
  editedAt: dateTimeSchema.nullable(),
});
export type NearbyListing = z.infer<typeof listingSchema>;

export const createListingSchema = z.object({
  type: listingTypeSchema,
  /** The default is `offer`. */
  direction: listingDirectionSchema.optional(),
  title: createTextSchema(LIMITS.listingTitleLength),
  body: createOptionalTextSchema(LIMITS.bodyLength),
  photoId: idSchema.nullish(),
  startsAt: dateTimeSchema.nullish(),
});
export type CreateListingInput = z.infer<typeof createListingSchema>;

export const updateListingSchema = createListingSchema
  .extend({ state: listingStateSchema })
  .partial();
export type UpdateListingInput = z.infer<typeof updateListingSchema>;

const nearbyFilterSchema = z.object({
  radiusKm: z.coerce.number().pipe(z.literal(NEARBY_RADII_KM)).default(DEFAULT_NEARBY_RADIUS_KM),
  type: listingTypeSchema.optional(),
  direction: listingDirectionSchema.optional(),
});
export type NearbyFilter = z.infer<typeof nearbyFilterSchema>;

export const nearbyQuerySchema = pageQuerySchema.extend(nearbyFilterSchema.shape);
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

/** A change of a listing that its guests are told about. */
export const listingEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rescheduled'), startsAt: dateTimeSchema }),
  z.object({ type: z.enum(['relocated', 'open', 'taken', 'closed', 'deleted']) }),
]);
export type ListingEvent = z.infer<typeof listingEventSchema>;

/** The private conversation between a listing's owner and one interested user. */
export const threadSchema = z.object({
  id: idSchema,
  /** While the listing is hidden, nobody can write and the guest gets an empty title. */
  listing: listingSchema.pick({
    id: true,
    ownerId: true,
    type: true,
    title: true,
    state: true,
    isExpired: true,
    hidden: true,
  }),
  /** The participant who is not the viewer. */
  partner: authorSchema,
  /** The start of the newest message. */
  excerpt: z.string(),
  /** Set when the newest message is an event. */
  lastEvent: listingEventSchema.nullable(),
  unreadCount: z.int(),
  /** Null until the first message. */
  lastMessageAt: dateTimeSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadQuerySchema = pageQuerySchema.extend({ listingId: idSchema.optional() });
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const threadMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  authorId: idSchema,
  text: z.string(),
  /** Set on a line that the server wrote. Its `text` is empty. */
  event: listingEventSchema.nullable(),
  /** Only its author receives a hidden message. */
  hidden: z.boolean(),
  createdAt: dateTimeSchema,
});
export type ThreadMessage = z.infer<typeof threadMessageSchema>;

export const threadMessageInputSchema = z.object({ text: createTextSchema(LIMITS.messageLength) });
export type ThreadMessageInput = z.infer<typeof threadMessageInputSchema>;
