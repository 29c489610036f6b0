import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, vi } from 'vitest';

/** Points TMPDIR at a new directory until the test file ends, and returns its path. */
export function isolateTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'plotling-test-'));
  vi.stubEnv('TMPDIR', directory);
  afterAll(() => {
    vi.unstubAllEnvs();
    rmSync(directory, { recursive: true });
  });
  return directory;
}
