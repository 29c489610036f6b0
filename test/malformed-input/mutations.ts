import fc from 'fast-check';
import {
  CRITICAL_VALUES,
  headersArbitrary,
  RAW_BODIES,
  rawBodyArbitrary,
  valueArbitrary,
} from './arbitraries';

/** Sets `value` at `path` in a valid request, such as `['body', 'photoIds', 0]`. */
interface Mutation {
  path: (string | number)[];
  value: unknown;
  contentType?: string;
}

/** For an OpenAPI operation: the mutations that always run, and a generator of further ones. */
export function createMutations(route: string, operation) {
  const fieldPaths = listFieldPaths(operation);
  const acceptsBody = !route.startsWith('GET');
  const isDeclaredType = ([contentType]) =>
    operation.requestBody?.content[contentType.split(';')[0]];
  const toBodyMutation = ([contentType, value]) => ({ path: ['body'], value, contentType });

  const examples: Mutation[] = [
    ...fieldPaths.flatMap((path) => CRITICAL_VALUES.map((value) => ({ path, value }))),
    ...RAW_BODIES.filter(isDeclaredType).map(toBodyMutation),
  ];
  const arbitrary = fc.oneof(
    headersArbitrary.map((value) => ({ path: ['headers'], value })),
    ...(acceptsBody ? [rawBodyArbitrary.map(toBodyMutation)] : []),
    ...fieldPaths.map((path) => valueArbitrary.map((value) => ({ path, value }))),
  );
  return { examples, arbitrary: fc.noBias(arbitrary) };
}

export function applyMutation(request, { path, value, contentType }: Mutation) {
  const headers = contentType && { 'content-type': contentType };
  const isInUrl = path[0] === 'params' || path[0] === 'query';
  return setAtPath({ ...request, headers }, path, isInUrl ? formatAsText(value) : value);
}

function listFieldPaths({ parameters = [], requestBody }) {
  const bodySchemas = Object.values(requestBody?.content ?? {}).map(({ schema }) => schema);
  return [
    ...parameters.map((parameter) => [
      parameter.in === 'path' ? 'params' : 'query',
      parameter.name,
    ]),
    ...bodySchemas.flatMap((schema) => listSchemaPaths(schema, ['body'])),
  ];
}

function listSchemaPaths(schema, parentPath) {
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return [
    ...children.flatMap(([key, childSchema]) => {
      const path = [...parentPath, key];
      return [path, ...listSchemaPaths(childSchema, path)];
    }),
    ...variants.flatMap((variant) => listSchemaPaths(variant, parentPath)),
  ];
}

/** Returns a changed copy of `target`. */
function setAtPath(target, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  if (target instanceof URLSearchParams || target instanceof FormData) {
    const form = new target.constructor();
    for (const [name, fieldValue] of target) form.set(name, fieldValue);
    form.set(key, formatAsText(value));
    return form;
  }
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  copy[key] = setAtPath(copy[key], remainingPath, value);
  return copy;
}

function formatAsText(value: unknown): string {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}
