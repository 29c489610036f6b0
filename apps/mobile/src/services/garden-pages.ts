import type {
  Follower,
  FollowerQuery,
  GardenPage,
  GardenSuggestions,
  Page,
} from '@plotling/contract';
import { apiClient, fetchPage, type Cursor } from './api-client';

export type FollowerState = FollowerQuery['state'];

export async function fetchGardenPage(gardenId: string): Promise<GardenPage> {
  return (await apiClient.get<GardenPage>(`/gardens/${gardenId}`)).data;
}

export function searchGardens(searchText: string, cursor: Cursor): Promise<Page<GardenPage>> {
  return fetchPage('/gardens', { q: searchText, cursor });
}

export async function fetchGardenSuggestions(): Promise<GardenSuggestions> {
  return (await apiClient.get<GardenSuggestions>('/gardens/suggestions')).data;
}

export function fetchFollowedGardens(cursor: Cursor): Promise<Page<GardenPage>> {
  return fetchPage('/follows', { cursor });
}

export async function followGarden(gardenId: string): Promise<GardenPage> {
  return (await apiClient.put<GardenPage>(`/follows/${gardenId}`, {})).data;
}

export async function unfollowGarden(gardenId: string): Promise<void> {
  await apiClient.delete(`/follows/${gardenId}`);
}

export async function rateGarden(gardenId: string, stars: number): Promise<GardenPage> {
  return (await apiClient.put<GardenPage>(`/ratings/${gardenId}`, { stars })).data;
}

export function fetchFollowers(state: FollowerState, cursor: Cursor): Promise<Page<Follower>> {
  return fetchPage('/followers', { state, cursor });
}

export async function approveFollower(userId: string): Promise<void> {
  await apiClient.put(`/followers/${userId}`, {});
}

export async function removeFollower(userId: string): Promise<void> {
  await apiClient.delete(`/followers/${userId}`);
}
