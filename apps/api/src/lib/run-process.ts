import closeWithGrace from 'close-with-grace';
import { StartupError } from '../settings';

type Shutdown = () => Promise<void>;

/** Running requests get 30 s, and then running jobs get 30 s. */
const SHUTDOWN_TIMEOUT_MS = 70_000;
/** `npm start` forwards these, so they can arrive twice, and close-with-grace exits on a repeat. */
const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
/** After a crash in native code, a listener would make the process hang. */
const CRASH_SIGNALS = ['SIGBUS', 'SIGFPE', 'SIGILL', 'SIGSEGV'] as const;

/** Runs `start`, and the shutdown function that it returns on a signal or an uncaught error. */
export async function runProcess(start: () => Promise<Shutdown>): Promise<void> {
  const shutDown = await start().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
  const { close } = closeWithGrace(
    {
      delay: SHUTDOWN_TIMEOUT_MS,
      // Node raises a rejection that no listener handles as an uncaught error.
      skip: [...FORWARDED_SIGNALS, ...CRASH_SIGNALS, 'unhandledRejection'],
    },
    async ({ err }) => {
      if (err) console.error(err);
      await shutDown();
    },
  );
  await new Promise((resolve) => FORWARDED_SIGNALS.forEach((name) => process.on(name, resolve)));
  close();
}
