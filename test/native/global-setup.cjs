const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** The server cannot load under jest-expo, so it gets a process, which ends with this one. */
module.exports = async function startServerHost() {
  const child = fork(require.resolve('./server-host.ts'), {
    execArgv: ['--import=tsx'],
    // tsx reads the decorator options from the root's tsconfig.json.
    cwd: path.resolve(__dirname, '../..'),
  });
  [process.env.SERVER_HOST_URL] = await once(child, 'message');
  child.unref();
  child.channel.unref();
};
