import {
  createPageSchema,
  createSnapshotReplySchema,
  guideSummarySchema,
  localizedGuideSchema,
  searchQuerySchema,
  snapshotQuerySchema,
} from '@plotling/contract';
import { createSinglePage } from '../../../database/keyset';
import type { RouteModule } from '../../../http/route-module';
import { toSnapshotReply } from '../../../lib/snapshot';
import { getGuideSnapshot } from './guide-catalog';
import { searchGuides } from './guide-search';

export const registerGuideRoutes: RouteModule = (router) => {
  router.get(
    '/guides',
    {
      schema: {
        querystring: snapshotQuerySchema,
        response: { 200: createSnapshotReplySchema(localizedGuideSchema) },
      },
    },
    (request) => toSnapshotReply(getGuideSnapshot(request.actor.language), request.query),
  );

  router.get(
    '/guides/search',
    {
      schema: {
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(guideSummarySchema) },
      },
    },
    (request) => createSinglePage(searchGuides(request.query.q, request.actor.language)),
  );
};
