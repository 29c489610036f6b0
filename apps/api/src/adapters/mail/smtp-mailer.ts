import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const TIMEOUT_OPTIONS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer reads options from the URL's query. Its default timeouts are minutes long.
  const url = new URL(smtpUrl);
  for (const option of TIMEOUT_OPTIONS) url.searchParams.set(option, String(TIMEOUT_MS));
  // By default it sends the password unencrypted to a server that offers no STARTTLS.
  if (url.password && !url.searchParams.has('requireTLS'))
    url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(url.href, { from });

  return {
    async sendMessage(message) {
      await transport.sendMail(message);
    },
    close: () => transport.close(),
  };
}
