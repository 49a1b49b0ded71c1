import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const codeIn = (mail) => /^\d{6}$/m.exec(mail.text)?.[0];

/** A real SMTP server on loopback that keeps what it is sent. Each mail gains its `recipients`. */
export async function startMailCatcher({ port = 0, onMail, ...serverOptions } = {}) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, accept) => accept(catcher.isDown ? new Error('Down for now') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((parsed) => {
        const mail = { ...parsed, recipients: envelope.rcptTo.map(({ address }) => address) };
        catcher.mails.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
    ...serverOptions,
  });
  // A sender that is killed mid-mail resets its connection.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const catcher = {
    mails: [],
    /** Set to refuse every connection, as a mail server in trouble does. */
    isDown: false,
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    to: (address) => catcher.mails.filter(({ recipients }) => recipients.includes(address)),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return catcher;
}
