import { progressSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { getProgress } from './progress.service';

export const registerProgressRoutes: RouteModule = (router, context) => {
  router.get('/progress', { schema: { response: { 200: progressSchema } } }, (request) =>
    getProgress(context, request.actor),
  );
};
