import { expect, onTestFinished, test, vi } from 'vitest';
import { startSmtp } from '../../../test/support/smtp';
import { smtpMailer } from '.';

const mail = {
  to: 'parent@example.org',
  subject: 'رمزك: 123456',
  text: 'أدخل هذا الرمز',
  html: '<p>رمز</p>',
};
const from = 'Al-Noor <office@example.org>';

async function server(options) {
  const smtp = await startSmtp(options);
  onTestFinished(smtp.close);
  return smtp;
}

test('Arabic arrives whole', async () => {
  const { url, inbox } = await server();
  await smtpMailer({ url, from }).send(mail);
  expect(inbox.messages).toMatchObject([
    {
      to: mail.to,
      subject: mail.subject,
      text: expect.stringContaining(mail.text),
      from: { name: 'Al-Noor' },
    },
  ]);
});

test('a line break in a subject adds no header', async () => {
  const { url, inbox } = await server();
  await smtpMailer({ url, from }).send({ ...mail, subject: 'Noor\r\nBcc: other@example.org' });
  expect(inbox.messages).toMatchObject([{ to: mail.to, subject: 'Noor Bcc: other@example.org' }]);
});

test('a refused mail rejects, so that its job tries again', async () => {
  const { url } = await server({ onRcptTo: (_address, _session, done) => done(new Error('Full')) });
  await expect(smtpMailer({ url, from }).send(mail)).rejects.toThrow('Full');
});

test('where TLS is required and not offered, the password is never sent', async () => {
  const onAuth = vi.fn();
  const { url } = await server({ allowInsecureAuth: true, onAuth });
  const mailer = smtpMailer({
    url: `${url.replace('//', '//name:password@')}?requireTLS=true`,
    from,
  });

  await expect(mailer.send(mail)).rejects.toThrow('STARTTLS');
  expect(onAuth).not.toHaveBeenCalled();
});
