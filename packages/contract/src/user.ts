import { z } from 'zod';
import { languageSchema } from './languages';
import { LIMITS } from './limits';
import { suspensionSchema } from './moderation';
import { createTextSchema, dateSchema, dateTimeSchema, idSchema } from './primitives';

const preferencesSchema = z.object({
  language: languageSchema,
  /** IANA name. Score, streak and reminders use it; due dates use the garden's. */
  timeZone: createTextSchema(64),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']),
  measurementSystem: z.enum(['metric', 'imperial']),
  remindersEnabled: z.boolean(),
  reminderHour: z.int().min(0).max(23),
  /** Consent to training the recognizer on the confirmed photos of the user's topics. */
  allowsPhotoTraining: z.boolean(),
});

export const userSchema = preferencesSchema.extend({
  id: idSchema,
  /** The e-mail address that the user signs in with. */
  authId: z.string(),
  /** Empty until onboarding sets it. */
  displayName: z.string(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  createdAt: dateTimeSchema,
  streakDays: z.int(),
  lastActiveDate: dateSchema.nullable(),
  score: z.int(),
  role: z.enum(['member', 'moderator']),
  gardenId: idSchema.nullable(),
  /** Set by `PUT /me/community-rules`, and required to post, comment or write in the forum. */
  hasAcceptedRules: z.boolean(),
  /** While set, the user cannot reach other users. */
  suspension: suspensionSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = preferencesSchema
  .extend({ displayName: createTextSchema(LIMITS.nameLength) })
  .partial();
export type UpdateUserInput = z.infer<typeof updateUserSchema>;
