import type { Mailer } from '@icc/ports';
import { createTransport } from 'nodemailer';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const TIMEOUT_MS = '30000';

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const address = new URL(url);
  address.search = new URLSearchParams({
    // Otherwise the password and the codes travel in the clear when STARTTLS isn't offered.
    requireTLS: String(!LOOPBACK.includes(address.hostname)),
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    ...Object.fromEntries(address.searchParams),
  }).toString();

  const transport = createTransport(address.href, { from });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
