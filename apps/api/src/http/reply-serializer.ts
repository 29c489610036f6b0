import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a reply and drops every field that its schema does not name. The type provider's
 * serializer encodes instead of parsing, and zod compiles only the parsing direction.
 */
export const compileReplySerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (reply) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(reply));
  };
};
