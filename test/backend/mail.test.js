import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { createSmtpMailSender, isFinalRefusal } from '../../backend/src/services/SmtpMailSender.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { writeCertificate } from '../support/certificate.js';
import { createCompany } from '../support/company.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const [cert, key] = Object.values(writeCertificate(server.storageDir)).map((file) =>
  readFileSync(file, 'utf8')
);

const PASSWORD = 'p@ss:w/rd #100% é';
const MAIL = { to: 'rosa@wingcall.test', subject: 'Call', text: 'Half hour.' };
const TRUSTING = new URLSearchParams({ 'tls.ca': cert, 'tls.servername': 'localhost' });
const OFFERS_TLS = { cert, key, disabledCommands: [] };
const NEEDS_LOGIN = {
  ...OFFERS_TLS,
  authOptional: false,
  onAuth: ({ password }, { secure }, done) =>
    done(secure && password === PASSWORD ? null : new Error('No'), { user: 'office' }),
};

async function connect(t, serverOptions, { password, query = '', requireTls } = {}) {
  const catcher = await startMailCatcher(serverOptions);
  t.after(catcher.close);
  const login = password ? `office:${encodeURIComponent(password)}@` : '';
  const url = `smtp${serverOptions.secure ? 's' : ''}://${login}${new URL(catcher.url).host}?${query}`;
  return { ...catcher, ...createSmtpMailSender({ url, from: 'office@wingcall.test', requireTls }) };
}

const refusal = (responseCode) => Object.assign(new Error('Refused'), { responseCode });
const refusingRecipient = (code) => ({ onRcptTo: (to, session, done) => done(refusal(code)) });
const refusingMessage = (code) => ({
  onData: (stream, session, done) => stream.on('end', () => done(refusal(code))).resume(),
});

for (const [name, secure] of Object.entries({ TLS: true, STARTTLS: false })) {
  test(`logs in over ${name}, and only to a server that it can trust`, async (t) => {
    const open = (settings) =>
      connect(t, { ...NEEDS_LOGIN, secure }, { password: PASSWORD, requireTls: true, ...settings });
    const trusted = await open({ query: TRUSTING });
    await trusted.send(MAIL);
    assert.equal(trusted.to(MAIL.to).length, 1);

    await assert.rejects((await open()).send(MAIL), /self.signed/);
    const mistyped = await open({ query: TRUSTING, password: 'wrong' });
    await assert.rejects(
      mistyped.send(MAIL),
      (error) => error.code === 'EAUTH' && !isFinalRefusal(error)
    );
  });
}

test('uses a server on loopback whatever its certificate', async (t) => {
  const local = await connect(t, OFFERS_TLS);
  await local.send(MAIL);
  assert.equal(local.mails.length, 1);
});

test('keeps people’s words out of the other headers, and whole in the body', async (t) => {
  const { send, mails } = await connect(t, {});
  await send({ ...MAIL, subject: '夜行 🎭\r\nBcc: other@wingcall.test', text: 'One\n.\nTwo\n' });
  const [{ recipients, subject, text, headers }] = mails;
  assert.deepEqual(
    [recipients, subject, text, headers.get('auto-submitted')],
    [[MAIL.to], '夜行 🎭 Bcc: other@wingcall.test', 'One\n.\nTwo\n', 'auto-generated']
  );
});

test('a queued mail is tried again after a 4xx, and not after a 5xx', async (t) => {
  const { admin } = await createCompany(server, []);
  const job = { userId: admin.userId, kind: 'reports', mail: MAIL };
  async function outcome(serverOptions) {
    const { send } = await connect(t, serverOptions);
    t.mock.method(server.context.mailSender, 'send', send, { times: 1 });
    return server.context.jobs.runNow('send-mail', job).then(
      () => 'over',
      () => 'again'
    );
  }
  for (const refusing of [refusingRecipient, refusingMessage])
    assert.deepEqual(
      [await outcome(refusing(451)), await outcome(refusing(550))],
      ['again', 'over']
    );
});

test('a report whose message is refused for good shows as failed at once', async (t) => {
  const { admin, cast, at } = await createCompany(server, ['cast']);
  t.mock.method(server.context.mailSender, 'send', (await connect(t, refusingMessage(554))).send);
  const draft = { template: 'rehearsal', recipientIds: [cast.userId] };
  const path = `${at}/reports/${(await admin.post(`${at}/reports`, draft)).id}`;
  await admin.post(`${path}/publish`, {});
  await server.jobsDone();
  assert.deepEqual((await admin.get(path)).delivery.failedIds, [cast.userId]);
});
