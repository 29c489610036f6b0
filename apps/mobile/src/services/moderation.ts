import type {
  Author,
  CreateReportInput,
  ModerationAction,
  ModerationDecision,
  ModerationItem,
  Page,
  ReportState,
  User,
} from '@plotling/contract';
import { apiClient, fetchPage, type Cursor } from './api-client';

export async function acceptRules(): Promise<User> {
  return (await apiClient.put<User>('/me/community-rules', {})).data;
}

export async function createReport(input: CreateReportInput): Promise<void> {
  await apiClient.post('/reports', input);
}

export function fetchBlockedUsers(cursor: Cursor): Promise<Page<Author>> {
  return fetchPage('/blocks', { cursor });
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.put(`/blocks/${userId}`, {});
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/blocks/${userId}`);
}

export function fetchReportedItems(
  state: ReportState,
  cursor: Cursor,
): Promise<Page<ModerationItem>> {
  return fetchPage('/reports', { state, cursor });
}

export function fetchModerationActions(cursor: Cursor): Promise<Page<ModerationAction>> {
  return fetchPage('/moderation/actions', { cursor });
}

export async function submitDecision(decision: ModerationDecision): Promise<void> {
  await apiClient.post('/moderation/actions', decision);
}
