import type {
  AnchoredPage,
  CreateTopicInput,
  ForumReply,
  ForumTopic,
  Page,
  ReplyInput,
  SpeciesSuggestion,
  TopicQuery,
  UpdateTopicInput,
} from '@plotling/contract';
import { callApi, type Cursor } from './call-api';

export type TopicFilter = Pick<TopicQuery, 'category' | 'q' | 'scope'>;

export function fetchTopics(filter: TopicFilter, cursor: Cursor): Promise<Page<ForumTopic>> {
  return callApi('GET /forum', { query: { ...filter, cursor } });
}

export function fetchTopic(topicId: string): Promise<ForumTopic> {
  return callApi('GET /forum/:id', { params: { id: topicId } });
}

export function createTopic(input: CreateTopicInput, idempotencyKey: string): Promise<ForumTopic> {
  return callApi('POST /forum', { body: input, idempotencyKey });
}

export function updateTopic(topicId: string, input: UpdateTopicInput): Promise<ForumTopic> {
  return callApi('PATCH /forum/:id', { params: { id: topicId }, body: input });
}

export async function deleteTopic(topicId: string): Promise<void> {
  await callApi('DELETE /forum/:id', { params: { id: topicId } });
}

export function fetchReplies(
  topicId: string,
  cursor: Cursor,
  anchorId?: string,
): Promise<AnchoredPage<ForumReply>> {
  return callApi('GET /forum/:id/replies', {
    params: { id: topicId },
    query: { cursor, anchorId },
  });
}

export function createReply(
  topicId: string,
  input: ReplyInput,
  idempotencyKey: string,
): Promise<ForumReply> {
  return callApi('POST /forum/:id/replies', {
    params: { id: topicId },
    body: input,
    idempotencyKey,
  });
}

export function updateReply(replyId: string, input: ReplyInput): Promise<ForumReply> {
  return callApi('PATCH /forum/replies/:id', { params: { id: replyId }, body: input });
}

export async function deleteReply(replyId: string): Promise<void> {
  await callApi('DELETE /forum/replies/:id', { params: { id: replyId } });
}

export async function fetchSuggestions(topicId: string): Promise<SpeciesSuggestion[]> {
  return (await callApi('GET /forum/:id/suggestions', { params: { id: topicId } })).items;
}

export function setOwnSuggestion(topicId: string, speciesName: string): Promise<ForumReply> {
  return callApi('PUT /forum/:id/own-suggestion', {
    params: { id: topicId },
    body: { speciesName },
  });
}

export function acceptSuggestion(topicId: string, speciesName: string): Promise<ForumTopic> {
  return callApi('PUT /forum/:id/accepted-suggestion', {
    params: { id: topicId },
    body: { speciesName },
  });
}
