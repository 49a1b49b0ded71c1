import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { after, before, describe, it } from 'node:test';
import { createSmtpMailSender } from '../../backend/src/services/SmtpMailSender.js';
import { readSettings } from '../../backend/src/settings.js';
import { codeIn } from '../../dev/mailCatcher.js';
import { writeCertificate } from '../support/certificate.js';
import { signIn } from '../support/company.js';
import { RELEASE_ENTRY, releaseSettings, startReleaseServer } from '../support/releaseServer.js';
import { prepareSite } from '../support/testServer.js';

describe('the release server', () => {
  let site;
  before(async () => (site = await prepareSite()));
  after(() => site.close());

  const read = (changes) => readSettings({ ...releaseSettings(site, 4000), ...changes });

  it('names a missing or wrong setting', () => {
    const wrong = {
      DATABASE_URL: '',
      SMTP_URL: 'mail',
      MAIL_FROM: 'nobody',
      APP_SECRET: 'short',
      STORAGE_DIR: '',
      PORT: '99999',
      TRUST_PROXY: 'yes',
      TLS_CERT: '/none',
      HOST: '0.0.0.0',
      PUBLIC_URL: 'http://show.example.com',
    };
    for (const [name, value] of Object.entries(wrong))
      assert.throws(() => read({ [name]: value }), {
        message: new RegExp(`^${name} (must|is not) .*\\.$`),
      });
    assert.throws(() => read({ PUBLIC_URL: 'https://example.com/show' }), /PUBLIC_URL must/);
    assert.throws(() => read({ SMTP_URL: 'smtp://' }), /SMTP_URL must/);
    assert.equal(read({ HOST: '0.0.0.0', TRUST_PROXY: '1' }).trustProxy, 1);
  });

  it('stops with one line when its database cannot be opened', () => {
    const env = {
      ...releaseSettings(site, 4000),
      DATABASE_URL: site.databaseUrl.replace('wingcall_test', 'wingcall_absent'),
    };
    const { status, stderr } = spawnSync(process.execPath, [RELEASE_ENTRY], {
      env,
      encoding: 'utf8',
    });
    assert.equal(status, 1);
    assert.match(stderr, /^DATABASE_URL names a database that cannot be opened.*$/m);
  });

  it('sends no mail in clear text to a server off loopback', async () => {
    const { requireTls } = read({ SMTP_URL: 'smtp://mail.example.com' }).mail;
    const sender = createSmtpMailSender({
      url: site.mail.url,
      from: 'office@wingcall.test',
      requireTls,
    });
    await assert.rejects(sender.send({ to: 'sam@wingcall.test', text: 'Hello' }), /TLS/);
  });

  it('speaks TLS with its certificate', async () => {
    const { cert: TLS_CERT, key: TLS_KEY } = writeCertificate(site.storageDir);
    const server = await startReleaseServer(site, { settings: { TLS_CERT, TLS_KEY } });
    try {
      const [response] = await once(
        https.get(`https://localhost:${server.port}/health`, { ca: readFileSync(TLS_CERT) }),
        'response'
      );
      assert.equal(response.statusCode, 204);
    } finally {
      await server.close();
    }
  });

  it('has no dev route, logs no secret, and shuts down cleanly', async () => {
    const server = await startReleaseServer(site);
    const person = await signIn(server, 'Sam Stage');
    const closed = once((await person.connect()).socket, 'close');
    const { status } = await person.call('POST', '/dev/push-inbox');

    assert.deepEqual([status, await server.close(), (await closed)[0]], [404, 0, 1001]);
    for (const secret of [
      person.token,
      person.email,
      site.appSecret,
      `"${codeIn(site.mail.to(person.email)[0])}`,
    ])
      assert.ok(!server.output().includes(secret));
  });
});
