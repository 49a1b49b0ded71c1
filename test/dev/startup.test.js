import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, it } from 'node:test';
import { DEV_DATABASE_URL } from '../../dev/postgres.js';
import { freePort } from '../support/releaseServer.js';

async function complaintWith(settings) {
  const ports = { PORT: await freePort(), APP_PORT: await freePort(), MAIL_PORT: await freePort() };
  const env = { ...process.env, ...ports, ...settings, NODE_NO_WARNINGS: '1' };
  const { status, stderr } = spawnSync(process.execPath, ['dev/index.js'], {
    env,
    encoding: 'utf8',
    timeout: 90_000,
  });
  assert.equal(status, 1);
  return stderr;
}

describe('npm run dev says in one line what to do', () => {
  it('when PostgreSQL does not answer', async () => {
    assert.match(
      await complaintWith({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/wingcall` }),
      /^PostgreSQL does not answer .* Start it, or set DATABASE_URL.*\n$/
    );
  });

  it('when PostgreSQL refuses the login', async () => {
    const DATABASE_URL = Object.assign(new URL(DEV_DATABASE_URL), {
      username: 'wingcall_nobody',
    }).href;
    assert.match(
      await complaintWith({ DATABASE_URL }),
      /^PostgreSQL refused the login wingcall_nobody.*createuser.*\n$/
    );
  });

  it('when a port is taken', async (test) => {
    const squatter = createServer().listen(0, '127.0.0.1');
    test.after(() => squatter.close());
    await once(squatter, 'listening');
    assert.match(
      await complaintWith({ APP_PORT: squatter.address().port }),
      /^Port \d+ is taken.*APP_PORT=\d+ npm run dev\n$/
    );
  });
});
