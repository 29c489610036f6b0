import { LANGUAGES, type Language } from '@plotling/contract';
import type { FastifyRequest } from 'fastify';

/** The first language of the `Accept-Language` header, if it is one of ours. */
export function findRequestLanguage({ headers }: FastifyRequest): Language | undefined {
  const code = headers['accept-language']?.toLowerCase().split(/[-,;]/, 1)[0];
  return LANGUAGES.find((language) => language === code);
}
