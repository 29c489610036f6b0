import { leaderboardParamsSchema, leaderboardSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { getLeaderboard } from './leaderboard.queries';

export const registerLeaderboardRoutes: RouteModule = (router, context) => {
  router.get(
    '/leaderboards/:scope',
    { schema: { params: leaderboardParamsSchema, response: { 200: leaderboardSchema } } },
    (request) => getLeaderboard(context, request.actor, request.params.scope),
  );
};
