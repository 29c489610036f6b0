import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { getFreePort } from './free-port';
import type { TestServer } from './test-server';

const DEFAULT_ENTRY_PATH = path.join(import.meta.dirname, 'server-process-main.ts');

/** Starts another server on the database of `server`, in a process of its own. */
export async function startServerProcess(
  server: TestServer,
  { entryPath = DEFAULT_ENTRY_PATH, environment = {} } = {},
) {
  const port = await getFreePort();
  const options = {
    settings: { ...server.context.settings, PORT: port },
    startTime: server.clock.now(),
  };
  const child = fork(entryPath, [JSON.stringify(options)], {
    execArgv: ['--import=tsx'],
    env: { ...process.env, ...environment },
  });
  const exitPromise = once(child, 'exit');

  async function readMessage<Message>(): Promise<Message> {
    const [message] = await Promise.race([once(child, 'message'), exitPromise]);
    if (!child.connected) throw new Error(`server process exited with code ${child.exitCode}`);
    return message as Message;
  }
  await readMessage();

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    sendCommand: <Reply>(command: string) => {
      child.send(command);
      return readMessage<Reply>();
    },
    close: async () => {
      child.disconnect();
      await exitPromise;
    },
  };
}
