// A job worker in its own process, for tests that kill it. The settings arrive as the first message.
import { createAdapters } from '../../apps/api/src/adapters/adapters';
import { createLogger } from '../../apps/api/src/logger';
import { startServer } from '../../apps/api/src/server';
import type { Settings } from '../../apps/api/src/settings';
import { createScriptedRecognizer } from '../../dev/server/stand-ins/scripted-recognizer';

process.on('disconnect', () => process.exit());
process.once('message', (settings: Settings) => {
  void startServer({
    settings: { ...settings, PROCESS_ROLE: 'worker' },
    adapters: createAdapters(settings, createScriptedRecognizer()),
    logger: createLogger(settings.LOG_LEVEL),
    clock: { now: () => new Date() },
  });
});
