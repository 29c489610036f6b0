import { jobDefinitions } from '../../apps/api/src/features/registry';
import { createApiClient } from '../../dev/server/api-client';
import { createScriptedRecognizer } from '../../dev/server/stand-ins/scripted-recognizer';
import { addPlantPhotos } from '../support/photo-fixtures';
import { createSolidJpeg } from '../support/test-images';
import { startTestServer } from '../support/test-server';

/** What a jest-expo test can ask of its server. Arguments and results travel as JSON. */
export async function startCommandServer() {
  const server = await startTestServer();

  return {
    reset(startTime) {
      server.clock.setTime(startTime);
      Object.assign(server.recognizer, createScriptedRecognizer());
      return { apiUrl: server.apiUrl };
    },
    signIn: server.signIn,
    createGardener: server.createGardener,
    setTime: server.clock.setTime,
    setForecast: server.setForecast,
    listMail: () => server.inbox.messages,
    query: (sql, parameters) => server.context.database.query(sql, parameters),
    runJob: (name, payload = {}) =>
      jobDefinitions.find((job) => job.name === name).run(server.context, payload),
    setRecognizerResult(methodName, result) {
      server.recognizer[methodName] = async () => result;
    },
    createJpegBase64: async () => (await createSolidJpeg()).toString('base64'),
    addPlantPhotos: (token, ...args) =>
      addPlantPhotos(createApiClient(server.apiUrl, token), ...args),
    close: server.close,
  };
}
