import { DEFAULT_LANGUAGE, languageSchema, type Language } from '@plotling/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findRequestLanguage } from './request-language';

const querySchema = z.object({ language: languageSchema });

/** The `language` query parameter, or else the browser's first language, or else English. */
export function getPageLanguage(request: FastifyRequest): Language {
  return (
    querySchema.safeParse(request.query).data?.language ??
    findRequestLanguage(request) ??
    DEFAULT_LANGUAGE
  );
}
