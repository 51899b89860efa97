import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createInbox } from '../../dev/stand-ins/inbox';

/** A real SMTP server on loopback, which delivers into an inbox. */
export async function startSmtp(options = {}) {
  const inbox = createInbox();
  const outage = { isDown: false, refusals: 0 };

  async function deliver(stream, { rcptTo }) {
    const mail = await PostalMime.parse(await buffer(stream));
    for (const { address } of rcptTo) await inbox.mailer.send({ ...mail, to: address });
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onConnect(_session, done) {
      if (outage.isDown) outage.refusals += 1;
      done(outage.isDown ? new Error('Out of service') : undefined);
    },
    onData: (stream, { envelope }, done) => deliver(stream, envelope).then(done, done),
    ...options,
  });
  // A sender may be killed halfway through a mail.
  smtp.on('error', () => undefined);
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    inbox,
    outage,
    url: `smtp://127.0.0.1:${server.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
