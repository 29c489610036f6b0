import { idParamsSchema } from '@plotling/contract';
import { sendSeekableFile } from '../../../http/byte-range';
import type { RouteModule } from '../../../http/route-module';
import { signedQuerySchema } from './media-links';
import { getSignedVideo, openSignedPoster } from './video.service';

export const registerVideoRoutes: RouteModule = (router, context) => {
  const schema = { security: [], params: idParamsSchema, querystring: signedQuerySchema };

  router.get('/videos/:id/video.mp4', { schema }, async (request, reply) => {
    const file = await getSignedVideo(context, request.params.id, request.query);
    return sendSeekableFile(reply.type('video/mp4'), file);
  });

  router.get('/videos/:id/poster.jpg', { schema }, async (request, reply) => {
    const stream = await openSignedPoster(context, request.params.id, request.query);
    return reply.type('image/jpeg').header('cache-control', 'private, max-age=3600').send(stream);
  });
};
