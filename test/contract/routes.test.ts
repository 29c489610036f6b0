import swagger from '@fastify/swagger';
import { noContentSchema } from '@plotling/contract';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';
import { API_ROUTES } from '../../packages/contract/src/routes';
import { getOperationsByRoute } from '../access/routes';
import { startSuiteServer } from '../support/suite-server';

const serverOperations = await getOperationsByRoute(await startSuiteServer());
const contractPaths = await describeContractRoutes();

/** The OpenAPI paths of a server that declares exactly the contract's routes. */
async function describeContractRoutes() {
  const app = Fastify();
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, { openapi: {}, transform: jsonSchemaTransform });
  for (const [route, { query, body, reply }] of Object.entries(API_ROUTES)) {
    const [method, url] = route.split(' ');
    const response = reply ? { 200: reply } : { 204: noContentSchema };
    const schema = { ...(query && { querystring: query }), ...(body && { body }), response };
    app.route({ method, url, schema, handler: () => undefined });
  }
  await app.ready();
  return JSON.parse(JSON.stringify(app.swagger().paths));
}

function pickSchemas({ parameters = [], requestBody, responses }) {
  return {
    query: parameters.filter((parameter) => parameter.in === 'query'),
    body: requestBody?.content['application/json'],
    responses,
  };
}

test.each(Object.keys(API_ROUTES))('the server declares %s as the contract does', (route) => {
  const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
  const serverOperation = serverOperations[`${method} ${path}`];

  expect(serverOperation, 'the server has no such route').toBeDefined();
  expect(pickSchemas(serverOperation)).toEqual(
    pickSchemas(contractPaths[path][method.toLowerCase()]),
  );
});
