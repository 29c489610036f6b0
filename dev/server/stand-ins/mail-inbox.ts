import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  /** While true, the server rejects every message. */
  isDown: boolean;
  close(): Promise<void>;
}

/** An SMTP server that keeps messages in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject = '', text = '' }) => {
        if (inbox.isDown) return callback(new Error('simulated mail outage'));
        for (const { address } of session.envelope.rcptTo) {
          inbox.messages.unshift({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connection, which must not end the inbox.
  smtpServer.on('error', (error) => console.warn(`dev inbox: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: MailInbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}?pool=true`,
    messages: [],
    isDown: false,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return inbox;
}
