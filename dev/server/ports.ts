import { z } from 'zod';

function readPort(setting: string, defaultPort: number): number {
  const message = `${setting} must be a port number`;
  return z
    .int(message)
    .min(1, message)
    .max(65535, message)
    .parse(Number(process.env[setting] || defaultPort));
}

export const API_PORT = readPort('PORT', 4000);
export const STAND_IN_PORT = readPort('STAND_IN_PORT', API_PORT + 1);
export const BUNDLER_PORT = readPort('BUNDLER_PORT', 8081);
