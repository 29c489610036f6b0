// The jest-expo side of `server-commands.ts`.
import { addDays } from '@plotling/contract';
import { createApiClient } from '../../dev/server/api-client';

const { fetch } = globalThis.nodeNetwork;

async function runCommand(command, ...args) {
  const body = JSON.stringify({ workerId: process.env.JEST_WORKER_ID, command, args });
  const response = await fetch(process.env.SERVER_HOST_URL, { method: 'POST', body });
  const { result, error } = JSON.parse(await response.text());
  if (error) throw new Error(error);
  return result;
}

function addApiClient(user) {
  return { ...user, ...createApiClient(server.apiUrl, user.token, fetch) };
}

export const server = {
  apiUrl: '',
  reset: async (startTime) => Object.assign(server, await runCommand('reset', startTime)),
  signIn: async (...args) => addApiClient(await runCommand('signIn', ...args)),
  async createGardener(...args) {
    const gardener = addApiClient(await runCommand('createGardener', ...args));
    const { timeZone } = gardener.garden;
    const getDate = (dayOffset = 0) =>
      addDays(new Date().toLocaleDateString('sv', { timeZone }), dayOffset);
    return { ...gardener, getDate };
  },
  setTime: (instant) => runCommand('setTime', instant),
  setForecast: (forecast) => runCommand('setForecast', forecast),
  addPlantPhotos: ({ token }, ...args) => runCommand('addPlantPhotos', token, ...args),
  listMail: () => runCommand('listMail'),
  query: (sql, parameters) => runCommand('query', sql, parameters),
  runJob: (...args) => runCommand('runJob', ...args),
  setRecognizerResult: (methodName, result) =>
    runCommand('setRecognizerResult', methodName, result),
  createJpeg: async () => Buffer.from(await runCommand('createJpegBase64'), 'base64'),
};
