import { DEFAULT_LANGUAGE, languageSchema, type Language } from '@plotling/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const querySchema = z.object({ language: languageSchema });

/** The `language` query parameter, or else the browser's first language, or else English. */
export function getPageLanguage({ query, headers }: FastifyRequest): Language {
  const browserLanguage = headers['accept-language']?.slice(0, 2);
  return (
    querySchema.safeParse(query).data?.language ??
    languageSchema.catch(DEFAULT_LANGUAGE).parse(browserLanguage)
  );
}
