// The entry point that `startServerProcess` forks.
import { createAdapters } from '../../apps/api/src/adapters/adapters';
import { createLogger } from '../../apps/api/src/logger';
import { startServer } from '../../apps/api/src/server';
import { createScriptedRecognizer } from '../../dev/server/stand-ins/scripted-recognizer';
import { createTestClock } from './test-clock';

process.on('disconnect', () => process.exit());

const { settings, startTime } = JSON.parse(String(process.argv[2]));
const clock = createTestClock();
clock.setTime(startTime);
const adapters = createAdapters(settings, createScriptedRecognizer());

await startServer({ settings, adapters, clock, logger: createLogger(settings.LOG_LEVEL) });
process.send?.('listening');
