import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import pg from 'pg';
import { createCompany, createRunsheet } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import { startReleaseServer } from '../support/releaseServer.js';
import { prepareSite } from '../support/testServer.js';
import { startDevice } from './headlessDevice.js';

describe('two release servers, when things break', () => {
  let site, first, second, company, sheet, session, caller, follower;
  let made = 0;

  before(async () => {
    site = await prepareSite();
    [first, second] = await Promise.all([startReleaseServer(site), startReleaseServer(site)]);
    company = await createCompany(second, ['stageManager', 'sound']);
    sheet = await createRunsheet(company, ['A', 'B']);
    const { productionId } = company;
    caller = await startDevice(first, company.stageManager, productionId);
    follower = await startDevice(second, company.sound, productionId);
    ({ session } = caller.run(
      caller
        .state('runs')
        .begin({ productionId, runsheetId: sheet.runsheetId, kind: 'performance' })
    ));
    await caller.sit(session);
    await follower.sit(session);
  });

  after(async () => {
    for (const part of [caller, follower, first, second, site]) await part?.close();
  });

  /** Edits and calls, breaks something while they are on their way, and checks that each arrived once. */
  async function survive(breakSomething) {
    const before = made;
    let breaking;
    for (; made < before + 30; made += 1) {
      await caller.editor.create('beats', { runsheetId: sheet.runsheetId, title: `Added ${made}` });
      caller
        .state('runs')
        .call(session.id, { type: 'next', kind: 'jump', beatId: sheet.beats[made % 2].id });
      if (made !== before + 20) continue;
      await eventually(() => follower.rows('beats').length > before + 4);
      breaking = breakSomething();
    }
    await breaking;

    await eventually(
      () => follower.rows('beats').length === made + 2 && caller.run(session.id).unsent.length === 0
    );
    await eventually(
      () => follower.run(session.id).show.revision === caller.run(session.id).show.revision
    );
    const counted = Array.from({ length: made }, (_, index) => index);
    const titles = (await company.admin.get(`${company.at}/beats`)).map(({ title }) => title);
    assert.deepEqual(
      titles.slice(2),
      counted.map((index) => `Added ${index}`)
    );
    const log = await company.admin.get(`${company.at}/sessions/${session.id}/log`);
    assert.deepEqual(
      log.filter(({ type, ignored }) => type === 'next' && !ignored).map(({ n }) => n - 1),
      counted
    );
  }

  it('lose nothing when every database connection is cut, the listening ones too', () =>
    survive(async () => {
      const client = new pg.Client(site.databaseUrl);
      await client.connect();
      await client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()'
      );
      await client.end();
    }));

  it('lose nothing when one is killed mid-write and its clients carry on with the other', () =>
    survive(async () => {
      await first.kill();
      caller.link.pointAt(second.url);
    }));
});
