// Runs one test server for each jest worker, and calls its methods on request.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const serversByWorkerId = new Map();

function getServer(workerId) {
  if (!serversByWorkerId.has(workerId)) {
    // Imported on first use, so that a run of unit tests starts no server.
    const server = import('./server-commands').then((module) => module.startCommandServer());
    serversByWorkerId.set(workerId, server);
  }
  return serversByWorkerId.get(workerId);
}

const host = createServer(async (request, response) => {
  try {
    const { workerId, command, args } = await json(request);
    const server = await getServer(workerId);
    response.end(JSON.stringify({ result: await server[command](...args) }));
  } catch (error) {
    response.end(JSON.stringify({ error: error.stack }));
  }
});

// A worker that is busy loading modules would not notice that its connection has been closed.
host.keepAliveTimeout = 0;
host.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${host.address().port}`));

process.on('disconnect', async () => {
  await Promise.allSettled(
    [...serversByWorkerId.values()].map(async (server) => (await server).close()),
  );
  process.exit();
});
