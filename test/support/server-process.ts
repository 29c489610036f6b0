import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import getPort from 'get-port';
import type { TestServer } from './test-server';

/** Starts another server on the database of `server`, in a process of its own. */
export async function startServerProcess(server: TestServer) {
  const port = await getPort({ host: '127.0.0.1' });
  const options = {
    settings: { ...server.context.settings, PORT: port },
    startTime: server.clock.now(),
  };
  const entryPath = path.join(import.meta.dirname, 'server-process-main.ts');
  const child = fork(entryPath, [JSON.stringify(options)], { execArgv: ['--import=tsx'] });
  const exitPromise = once(child, 'exit');

  await Promise.race([once(child, 'message'), exitPromise]);
  if (!child.connected) throw new Error(`server process exited with code ${child.exitCode}`);

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    async close() {
      child.disconnect();
      await exitPromise;
    },
  };
}
