import type { FrameAnalysis, Identification } from '@plotling/contract';
import { apiClient, createIdempotentConfig } from './api-client';

export async function createIdentification(photoId: string): Promise<Identification> {
  // A photo needs one identification, so its id serves as the idempotency key.
  const config = createIdempotentConfig(photoId);
  return (await apiClient.post<Identification>('/identify', { photoId }, config)).data;
}

export async function analyzeFrame(photoId: string): Promise<FrameAnalysis> {
  return (await apiClient.post<FrameAnalysis>('/identify/frame', { photoId })).data;
}
