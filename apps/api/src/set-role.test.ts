import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/support/suite-server';

const server = await startSuiteServer();

function runCommand(...commandArguments) {
  const { DATABASE_URL } = server.context.settings;
  return promisify(execFile)(
    process.execPath,
    ['--import=tsx', `${import.meta.dirname}/set-role.ts`, ...commandArguments],
    { env: { ...process.env, DATABASE_URL } },
  );
}

test('the role applies to a session that is already open', async () => {
  const user = await server.signIn();

  await runCommand(user.email.toUpperCase(), 'moderator');

  expect(await user.get('/me')).toMatchObject({ role: 'moderator' });
});

test('an unknown address is named in the error', async () => {
  await expect(runCommand('nobody@plotling.example', 'moderator')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the address nobody@plotling.example'),
  });
});
