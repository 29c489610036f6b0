import { StartupError } from '../settings';

type Shutdown = () => Promise<void>;

/** Runs `start`, and the shutdown function that it returns on SIGINT or SIGTERM. */
export async function runProcess(start: () => Promise<Shutdown>): Promise<never> {
  try {
    const shutDown = await start();
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await shutDown();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
