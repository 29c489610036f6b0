import type { Badge, BadgeCode, Leaderboard, LeaderboardScope, Progress } from '@plotling/contract';
import { apiClient, fetchAllPages } from './api-client';

export async function fetchProgress(): Promise<Progress> {
  return (await apiClient.get<Progress>('/progress')).data;
}

export async function fetchLeaderboard(scope: LeaderboardScope): Promise<Leaderboard> {
  return (await apiClient.get<Leaderboard>(`/leaderboards/${scope}`)).data;
}

export function fetchUnseenBadges(): Promise<Badge[]> {
  return fetchAllPages('/badges/unseen');
}

export async function markBadgeSeen(code: BadgeCode): Promise<void> {
  await apiClient.put(`/badges/${code}/seen`, {});
}
