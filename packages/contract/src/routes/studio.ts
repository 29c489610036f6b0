import { createPageSchema, pageQuerySchema } from '../pagination';
import { postSchema, createReelPostSchema } from '../post';
import {
  createReelSchema,
  reelSchema,
  studioPhotoQuerySchema,
  studioPhotoSchema,
  studioPlantSchema,
  updateReelSchema,
} from '../reel';
import type { RouteTable } from './route-definition';

export const STUDIO_ROUTES = {
  'GET /reels': { query: pageQuerySchema, reply: createPageSchema(reelSchema) },
  'GET /reels/photos': {
    query: studioPhotoQuerySchema,
    reply: createPageSchema(studioPhotoSchema),
  },
  'GET /reels/plants': { reply: createPageSchema(studioPlantSchema) },
  'POST /reels': { body: createReelSchema, reply: reelSchema },
  'GET /reels/:id': { reply: reelSchema },
  'PATCH /reels/:id': { body: updateReelSchema, reply: reelSchema },
  'DELETE /reels/:id': {},
  'POST /reels/:id/retry': { reply: reelSchema },
  'POST /reels/:id/posts': { body: createReelPostSchema, reply: postSchema },
} satisfies RouteTable;
