// A stand-in for PutObject, GetObject and DeleteObject that verifies Signature Version 4.
import { createHash, createHmac } from 'node:crypto';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';

const CREDENTIALS = {
  S3_REGION: 'eu-central-1',
  S3_ACCESS_KEY_ID: 'test-access-key',
  S3_SECRET_ACCESS_KEY: 'test-secret-key',
};

function computeAuthorization({ method, url, headers }: FastifyRequest): string {
  const signedHeaders = /SignedHeaders=([^,]+)/.exec(headers.authorization ?? '')?.[1] ?? '';
  const timestamp = String(headers['x-amz-date']);
  const scope = [timestamp.slice(0, 8), CREDENTIALS.S3_REGION, 's3', 'aws4_request'];
  const canonicalRequest = [
    method,
    url,
    '',
    ...signedHeaders.split(';').map((name) => `${name}:${String(headers[name])}`),
    '',
    signedHeaders,
    headers['x-amz-content-sha256'],
  ].join('\n');
  const requestHash = createHash('sha256').update(canonicalRequest).digest('hex');
  const stringToSign = ['AWS4-HMAC-SHA256', timestamp, scope.join('/'), requestHash].join('\n');

  let signature = Buffer.from(`AWS4${CREDENTIALS.S3_SECRET_ACCESS_KEY}`);
  for (const part of [...scope, stringToSign]) {
    signature = createHmac('sha256', signature).update(part).digest();
  }
  return [
    `AWS4-HMAC-SHA256 Credential=${CREDENTIALS.S3_ACCESS_KEY_ID}/${scope.join('/')}`,
    `SignedHeaders=${signedHeaders}`,
    `Signature=${signature.toString('hex')}`,
  ].join(', ');
}

function sendError(reply: FastifyReply, status: number, code: string) {
  return reply.status(status).type('application/xml').send(`<Error><Code>${code}</Code></Error>`);
}

export async function startS3Server() {
  const objects = new Map<string, Buffer>();
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  server.addHook('preHandler', async (request, reply) => {
    if (request.headers.authorization !== computeAuthorization(request)) {
      await sendError(reply, 403, 'SignatureDoesNotMatch');
    }
  });

  server.put<{ Body: Buffer }>('/bucket/*', (request, reply) => {
    objects.set(request.url, request.body);
    return reply.send();
  });
  server.get('/bucket/*', (request, reply) => {
    const content = objects.get(request.url);
    if (!content) return sendError(reply, 404, 'NoSuchKey');
    const range = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '');
    if (!range) return reply.send(content);
    return reply.status(206).send(content.subarray(Number(range[1]), Number(range[2]) + 1));
  });
  server.delete('/bucket/*', (request, reply) => {
    objects.delete(request.url);
    return reply.status(204).send();
  });

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    settings: { ...CREDENTIALS, S3_BUCKET_URL: `${origin}/bucket` },
    close: () => server.close(),
  };
}
