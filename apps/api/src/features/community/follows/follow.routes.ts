import {
  createPageSchema,
  followerQuerySchema,
  followerSchema,
  gardenIdParamsSchema,
  gardenPageSchema,
  noContentSchema,
  pageQuerySchema,
  userIdParamsSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { listFollowedGardens } from '../garden-pages/garden-discovery.queries';
import { requireGardenId } from '../../access/garden-access';
import { approveFollower, deleteFollow, followGarden, listFollowers } from './follow.service';

/** `/follows` is the follower's side, and `/followers` the owner's. */
export const registerFollowRoutes: RouteModule = (router, context) => {
  const emptyResponse = { 204: noContentSchema };
  const followerOptions = { schema: { params: userIdParamsSchema, response: emptyResponse } };

  router.get(
    '/follows',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(gardenPageSchema) },
      },
    },
    (request) => listFollowedGardens(context, request.actor, request.query),
  );

  router.put(
    '/follows/:gardenId',
    { schema: { params: gardenIdParamsSchema, response: { 200: gardenPageSchema } } },
    (request) => followGarden(context, request.actor, request.params.gardenId),
  );

  router.delete(
    '/follows/:gardenId',
    { schema: { params: gardenIdParamsSchema, response: emptyResponse } },
    async ({ actor, params }, reply) => {
      await deleteFollow(context, { followerId: actor.userId, gardenId: params.gardenId });
      return reply.status(204).send();
    },
  );

  router.get(
    '/followers',
    {
      schema: {
        querystring: followerQuerySchema,
        response: { 200: createPageSchema(followerSchema) },
      },
    },
    (request) => listFollowers(context, request.actor, request.query),
  );

  router.put('/followers/:userId', followerOptions, async ({ actor, params }, reply) => {
    await approveFollower(context, actor, params.userId);
    return reply.status(204).send();
  });

  router.delete('/followers/:userId', followerOptions, async ({ actor, params }, reply) => {
    await deleteFollow(context, { followerId: params.userId, gardenId: requireGardenId(actor) });
    return reply.status(204).send();
  });
};
