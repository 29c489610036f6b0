import type {
  Follower,
  FollowerQuery,
  GardenPage,
  GardenSuggestions,
  Page,
} from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export type FollowerState = FollowerQuery['state'];

export function fetchGardenPage(gardenId: string): Promise<GardenPage> {
  return callApi('GET /gardens/:id', { params: { id: gardenId } });
}

export function searchGardens(searchText: string, cursor: Cursor): Promise<Page<GardenPage>> {
  return callApi('GET /gardens', { query: { q: searchText, cursor } });
}

export function fetchGardenSuggestions(): Promise<GardenSuggestions> {
  return callApi('GET /gardens/suggestions');
}

export function fetchFollowedGardens(cursor: Cursor): Promise<Page<GardenPage>> {
  return callApi('GET /follows', { query: { cursor } });
}

export function followGarden(gardenId: string): Promise<GardenPage> {
  return callApi('PUT /follows/:gardenId', { params: { gardenId } });
}

export async function unfollowGarden(gardenId: string): Promise<void> {
  await callApi('DELETE /follows/:gardenId', { params: { gardenId } });
}

export function rateGarden(gardenId: string, stars: number): Promise<GardenPage> {
  return callApi('PUT /ratings/:gardenId', { params: { gardenId }, body: { stars } });
}

export async function deleteRating(gardenId: string): Promise<void> {
  await callApi('DELETE /ratings/:gardenId', { params: { gardenId } });
}

export function fetchFollowers(state: FollowerState, cursor: Cursor): Promise<Page<Follower>> {
  return callApi('GET /followers', { query: { state, cursor } });
}

export async function approveFollower(userId: string): Promise<void> {
  await callApi('PUT /followers/:userId', { params: { userId } });
}

export async function removeFollower(userId: string): Promise<void> {
  await callApi('DELETE /followers/:userId', { params: { userId } });
}
