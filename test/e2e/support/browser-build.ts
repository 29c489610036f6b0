import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../../dev/server/expo-cli';

async function exportBrowserBuild(outputDirectory: string): Promise<void> {
  const cliArguments = [
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ];

  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: path.resolve(import.meta.dirname, '../../../dev/browser'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
}

/** Serves a new export of `dev/browser`, or the one in `BROWSER_BUILD_DIR`, on a free port. */
export async function serveBrowserBuild() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'plotling-browser-'));
  const existingDirectory = process.env.BROWSER_BUILD_DIR;
  if (!existingDirectory) await exportBrowserBuild(outputDirectory);

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: existingDirectory ?? outputDirectory });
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
