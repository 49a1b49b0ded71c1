import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import pg from 'pg';
import { GRACE_MS } from '../../rules/account/deletion.js';
import { createCompany, signIn } from '../support/company.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { database, hub, jobs } = server.context;
after(server.close);

/** Runs one of the operator's scripts, filling in its variables as psql would. */
async function operate(name, variables) {
  const file = new URL(`../../backend/operator/${name}.sql`, import.meta.url);
  const quoted = (_, variable) => pg.escapeLiteral(variables[variable]);
  return (await database.sql((await readFile(file, 'utf8')).replace(/:'(\w+)'/g, quoted)))[0];
}

test('a copy of a person’s data has their words, but not who reported or blocked them', async () => {
  const { at, cast, sound } = await createCompany(server, ['cast', 'sound']);
  const room = (await cast.get(`${at}/rooms`)).find(({ kind }) => kind === 'company');
  const message = await cast.post(`${at}/rooms/${room.id}/messages`, { text: 'Mine' });
  await cast.post(`${at}/notes`, { text: 'Learn act two', toUserIds: [cast.userId] });
  await sound.post(`${at}/content-reports`, { messageId: message.id, reason: 'spam' });
  await sound.post('/blocks', { blockedId: cast.userId });

  const { copy } = await operate('copyData', cast);
  const { account, messages, messagesReported, notes } = JSON.parse(copy);
  assert.deepEqual(
    [account[0].email, messages[0].text, messagesReported[0].reason, notes[0].text],
    [cast.email, 'Mine', 'spam', 'Learn act two']
  );
  assert.doesNotMatch(copy, new RegExp(`${sound.userId}|Hash`));
});

test('an owner’s account is closed, their production passed on, and their data erased', async () => {
  const { at, admin, cast } = await createCompany(server, ['cast']);
  const { cursor } = await cast.get(`${at}/changes`);
  const feed = await admin.post(`${at}/calendar-feed`);
  const closed = once((await admin.connect()).socket, 'close');
  const bystander = await cast.connect();

  const { 'closed as': email } = await operate('closeAccount', admin);
  await hub.dismissSignedOut();
  assert.equal((await closed)[0], 4401);
  assert.equal((await bystander.ask({ type: 'leave' })).type, 'ack');
  assert.equal((await admin.call('GET', at)).status, 401);
  assert.equal((await fetch(feed.url)).status, 404);
  assert.deepEqual(await (await signIn(server, 'Ada Again', admin)).get('/productions'), []);

  assert.equal((await operate('deleteAccount', { email }))['asked at'], null);
  await operate('transferProductions', { email, heir: cast.email });
  const { reset, rows } = await cast.get(`${at}/changes?since=${cursor}`);
  assert.deepEqual([reset, rows.productions[0].ownerId], [true, cast.userId]);
  await cast.delete(`${at}/members/${admin.userId}`);

  await operate('deleteAccount', { email });
  server.clock.advance(2 * GRACE_MS);
  await jobs.runNow('erase-accounts');
  assert.equal((await cast.get(`${at}/members`)).length, 1);
});
