import type { CreateTopicInput } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import type { OutgoingMessage } from '../../components';
import {
  acceptSuggestion,
  createReply,
  createTopic,
  deleteReply,
  deleteTopic,
  fetchReplies,
  fetchSuggestions,
  fetchTopic,
  fetchTopics,
  setOwnSuggestion,
  updateReply,
  updateTopic,
  type TopicFilter,
} from '../../services/forum';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import type { DraftPhoto } from '../../utils/local-photo';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useLiveInvalidation } from '../useLiveInvalidation';
import { usePagedQuery } from '../usePagedQuery';
import { usePhotoIdResolver } from '../usePhotoIdResolver';
import { useAppMutation } from '../useAppMutation';
import { useAnchoredQuery } from '../community/useAnchoredQuery';

const forumKeys = {
  all: ['forum'] as const,
  topicLists: ['forum', 'topics'] as const,
  topics: (filter: TopicFilter) => ['forum', 'topics', filter] as const,
  topic: (topicId: string) => ['forum', 'topic', topicId] as const,
  replies: (topicId: string) => ['forum', 'topic', topicId, 'replies'] as const,
  suggestions: (topicId: string) => ['forum', 'topic', topicId, 'suggestions'] as const,
};

type TopicDraft = CreateTopicInput & { photos: DraftPhoto[] };

export function useTopics(filter: TopicFilter) {
  const queryKey = forumKeys.topics(filter);
  const query = usePagedQuery(queryKey, (cursor) => fetchTopics(filter, cursor));
  // Beyond the first page, a new topic or reply would shift the rows that the user is reading.
  const isOnFirstPage = query.data?.pages.length === 1;
  useLiveInvalidation('forum', forumKeys.topicLists, (event) => {
    if (!('topicId' in event)) return false;
    if (event.change === 'created') return isOnFirstPage;
    return query.items.some((topic) => topic.id === event.topicId);
  });
  return query;
}

/** Also keeps the topic's replies, its suggestions and its row in the topic lists up to date. */
export function useTopic(topicId: string) {
  const queryKey = forumKeys.topic(topicId);
  useLiveInvalidation(
    `topic:${topicId}`,
    forumKeys.all,
    (event) => 'topicId' in event && event.topicId === topicId,
  );
  return useQuery({ queryKey, queryFn: () => fetchTopic(topicId), ...LIVE_QUERY_OPTIONS });
}

/** Oldest first. */
export function useReplies(topicId: string, initialReplyId?: string) {
  return useAnchoredQuery(
    forumKeys.replies(topicId),
    (cursor, anchorId) => fetchReplies(topicId, cursor, anchorId),
    initialReplyId,
  );
}

/** Creates a topic when `topicId` is undefined. */
export function useSaveTopic(topicId: string | undefined) {
  const sendTopic = useIdempotentRequest(createTopic, {
    update: ({ id }, input) => updateTopic(id, input),
  });
  const resolvePhotoIds = usePhotoIdResolver('story');
  return useAppMutation({
    mutationFn: async ({ photos, ...fields }: TopicDraft) => {
      const [photoId = null] = await resolvePhotoIds(photos);
      const input = { ...fields, photoId };
      return topicId ? updateTopic(topicId, input) : sendTopic(input);
    },
    invalidates: ['forum'],
  });
}

export function useCreateIdentificationTopic() {
  const sendTopic = useIdempotentRequest(createTopic, { remove: ({ id }) => deleteTopic(id) });
  const resolvePhotoIds = usePhotoIdResolver('plant');
  return useAppMutation({
    mutationFn: async ({ photos, ...fields }: TopicDraft) => {
      const [photoId, ...extraPhotoIds] = await resolvePhotoIds(photos);
      return sendTopic({ ...fields, photoId, extraPhotoIds });
    },
    invalidates: ['forum'],
  });
}

export function useDeleteTopic(topicId: string) {
  return useAppMutation({
    mutationFn: () => deleteTopic(topicId),
    invalidates: ['forum'],
    hasInlineError: true,
  });
}

export function useCreateReply(topicId: string) {
  return useAppMutation({
    mutationFn: async ({ text: body, idempotencyKey }: OutgoingMessage) => {
      const reply = await createReply(topicId, { body }, idempotencyKey);
      return reply.body === body ? reply : updateReply(reply.id, { body });
    },
    invalidates: ['forum'],
  });
}

export function useDeleteReply(replyId: string) {
  return useAppMutation({
    mutationFn: () => deleteReply(replyId),
    invalidates: ['forum'],
    hasInlineError: true,
  });
}

export function useSuggestions(topicId: string) {
  return useQuery({
    queryKey: forumKeys.suggestions(topicId),
    queryFn: () => fetchSuggestions(topicId),
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useSetOwnSuggestion(topicId: string) {
  return useAppMutation({
    mutationFn: (speciesName: string) => setOwnSuggestion(topicId, speciesName),
    invalidates: ['forum'],
  });
}

export function useWithdrawSuggestion() {
  return useAppMutation({ mutationFn: deleteReply, invalidates: ['forum'] });
}

export function useAcceptSuggestion(topicId: string) {
  return useAppMutation({
    mutationFn: (speciesName: string) => acceptSuggestion(topicId, speciesName),
    invalidates: ['forum'],
  });
}
