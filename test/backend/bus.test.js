import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createBus, notifySql } from '../../backend/src/realtime/bus.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { bus, database } = server.context;
const other = await createBus(server.context);
after(() => other.close().then(server.close));

/** What another process hears of a topic while `work` runs. */
async function heardDuring(topic, work) {
  const heard = [];
  other.subscribe(topic, (payload) => heard.push(payload));
  await work();
  await bus.publish(topic, 'last');
  await eventually(() => heard.includes('last'));
  return heard.slice(0, -1);
}

test('events arrive whole and in order, however long or alike they are', async () => {
  const events = ['GO', 'GO', '暗転 '.repeat(9_000), 'a'.repeat(40_000), 'GO'];
  const publishAll = async (transaction) => {
    for (const event of events) await bus.publish('cues', event, transaction);
  };
  const twiceAtOnce = () => Promise.all([1, 2].map(() => database.transaction(publishAll)));
  assert.deepEqual(await heardDuring('cues', twiceAtOnce), [...events, ...events]);
});

test('nothing is heard of a rollback, a statement that matched no row, or a stray NOTIFY', async () => {
  const heard = await heardDuring('nothing', async () => {
    const failing = database.transaction(async (transaction) => {
      await bus.publish('nothing', 'undone', transaction);
      throw new Error('Undo');
    });
    await assert.rejects(failing, /Undo/);
    await database.sql(`SELECT ${notifySql('$1')} FROM users`, [bus.pack('nothing', 'no row')]);
    await database.sql('NOTIFY wingcall');
    await database.sql("NOTIFY wingcall, 'at the end of act one'");
  });
  assert.deepEqual(heard, []);
});
