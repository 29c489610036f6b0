import { activityPageSchema, markActivityReadSchema, unreadCountSchema } from '../activity';
import { authorSchema } from '../author';
import { badgeSchema } from '../badge';
import {
  commentQuerySchema,
  commentSchema,
  createCommentSchema,
  updateCommentSchema,
} from '../comment';
import { followerQuerySchema, followerSchema } from '../follow';
import {
  createTopicSchema,
  forumReplySchema,
  forumTopicSchema,
  replyInputSchema,
  speciesNameInputSchema,
  speciesSuggestionSchema,
  topicQuerySchema,
  updateTopicSchema,
} from '../forum';
import {
  gardenPageSchema,
  gardenQuerySchema,
  gardenSuggestionsSchema,
  ratingInputSchema,
} from '../garden';
import {
  createListingSchema,
  listingSchema,
  nearbyQuerySchema,
  threadMessageInputSchema,
  threadMessageSchema,
  threadQuerySchema,
  threadSchema,
  updateListingSchema,
} from '../listing';
import {
  mapConfigSchema,
  mapPageSchema,
  mapQuerySchema,
  pinPreviewQuerySchema,
  pinPreviewSchema,
} from '../map';
import {
  createReportSchema,
  moderationActionSchema,
  moderationDecisionSchema,
  moderationItemSchema,
  moderationQuerySchema,
  reportReceiptSchema,
  suspendedUserSchema,
  suspensionSchema,
} from '../moderation';
import {
  anchoredPageQuerySchema,
  createAnchoredPageSchema,
  createPageSchema,
  pageQuerySchema,
} from '../pagination';
import { createPostSchema, postQuerySchema, postSchema, updatePostSchema } from '../post';
import { leaderboardSchema, progressSchema } from '../progress';
import type { RouteTable } from './route-definition';

export const COMMUNITY_ROUTES = {
  'GET /gardens': { query: gardenQuerySchema, reply: createPageSchema(gardenPageSchema) },
  'GET /gardens/suggestions': { reply: gardenSuggestionsSchema },
  'GET /gardens/:id': { reply: gardenPageSchema },
  'GET /follows': { query: pageQuerySchema, reply: createPageSchema(gardenPageSchema) },
  'PUT /follows/:gardenId': { reply: gardenPageSchema },
  'DELETE /follows/:gardenId': {},
  'GET /followers': { query: followerQuerySchema, reply: createPageSchema(followerSchema) },
  'PUT /followers/:userId': {},
  'DELETE /followers/:userId': {},
  'PUT /ratings/:gardenId': { body: ratingInputSchema, reply: gardenPageSchema },
  'DELETE /ratings/:gardenId': {},

  'GET /feed': { query: pageQuerySchema, reply: createPageSchema(postSchema) },
  'GET /posts': { query: postQuerySchema, reply: createPageSchema(postSchema) },
  'POST /posts': { body: createPostSchema, reply: postSchema },
  'GET /posts/:id': { reply: postSchema },
  'PATCH /posts/:id': { body: updatePostSchema, reply: postSchema },
  'DELETE /posts/:id': {},
  'GET /comments': { query: commentQuerySchema, reply: createAnchoredPageSchema(commentSchema) },
  'POST /comments': { body: createCommentSchema, reply: commentSchema },
  'PATCH /comments/:id': { body: updateCommentSchema, reply: commentSchema },
  'DELETE /comments/:id': {},

  'GET /forum': { query: topicQuerySchema, reply: createPageSchema(forumTopicSchema) },
  'POST /forum': { body: createTopicSchema, reply: forumTopicSchema },
  'GET /forum/:id': { reply: forumTopicSchema },
  'PATCH /forum/:id': { body: updateTopicSchema, reply: forumTopicSchema },
  'DELETE /forum/:id': {},
  'GET /forum/:id/replies': {
    query: anchoredPageQuerySchema,
    reply: createAnchoredPageSchema(forumReplySchema),
  },
  'POST /forum/:id/replies': { body: replyInputSchema, reply: forumReplySchema },
  'PATCH /forum/replies/:id': { body: replyInputSchema, reply: forumReplySchema },
  'DELETE /forum/replies/:id': {},
  'GET /forum/:id/suggestions': { reply: createPageSchema(speciesSuggestionSchema) },
  'PUT /forum/:id/own-suggestion': { body: speciesNameInputSchema, reply: forumReplySchema },
  'PUT /forum/:id/accepted-suggestion': { body: speciesNameInputSchema, reply: forumTopicSchema },

  'GET /listings': { query: nearbyQuerySchema, reply: createPageSchema(listingSchema) },
  'GET /me/listings': { query: pageQuerySchema, reply: createPageSchema(listingSchema) },
  'POST /listings': { body: createListingSchema, reply: listingSchema },
  'GET /listings/:id': { reply: listingSchema },
  'PATCH /listings/:id': { body: updateListingSchema, reply: listingSchema },
  'DELETE /listings/:id': {},
  'POST /listings/:id/renew': { reply: listingSchema },
  'PUT /listings/:id/thread': { reply: threadSchema },
  'GET /threads': { query: threadQuerySchema, reply: createPageSchema(threadSchema) },
  'GET /threads/:id': { reply: threadSchema },
  'GET /threads/:id/messages': {
    query: pageQuerySchema,
    reply: createPageSchema(threadMessageSchema),
  },
  'POST /threads/:id/messages': { body: threadMessageInputSchema, reply: threadMessageSchema },
  'POST /threads/:id/read': {},

  'GET /map': { query: mapQuerySchema, reply: mapPageSchema },
  'GET /map/config': { reply: mapConfigSchema },
  'GET /map/previews': { query: pinPreviewQuerySchema, reply: createPageSchema(pinPreviewSchema) },

  'GET /activity': { query: pageQuerySchema, reply: activityPageSchema },
  'POST /activity/read': { body: markActivityReadSchema, reply: unreadCountSchema },
  'GET /progress': { reply: progressSchema },
  'GET /leaderboards/:scope': { reply: leaderboardSchema },
  'GET /badges/unseen': { reply: createPageSchema(badgeSchema) },
  'PUT /badges/:code/seen': {},

  'GET /blocks': { query: pageQuerySchema, reply: createPageSchema(authorSchema) },
  'PUT /blocks/:userId': {},
  'DELETE /blocks/:userId': {},
  'GET /reports': { query: moderationQuerySchema, reply: createPageSchema(moderationItemSchema) },
  'POST /reports': { body: createReportSchema, reply: reportReceiptSchema },
  'GET /moderation/actions': {
    query: pageQuerySchema,
    reply: createPageSchema(moderationActionSchema),
  },
  'POST /moderation/actions': { body: moderationDecisionSchema },
  'GET /moderation/suspensions': {
    query: pageQuerySchema,
    reply: createPageSchema(suspendedUserSchema),
  },
  'PUT /moderation/suspensions/:userId': { body: suspensionSchema },
  'DELETE /moderation/suspensions/:userId': {},
} satisfies RouteTable;
