import type { z } from 'zod';
import { ACCOUNT_ROUTES } from './account';
import { COMMUNITY_ROUTES } from './community';
import { GARDEN_ROUTES } from './garden';
import { KNOWLEDGE_ROUTES } from './knowledge';
import { STUDIO_ROUTES } from './studio';

/** The routes that the app calls. A test compares each with the server's declaration. */
export const API_ROUTES = {
  ...ACCOUNT_ROUTES,
  ...KNOWLEDGE_ROUTES,
  ...GARDEN_ROUTES,
  ...COMMUNITY_ROUTES,
  ...STUDIO_ROUTES,
};

type Definitions = typeof API_ROUTES;

/** A method and a path pattern, such as `GET /plants/:id`. */
export type ApiRoute = keyof Definitions;

export type ApiRequest<Route extends ApiRoute> = ParamsPart<ParamName<Route>> &
  QueryPart<Definitions[Route]> &
  BodyPart<Definitions[Route]>;

export type ApiReply<Route extends ApiRoute> = Definitions[Route] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;

type ParamName<Path> = Path extends `${infer Segment}/${infer Rest}`
  ? ParamName<Segment> | ParamName<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;

type ParamsPart<Name extends string> = [Name] extends [never]
  ? { params?: never }
  : { params: Record<Name, string> };

type QueryPart<Definition> = Definition extends { query: infer Schema }
  ? object extends QueryInput<Schema>
    ? { query?: QueryInput<Schema> }
    : { query: QueryInput<Schema> }
  : { query?: never };

/** The input type of a coerced field is `unknown`, so its output type stands in. */
type QueryInput<Schema, Input = z.input<Schema>, Output = z.output<Schema>> = {
  [Key in keyof Input]: unknown extends Input[Key] ? Output[Key & keyof Output] : Input[Key];
};

type BodyPart<Definition> = Definition extends { body: infer Schema }
  ? { body: z.input<Schema> }
  : Definition extends { isMultipart: true }
    ? { body: FormData }
    : { body?: never };
