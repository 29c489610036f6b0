import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

// Below the ephemeral range, so the system does not assign the port before the caller listens.
const MIN_PORT = 11_000;
const MAX_PORT = 32_767;

export function getFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(MIN_PORT, MAX_PORT), MAX_PORT) });
}
