import type { Photo } from '@plotling/contract';
import { z } from 'zod';
import type { AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { isSignatureValid, signMessage } from '../../../lib/secrets';
import type { PhotoEntity } from './photo.entity';

const SECONDS_PER_HOUR = 3600;

export const signedQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string(),
});
export type SignedQuery = z.infer<typeof signedQuerySchema>;

export type PhotoRow = Pick<PhotoEntity, 'id' | 'takenAt' | 'hasCaptureDate' | 'width' | 'height'>;

/** The links grant access, so call this only for a user who may see the photo. */
export function toPhoto(context: AppContext, row: PhotoRow): Photo {
  const { id, hasCaptureDate, width, height } = row;
  const takenAt = row.takenAt.toISOString();
  return { id, ...toPhotoLinks(context, id), takenAt, hasCaptureDate, width, height };
}

export function toPhotoLinks(context: AppContext, id: string): Pick<Photo, 'url' | 'thumbnailUrl'> {
  const baseUrl = `${context.settings.PUBLIC_URL}/media/${id}`;
  const query = createSignedQuery(context, id);
  return { url: `${baseUrl}/full?${query}`, thumbnailUrl: `${baseUrl}/thumbnail?${query}` };
}

/** Unix seconds, 1 to 2 hours ahead. It is the same within a clock hour, so HTTP caches can reuse a file. */
export function getLinkExpiry(context: AppContext): number {
  return (Math.floor(getUnixSeconds(context) / SECONDS_PER_HOUR) + 2) * SECONDS_PER_HOUR;
}

export function createSignedQuery(context: AppContext, mediaId: string): string {
  const expires = getLinkExpiry(context);
  const signature = signMessage(context.settings.SECRET_KEY, getSignedMessage(mediaId, expires));
  return `expires=${expires}&signature=${signature}`;
}

export function assertSignedQuery(context: AppContext, mediaId: string, query: SignedQuery): void {
  const message = getSignedMessage(mediaId, query.expires);
  if (!isSignatureValid(context.settings.SECRET_KEY, message, query.signature)) {
    throw new ApiError('forbidden', `signature is not valid for media ${mediaId}`);
  }
  if (query.expires <= getUnixSeconds(context)) {
    throw new ApiError('forbidden', `the link to media ${mediaId} has expired`);
  }
}

function getSignedMessage(mediaId: string, expires: number): string {
  return `media:${mediaId}:${expires}`;
}

function getUnixSeconds({ clock }: AppContext): number {
  return clock.now().getTime() / 1000;
}
