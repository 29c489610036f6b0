import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createOnnxRecognizer } from './onnx-recognizer';
import { getModelFiles, WEIGHTS_FILE_NAME } from './model-files';

let weightsDirectory;
let files;
let logger;

beforeEach(async () => {
  weightsDirectory = await mkdtemp(join(tmpdir(), 'weights-'));
  files = getModelFiles(weightsDirectory);
  logger = { error: vi.fn() };
});

afterEach(() => rm(weightsDirectory, { recursive: true }));

function waitUntilUnavailable(recognizer) {
  return vi.waitUntil(() => recognizer.getStatus() === 'unavailable');
}

test('has the status loading when it is returned', async () => {
  const recognizer = createOnnxRecognizer({ files, logger });

  expect(recognizer.getStatus()).toBe('loading');
  await recognizer.close();
});

test('logs one line that names the missing weights file', async () => {
  await waitUntilUnavailable(createOnnxRecognizer({ files, logger }));

  expect(logger.error).toHaveBeenCalledExactlyOnceWith(expect.stringContaining(WEIGHTS_FILE_NAME));
});

test('does not load weights with a wrong checksum', async () => {
  await writeFile(join(weightsDirectory, WEIGHTS_FILE_NAME), 'truncated');

  await waitUntilUnavailable(createOnnxRecognizer({ files, logger }));

  expect(logger.error).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('SHA-256'));
});

test('rejects a prediction while unavailable', async () => {
  const recognizer = createOnnxRecognizer({ files, logger });
  await waitUntilUnavailable(recognizer);

  const prediction = recognizer.predictSpecies(Buffer.alloc(0), new AbortController().signal);

  await expect(prediction).rejects.toThrow('status is unavailable');
});
