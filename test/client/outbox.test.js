import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import { createCompany, createRunsheet } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';
import { startDevice } from './headlessDevice.js';

describe('a device’s outbox and cache', () => {
  let server, company, sheet, device;
  const stored = (kind) => company.admin.get(`${company.at}/${kind}`);

  before(async () => (server = await startTestServer()));
  after(() => server.close());
  beforeEach(async () => {
    company = await createCompany(server, ['stageManager']);
    sheet = await createRunsheet(company, ['A', 'B']);
    device = await startDevice(server, company.stageManager, company.productionId, {
      clockErrorMs: 7_200_000,
    });
  });
  afterEach(() => device.close());

  it('applies an edit once when its reply is lost, across a restart', async () => {
    device.link.loseReplies();
    await device.editor.create('beats', { runsheetId: sheet.runsheetId, title: 'C' });
    await eventually(async () => (await stored('beats')).length === 3);
    await device.restart();
    await device.reconnect();
    assert.deepEqual(
      (await stored('beats')).map(({ title }) => title),
      ['A', 'B', 'C']
    );
    assert.deepEqual(device.state('outbox').refused, []);
  });

  it('does not let a fast clock win a conflict', async () => {
    device.link.cut();
    await device.restart();
    await device.editor.update('beats', sheet.beats[0], { title: 'Earlier' });
    server.clock.advance(60_000);
    await company.admin.patch(`${company.at}/beats/${sheet.beats[0].id}`, { title: 'Later' });
    await device.reconnect();
    assert.equal(device.view().tables.beats.get(sheet.beats[0].id).title, 'Later');
    assert.equal(device.rows('conflicts').length, 1);
  });

  it('forgets a read mark on a note that was deleted meanwhile', async () => {
    const { admin, at, stageManager } = company;
    const { id } = await admin.post(`${at}/notes`, {
      text: 'Later',
      toUserIds: [stageManager.userId],
    });
    await eventually(() => device.rows('notes').length === 1);
    device.link.cut();
    await device.editor.update('notes', device.rows('notes')[0], { isRead: true });
    assert.equal(device.state('outbox').waiting.length, 1);
    await admin.delete(`${at}/notes/${id}`);
    await device.reconnect();
    assert.deepEqual(device.state('outbox').refused, []);
  });

  it('refuses an edit that a full device cannot keep, and recovers its cache afterwards', async () => {
    device.disk.isFull = true;
    await assert.rejects(device.editor.update('beats', sheet.beats[0], { title: 'Unsaved' }), {
      code: 'device_full',
    });
    await company.admin.patch(`${company.at}/beats/${sheet.beats[0].id}`, { title: 'Missed' });
    await eventually(() => device.state('feedback').toast);

    device.disk.isFull = false;
    await device.editor.update('beats', sheet.beats[1], { title: 'Saved' });
    await device.reconnect();
    await device.state('replicas').saved(company.productionId);
    device.link.cut();
    await device.restart();
    assert.deepEqual(
      device.rows('beats').map(({ title }) => title),
      ['Missed', 'Saved']
    );
  });

  it('writes one edit without rewriting what it already holds', async () => {
    const earlier = new Map(device.disk.values);
    await device.editor.update('beats', sheet.beats[0], { title: 'Changed' });
    await device.reconnect();
    await device.state('replicas').saved(company.productionId);
    const written = [...device.disk.values]
      .filter(([key, value]) => key.startsWith('replicas') && earlier.get(key) !== value)
      .join();
    assert.ok(written.includes('Changed') && !written.includes(sheet.beats[1].id));
  });

  it('clears a production from the device when its owner is removed', async () => {
    await company.admin.delete(`${company.at}/members/${company.stageManager.userId}`);
    await eventually(() => ![...device.disk.values].join().includes(company.productionId));
    assert.equal(device.view(), undefined);
  });
});
