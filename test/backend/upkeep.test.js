import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, test } from 'node:test';
import { migrate } from '../../backend/src/services/migrate.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

function failingFeature({ jobs }) {
  jobs.define('fail', () => Promise.reject(new Error('Failed')));
  return {};
}
const server = await startTestServer({ extraFeatures: [failingFeature] });
const { database, jobs } = server.context;
after(server.close);

test('migrations that are cut short leave nothing behind, and run again', async () => {
  const first = { name: 'first', sql: 'CREATE TABLE trial (id integer)' };
  const cutShort = { name: 'second', sql: 'SELECT pg_terminate_backend(pg_backend_pid())' };
  await assert.rejects(migrate(database.url, [first, cutShort]));
  await assert.rejects(database.sql('TABLE trial'), /does not exist/);
  await Promise.all([1, 2].map(() => migrate(database.url, [first])));
  assert.deepEqual(await database.sql('TABLE trial'), []);
});

test('a GO’s connection that never answers is given up and replaced', async () => {
  await assert.rejects(database.urgently('silent', 'SELECT pg_sleep(600)'), /timeout/);
  assert.deepEqual(await database.urgently('next', 'SELECT 1 AS go'), [{ go: 1 }]);
});

test('jobs that have failed for good are forgotten, and the others kept', async () => {
  await jobs.add('fail', {}, { maxAttempts: 1 });
  await jobs.add('fail', {}, { maxAttempts: 25 });
  await server.jobsDone();
  await jobs.runNow('forget-failed-jobs');
  assert.deepEqual(
    await database.sql(
      "SELECT max_attempts FROM graphile_worker.jobs WHERE task_identifier = 'fail'"
    ),
    [{ max_attempts: 25 }]
  );
});

test('a refused socket is let go, even if its peer never hangs up', async () => {
  const peer = connect({ port: new URL(server.url).port, host: '127.0.0.1', allowHalfOpen: true });
  peer.on('error', () => {});
  peer.write(
    'GET /realtime HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n'
  );
  assert.match(String(await once(peer, 'data')), /401/);
  // Only a write shows that the other end has gone.
  await eventually(() => peer.destroyed || void peer.write('.'));
});
