import type {
  Author,
  CreateReportInput,
  ModerationAction,
  ModerationDecision,
  ModerationItem,
  Page,
  ReportReceipt,
  ReportState,
  SuspendedUser,
  Suspension,
  User,
} from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export function acceptRules(): Promise<User> {
  return callApi('PUT /me/community-rules');
}

export function createReport(input: CreateReportInput): Promise<ReportReceipt> {
  return callApi('POST /reports', { body: input });
}

export function fetchBlockedUsers(cursor: Cursor): Promise<Page<Author>> {
  return callApi('GET /blocks', { query: { cursor } });
}

export async function blockUser(userId: string): Promise<void> {
  await callApi('PUT /blocks/:userId', { params: { userId } });
}

export async function unblockUser(userId: string): Promise<void> {
  await callApi('DELETE /blocks/:userId', { params: { userId } });
}

export function fetchReportedItems(
  state: ReportState,
  cursor: Cursor,
): Promise<Page<ModerationItem>> {
  return callApi('GET /reports', { query: { state, cursor } });
}

export function fetchModerationActions(cursor: Cursor): Promise<Page<ModerationAction>> {
  return callApi('GET /moderation/actions', { query: { cursor } });
}

export async function submitDecision(decision: ModerationDecision): Promise<void> {
  await callApi('POST /moderation/actions', { body: decision });
}

export function fetchSuspendedUsers(cursor: Cursor): Promise<Page<SuspendedUser>> {
  return callApi('GET /moderation/suspensions', { query: { cursor } });
}

export async function suspendUser(userId: string, suspension: Suspension): Promise<void> {
  await callApi('PUT /moderation/suspensions/:userId', { params: { userId }, body: suspension });
}

export async function reinstateUser(userId: string): Promise<void> {
  await callApi('DELETE /moderation/suspensions/:userId', { params: { userId } });
}
