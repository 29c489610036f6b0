import { createPageSchema, dailyForecastSchema, weatherQuerySchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { getForecast } from './weather.service';

export const registerWeatherRoutes: RouteModule = (router, context) => {
  const response = { 200: createPageSchema(dailyForecastSchema) };

  router.get('/weather', { schema: { querystring: weatherQuerySchema, response } }, (request) =>
    getForecast(context, request.actor, request.query),
  );
};
