import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

async function exportBrowserBuild(outputDirectory: string): Promise<void> {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const cliArguments = [
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ];

  await promisify(execFile)(process.execPath, [expoCli, ...cliArguments], {
    cwd: path.resolve(import.meta.dirname, '../../../dev/browser'),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

/** Exports `dev/browser` from the working tree and serves it on a free port. */
export async function serveBrowserBuild() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'plotling-browser-'));
  await exportBrowserBuild(outputDirectory);

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const appUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    appUrl,
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
