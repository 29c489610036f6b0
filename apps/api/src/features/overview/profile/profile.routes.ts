import {
  createSessionSchema,
  sessionSchema,
  updateUserSchema,
  userSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { createSession } from '../../account/auth/session.service';
import { acceptCommunityRules, getUser } from '../../account/users/user.service';
import { presentUser, updateProfile } from './profile.service';

/** The routes that reply with a `User`, which spans the account, its garden and its score. */
export const registerProfileRoutes: RouteModule = (router, context) => {
  const response = { 200: userSchema };

  router.post(
    '/auth/session',
    { schema: { security: [], body: createSessionSchema, response: { 200: sessionSchema } } },
    async (request) => {
      const session = await createSession(context, request.body);
      return { ...session, user: await presentUser(context, session.user) };
    },
  );

  router.get('/me', { schema: { response } }, async (request) =>
    presentUser(context, await getUser(context, request.actor.userId)),
  );

  router.patch('/me', { schema: { body: updateUserSchema, response } }, async (request) =>
    presentUser(context, await updateProfile(context, request.actor, request.body)),
  );

  router.put('/me/community-rules', { schema: { response } }, async (request) =>
    presentUser(context, await acceptCommunityRules(context, request.actor.userId)),
  );
};
