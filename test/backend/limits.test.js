import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, before, describe, it } from 'node:test';
import { runIsolated } from '../../backend/src/services/isolation/runIsolated.js';
import { beats } from '../../rules/runsheets/resources.js';
import { createCompany, createRunsheet, signIn } from '../support/company.js';
import { startTestServer } from '../support/testServer.js';

describe('limits, just under and just over', () => {
  let server, company, at, admin;
  before(async () => {
    server = await startTestServer();
    company = await createCompany(server, []);
    ({ at, admin } = company);
  });
  after(() => server.close());

  it('5,000 beats in a runsheet', async () => {
    const { runsheetId } = await createRunsheet(company, []);
    const beat = { runsheetId, title: 'Beat' };
    await server.context.sync.write(company, (change) =>
      change.insertMany('beats', Array(4_999).fill(beats.build(beat)))
    );
    assert.equal((await admin.post(`${at}/beats`, beat)).order, 4_999);
    assert.equal(
      (await admin.call('POST', `${at}/beats`, beat)).body.message,
      'A runsheet holds at most 5,000 beats.'
    );
  });

  it('4,000 characters on a card', async () => {
    const sheet = await createRunsheet(company, ['A']);
    const add = (length) =>
      admin.call('POST', `${at}/cards`, {
        beatId: sheet.beats[0].id,
        type: 'light',
        text: 'é'.repeat(length),
      });
    assert.deepEqual(
      [(await add(4_000)).status, (await add(4_001)).body.fields],
      [201, { text: 'Use at most 4,000 characters.' }]
    );
  });

  it('256 KB in a frame', async () => {
    const client = await admin.connect();
    const padded = (bytes) => '{"type":"leave","opId":1}'.padEnd(bytes);
    client.socket.send(padded(256 * 1024));
    await client.next('ack');
    client.socket.send(padded(256 * 1024 + 1));
    assert.equal((await once(client.socket, 'close'))[0], 1009);
  });

  it('20 sockets on a device', async () => {
    const person = await signIn(server, 'Many Tabs');
    await Promise.all(Array.from({ length: 20 }, () => person.connect()));
    await assert.rejects(person.connect(), /429/);
  });

  it('32 MB waiting for a socket that does not read', async () => {
    const person = await signIn(server, 'Slow Reader');
    const { socket } = await person.connect();
    const [connection] = server.context.hub.inChannel(`device:${person.deviceId}`);
    const megabyte = server.context.hub.encode({ type: 'filler', text: 'x'.repeat(2 ** 20) });
    const stateAfter = (megabytes) => {
      for (let sent = 0; sent < megabytes; sent += 1) connection.send(megabyte);
      return connection.socket.readyState;
    };
    assert.deepEqual([stateAfter(31), stateAfter(31)], [socket.OPEN, socket.CLOSING]);
  });

  it('the time and memory of reading a file', async () => {
    const running = (source, caps) =>
      runIsolated(`data:text/javascript,export default ${source}`, 2, caps);
    assert.equal(await running('(input) => input * 2'), 4);
    await assert.rejects(running('() => { for (;;); }', { timeoutMs: 500 }), {
      code: 'over_limit',
    });
    await assert.rejects(
      running('() => { for (const all = []; ; ) all.push([all]); }', { heapMb: 32 }),
      { code: 'over_limit' }
    );
  });

  it('gives no receipt to an edit whose sender hung up before it was read', async () => {
    const { runsheetId } = await createRunsheet(company, []);
    const path = `${at}/runsheets/${runsheetId}`;
    const body = '{"title":"Kept"}';
    const head = [
      `PATCH ${path} HTTP/1.1`,
      'Host: localhost',
      `Authorization: Bearer ${admin.token}`,
      'Idempotency-Key: once',
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
    ];
    const socket = connect(new URL(server.url).port, '127.0.0.1').resume();
    await once(socket.end(`${head.join('\r\n')}\r\n\r\n${body}`), 'close');
    await admin.get(path);
    assert.equal(
      (await admin.patch(path, JSON.parse(body), { 'Idempotency-Key': 'once' })).title,
      'Kept'
    );
  });
});
