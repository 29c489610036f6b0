import { updateUserSchema, userSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { acceptCommunityRules, getUser, updateUser } from './user.service';

export const registerUserRoutes: RouteModule = (router, context) => {
  router.get('/me', { schema: { response: { 200: userSchema } } }, (request) =>
    getUser(context, request.actor.userId),
  );

  router.patch(
    '/me',
    { schema: { body: updateUserSchema, response: { 200: userSchema } } },
    (request) => updateUser(context, request.actor.userId, request.body),
  );

  router.put('/me/community-rules', { schema: { response: { 200: userSchema } } }, (request) =>
    acceptCommunityRules(context, request.actor.userId),
  );
};
