import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../adapters/media-store/media-store';

const UNSATISFIABLE = -1;

export interface SeekableFile {
  byteCount: number;
  openStream(range?: ByteRange): Promise<Readable>;
}

/** Answers a request for one byte range with 206. Any other valid request gets the whole file. */
export async function sendSeekableFile(
  reply: FastifyReply,
  { byteCount, openStream }: SeekableFile,
): Promise<FastifyReply> {
  const ranges = parseRange(byteCount, reply.request.headers.range ?? '');
  reply.header('accept-ranges', 'bytes');
  if (ranges === UNSATISFIABLE) {
    return reply.status(416).header('content-range', `bytes */${byteCount}`).send();
  }

  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isSingleRange ? ranges[0] : undefined;
  const stream = await openStream(range);
  reply.header('cache-control', 'private, max-age=3600');
  if (!range) return reply.header('content-length', byteCount).send(stream);
  return reply
    .status(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`)
    .header('content-length', range.end - range.start + 1)
    .send(stream);
}
