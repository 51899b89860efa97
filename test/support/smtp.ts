import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createInbox } from '../../dev/stand-ins/inbox';

/** A real SMTP server on loopback, which delivers into an inbox. */
export async function startSmtp(options = {}) {
  const inbox = createInbox();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) await inbox.mailer.send({ ...mail, to: address });
      done();
    },
    ...options,
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    inbox,
    url: `smtp://127.0.0.1:${server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
