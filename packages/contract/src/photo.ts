import { z } from 'zod';
import { dateTimeSchema, idSchema } from './primitives';

const photoKindSchema = z.enum(['plant', 'garden', 'story']);
export type PhotoKind = z.infer<typeof photoKindSchema>;

/** The URLs are signed and expire, so clients cache the image by `id`. */
export const photoSchema = z.object({
  id: idSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  takenAt: dateTimeSchema,
  /** False while `takenAt` is only the time of the upload. */
  hasCaptureDate: z.boolean(),
  width: z.int(),
  height: z.int(),
});
export type Photo = z.infer<typeof photoSchema>;

/** The text parts of the multipart upload; the image is the part named `file`. */
export const uploadPhotoFieldsSchema = z.object({
  takenAt: dateTimeSchema.optional(),
  kind: photoKindSchema.optional(),
});
export type UploadPhotoFields = z.infer<typeof uploadPhotoFieldsSchema>;

export const updatePhotoSchema = z.object({ takenAt: dateTimeSchema });
export type UpdatePhotoInput = z.infer<typeof updatePhotoSchema>;

export const photoReferenceSchema = z.object({ photoId: idSchema });

/** Of a user's photos and videos. */
export const storageUsageSchema = z.object({ usedBytes: z.int(), quotaBytes: z.int() });
export type StorageUsage = z.infer<typeof storageUsageSchema>;
