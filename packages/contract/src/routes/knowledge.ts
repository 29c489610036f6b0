import { careProfileSchema, sharedCareProfileSchema } from '../care-profile';
import { positionSchema, townSchema } from '../garden';
import { guideSummarySchema, localizedGuideSchema } from '../guide';
import { createPageSchema } from '../pagination';
import { searchQuerySchema } from '../primitives';
import { createSnapshotReplySchema, snapshotQuerySchema } from '../snapshot';
import { speciesMatchSchema, speciesSchema } from '../species';
import { careSheetListItemSchema, careSheetListQuerySchema } from '../species-filter';
import type { RouteTable } from './route-definition';

export const KNOWLEDGE_ROUTES = {
  'GET /care-profiles': {
    query: snapshotQuerySchema,
    reply: createSnapshotReplySchema(sharedCareProfileSchema),
  },
  'GET /care-sheets': {
    query: careSheetListQuerySchema,
    reply: createPageSchema(careSheetListItemSchema),
  },
  'GET /guides': {
    query: snapshotQuerySchema,
    reply: createSnapshotReplySchema(localizedGuideSchema),
  },
  'GET /guides/search': { query: searchQuerySchema, reply: createPageSchema(guideSummarySchema) },
  'GET /plants/:id/care': { reply: careProfileSchema },
  'GET /species': { query: searchQuerySchema, reply: createPageSchema(speciesMatchSchema) },
  'GET /species/:name': { reply: speciesSchema },
  'GET /species/:name/care': { reply: careProfileSchema },
  'GET /towns': { query: searchQuerySchema, reply: createPageSchema(townSchema) },
  'POST /towns/nearest': { body: positionSchema, reply: townSchema },
} satisfies RouteTable;
