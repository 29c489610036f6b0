import { homeWithFeedSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { getHome } from './home.service';

export const registerHomeRoutes: RouteModule = (router, context) => {
  router.get('/home', { schema: { response: { 200: homeWithFeedSchema } } }, (request) =>
    getHome(context, request.actor),
  );
};
