import type { z } from 'zod';

export interface RouteDefinition {
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a form with a file instead of JSON. */
  isMultipart?: true;
  /** Without it, the route answers 204. */
  reply?: z.ZodType;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RouteTable = Record<`${Method} /${string}`, RouteDefinition>;
