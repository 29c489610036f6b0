import type {
  CreateReelInput,
  CreateReelPostInput,
  Page,
  Post,
  Reel,
  ReelMood,
  StudioPhoto,
  StudioPhotoFilter,
  StudioPlant,
} from '@plotling/contract';
import { callApi, fetchAllPages, type Cursor } from './call-api';

export function fetchReels(cursor: Cursor): Promise<Page<Reel>> {
  return callApi('GET /reels', { query: { cursor } });
}

export function fetchStudioPhotos(
  filter: StudioPhotoFilter,
  cursor: Cursor,
): Promise<Page<StudioPhoto>> {
  return callApi('GET /reels/photos', { query: { ...filter, cursor } });
}

export function fetchAllStudioPhotos(filter: StudioPhotoFilter): Promise<StudioPhoto[]> {
  return fetchAllPages('GET /reels/photos', { query: filter });
}

export function fetchStudioPlants(): Promise<StudioPlant[]> {
  return fetchAllPages('GET /reels/plants');
}

export function fetchReel(reelId: string): Promise<Reel> {
  return callApi('GET /reels/:id', { params: { id: reelId } });
}

export function createReel(input: CreateReelInput, idempotencyKey: string): Promise<Reel> {
  return callApi('POST /reels', { body: input, idempotencyKey });
}

export function changeReelMood(reelId: string, mood: ReelMood): Promise<Reel> {
  return callApi('PATCH /reels/:id', { params: { id: reelId }, body: { mood } });
}

export function retryReel(reelId: string): Promise<Reel> {
  return callApi('POST /reels/:id/retry', { params: { id: reelId } });
}

export async function deleteReel(reelId: string): Promise<void> {
  await callApi('DELETE /reels/:id', { params: { id: reelId } });
}

export function postReel(
  reelId: string,
  input: CreateReelPostInput,
  idempotencyKey: string,
): Promise<Post> {
  return callApi('POST /reels/:id/posts', {
    params: { id: reelId },
    body: input,
    idempotencyKey,
  });
}
