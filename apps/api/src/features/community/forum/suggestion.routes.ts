import {
  createPageSchema,
  forumReplySchema,
  forumTopicSchema,
  idParamsSchema,
  speciesNameInputSchema,
  speciesSuggestionSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { acceptSuggestion, listSuggestions, setOwnSuggestion } from './suggestion.service';

export const registerSuggestionRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const body = speciesNameInputSchema;

  router.get(
    '/forum/:id/suggestions',
    { schema: { params, response: { 200: createPageSchema(speciesSuggestionSchema) } } },
    (request) => listSuggestions(context, request.actor, request.params.id),
  );

  router.put(
    '/forum/:id/own-suggestion',
    { schema: { params, body, response: { 200: forumReplySchema } } },
    (request) =>
      setOwnSuggestion(context, request.actor, request.params.id, request.body.speciesName),
  );

  router.put(
    '/forum/:id/accepted-suggestion',
    { schema: { params, body, response: { 200: forumTopicSchema } } },
    (request) =>
      acceptSuggestion(context, request.actor, request.params.id, request.body.speciesName),
  );
};
