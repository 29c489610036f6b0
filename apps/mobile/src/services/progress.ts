import type { Badge, BadgeCode, Leaderboard, LeaderboardScope, Progress } from '@plotling/contract';
import { callApi, fetchAllPages } from './call-api';

export function fetchProgress(): Promise<Progress> {
  return callApi('GET /progress');
}

export function fetchLeaderboard(scope: LeaderboardScope): Promise<Leaderboard> {
  return callApi('GET /leaderboards/:scope', { params: { scope } });
}

export function fetchUnseenBadges(): Promise<Badge[]> {
  return fetchAllPages('GET /badges/unseen');
}

export async function markBadgeSeen(code: BadgeCode): Promise<void> {
  await callApi('PUT /badges/:code/seen', { params: { code } });
}
