import type {
  CreateTopicInput,
  ForumReply,
  ForumTopic,
  Page,
  ReplyInput,
  TopicQuery,
  UpdateTopicInput,
} from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchPage, type Cursor } from './api-client';

export type TopicFilter = Pick<TopicQuery, 'category' | 'q'>;

export function fetchTopics(filter: TopicFilter, cursor: Cursor): Promise<Page<ForumTopic>> {
  return fetchPage('/forum', { ...filter, cursor });
}

export async function fetchTopic(topicId: string): Promise<ForumTopic> {
  return (await apiClient.get<ForumTopic>(`/forum/${topicId}`)).data;
}

export async function createTopic(
  input: CreateTopicInput,
  idempotencyKey: string,
): Promise<ForumTopic> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<ForumTopic>('/forum', input, config)).data;
}

export async function updateTopic(topicId: string, input: UpdateTopicInput): Promise<ForumTopic> {
  return (await apiClient.patch<ForumTopic>(`/forum/${topicId}`, input)).data;
}

export async function deleteTopic(topicId: string): Promise<void> {
  await apiClient.delete(`/forum/${topicId}`);
}

export function fetchReplies(topicId: string, cursor: Cursor): Promise<Page<ForumReply>> {
  return fetchPage(`/forum/${topicId}/replies`, { cursor });
}

export async function createReply(
  topicId: string,
  input: ReplyInput,
  idempotencyKey: string,
): Promise<ForumReply> {
  const config = createIdempotentConfig(idempotencyKey);
  return (await apiClient.post<ForumReply>(`/forum/${topicId}/replies`, input, config)).data;
}

export async function updateReply(replyId: string, input: ReplyInput): Promise<ForumReply> {
  return (await apiClient.patch<ForumReply>(`/forum/replies/${replyId}`, input)).data;
}

export async function deleteReply(replyId: string): Promise<void> {
  await apiClient.delete(`/forum/replies/${replyId}`);
}
