import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

const USERNAME = 'plotling@example.org';
const PASSWORD = 'p@ss:wörd/#%1';
/** smtp-server's built-in certificate is self-signed. */
const ACCEPT_ANY_CERTIFICATE = '?tls.rejectUnauthorized=false';

/** By default, smtp-server requires STARTTLS before AUTH, and AUTH before MAIL. */
async function startSmtpServer(options = {}) {
  const logins = [];
  const recipients = [];
  const server = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, secure });
      callback(password === PASSWORD ? null : new Error('wrong password'), { user: username });
    },
    onData(stream, { envelope }, callback) {
      recipients.push(envelope.rcptTo[0].address);
      stream.on('end', callback).resume();
    },
  });
  // A client that refuses the certificate resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  function sendMessage({ password = PASSWORD, query = ACCEPT_ANY_CERTIFICATE } = {}) {
    const credentials = [USERNAME, password].map(encodeURIComponent).join(':');
    const url = `smtp://${credentials}@127.0.0.1:${listener.address().port}${query}`;
    return createSmtpMailer(url, USERNAME).sendMessage({
      to: 'robin@example.org',
      subject: 'Code',
      text: '123',
    });
  }
  return { logins, recipients, sendMessage };
}

test('delivers after STARTTLS and a login', async () => {
  const { logins, recipients, sendMessage } = await startSmtpServer();

  await sendMessage();

  expect(logins).toEqual([{ username: USERNAME, secure: true }]);
  expect(recipients).toEqual(['robin@example.org']);
});

test('rejects with a wrong password', async () => {
  const { sendMessage } = await startSmtpServer();

  await expect(sendMessage({ password: 'wrong' })).rejects.toMatchObject({ code: 'EAUTH' });
});

test('rejects an untrusted certificate', async () => {
  const { sendMessage } = await startSmtpServer();

  await expect(sendMessage({ query: '' })).rejects.toThrow('certificate');
});

test('sends no password to a server without STARTTLS', async () => {
  const { logins, sendMessage } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

  await expect(sendMessage()).rejects.toMatchObject({ code: 'ETLS' });
  expect(logins).toEqual([]);
});
