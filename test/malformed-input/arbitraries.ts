import { LIMITS } from '@plotling/contract';
import fc from 'fast-check';

/** `FUZZ_SEED=7 FUZZ_RUNS=300` explores other inputs than the default run. */
export const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 8),
  endOnFailure: true,
};

const UNKNOWN_ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';

/** Values that pass a loose schema and that PostgreSQL then rejects. */
export const CRITICAL_VALUES = ['a\u0000b', 'a\ud800b', 2 ** 31];

const EDGE_TEXTS = [
  ...['', ' ', '\\', '%', "'", '"', '{{x}}', '$t(x)', '<b>', ':*&|!(', 'a\r\nb', '__proto__'],
  ...['NaN', 'Infinity', '1e400', '1e-400', '-1', '0.5', '1,5', '9'.repeat(30), 'constructor'],
  ...['0000-00-00', '1900-01-01', '2027-02-30', '2199-12-31', '2027-13'],
  ...['0000-01-01T00:00:00Z', '1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59'],
  ...['1,2,3', '180,90,-180,-90', 'NaN,NaN,NaN,NaN', '-1e308,-1e308,1e308,1e308'],
  ...[UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '🌱'.repeat(30), 'ﷺ'.repeat(60), 'x'.repeat(10_001)],
];
const EDGE_VALUES = [0, -1, 0.5, 5e-324, 1e308, 2 ** 53, true, null, [], [null], {}, undefined];

const cursorArbitrary = fc
  .array(
    fc.constantFrom(
      ...['2027-06-10', '2027-06-10T08:00:00+23:59', '1', '1.5', '1e30', String(2 ** 40)],
      'a\u0000b',
    ),
    { maxLength: 2 },
  )
  .map((sortKey) => [...sortKey, UNKNOWN_ID].join('~'));

export const valueArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...EDGE_TEXTS, ...EDGE_VALUES, ...CRITICAL_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(2, 6000).map((length) => Array(length).fill(UNKNOWN_ID)),
  cursorArbitrary,
);

export const headersArbitrary = fc.dictionary(
  fc.constantFrom(
    ...['accept-language', 'authorization', 'content-type', 'idempotency-key'],
    ...['if-none-match', 'origin', 'range', 'x-forwarded-for'],
  ),
  fc.oneof(fc.string(), fc.constantFrom('Bearer ', '*;q=x', 'constructor', 'x'.repeat(20_000))),
  { minKeys: 1, maxKeys: 2 },
);

const FILE_PART_HEADER = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

export const RAW_BODIES = [
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '{"text":'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json', JSON.stringify({ text: 'x'.repeat(LIMITS.jsonBodyBytes) })],
  ['application/x-www-form-urlencoded', 'email=%E0%A4%A&email=%00&code[]=1'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', 'no parts'],
  ['multipart/form-data; boundary=b', `${FILE_PART_HEADER}truncated`],
];

export const rawBodyArbitrary = fc.tuple(
  fc.constantFrom('text/plain', ...RAW_BODIES.map(([contentType]) => contentType)),
  fc.oneof(fc.json(), fc.uint8Array(), fc.constantFrom(...RAW_BODIES.map(([, body]) => body))),
);
