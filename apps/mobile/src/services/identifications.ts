import type { FrameAnalysis, Identification } from '@plotling/contract';
import { callApi } from './call-api';

export function createIdentification(
  photoId: string,
  extraPhotoIds: string[] = [],
): Promise<Identification> {
  // A photo needs one identification, so its id serves as the idempotency key.
  return callApi('POST /identify', { body: { photoId, extraPhotoIds }, idempotencyKey: photoId });
}

export function analyzeFrame(photoId: string): Promise<FrameAnalysis> {
  return callApi('POST /identify/frame', { body: { photoId } });
}
