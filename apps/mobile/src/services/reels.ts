import type { CreateReelInput, Page, Post, Reel, ReelMood, StudioPhoto } from '@plotling/contract';
import {
  apiClient,
  createIdempotentConfig,
  fetchAllPages,
  fetchPage,
  type Cursor,
} from './api-client';

export function fetchReels(cursor: Cursor): Promise<Page<Reel>> {
  return fetchPage('/reels', { cursor });
}

export function fetchStudioPhotos(): Promise<StudioPhoto[]> {
  return fetchAllPages('/reels/photos');
}

export async function fetchReel(reelId: string): Promise<Reel> {
  return (await apiClient.get<Reel>(`/reels/${reelId}`)).data;
}

export async function createReel(input: CreateReelInput, idempotencyKey: string): Promise<Reel> {
  return (await apiClient.post<Reel>('/reels', input, createIdempotentConfig(idempotencyKey))).data;
}

export async function changeReelMood(reelId: string, mood: ReelMood): Promise<Reel> {
  return (await apiClient.patch<Reel>(`/reels/${reelId}`, { mood })).data;
}

export async function retryReel(reelId: string): Promise<Reel> {
  return (await apiClient.post<Reel>(`/reels/${reelId}/retry`, {})).data;
}

export async function deleteReel(reelId: string): Promise<void> {
  await apiClient.delete(`/reels/${reelId}`);
}

export async function postReel(
  reelId: string,
  text: string,
  idempotencyKey: string,
): Promise<Post> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<Post>(`/reels/${reelId}/posts`, { text }, config)).data;
}
