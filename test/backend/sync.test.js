import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { applyChanges, EMPTY_REPLICA } from '../../rules/sync/replica.js';
import { createCompany, createRunsheet, personOn } from '../support/company.js';
import { startServerOn, startTestServer } from '../support/testServer.js';

describe('sync', () => {
  let server, company, at, admin, stageManager;

  before(async () => {
    server = await startTestServer();
    company = await createCompany(server, ['stageManager', 'sound', 'cast']);
    ({ at, admin, stageManager } = company);
  });
  after(() => server.close());

  const queued = (row, agoMs) => ({
    'Idempotency-Key': randomUUID(),
    'Base-Seq': String(row.seq),
    'Edited-At': new Date(server.clock.now() - agoMs).toISOString(),
  });
  const orderOf = async (runsheetId) =>
    (await admin.get(`${at}/beats?runsheetId=${runsheetId}`))
      .map(({ order, title }) => order + title)
      .join(' ');

  it('lists one runsheet’s cards, in show order', async () => {
    const beat = (...numbers) => ({
      title: 'Beat',
      cards: numbers.map((cueNumber) => ({ type: 'light', cueNumber })),
    });
    const { runsheetId } = await createRunsheet(company, [beat('1', '2'), beat('3')]);
    await createRunsheet(company, [beat('9')]);
    const cards = await admin.get(`${at}/cards?runsheetId=${runsheetId}`);
    assert.equal(cards.map(({ cueNumber }) => cueNumber).join(), '1,2,3');
  });

  it('keeps order contiguous through inserts, moves and deletes', async () => {
    const {
      runsheetId,
      beats: [a, b, c],
    } = await createRunsheet(company, ['A', 'B', 'C']);
    await admin.post(`${at}/beats/${c.id}/move`, { afterId: null });
    const added = await admin.post(`${at}/beats`, { runsheetId, title: 'D', afterId: a.id });
    assert.equal(added.order, 2);
    await admin.delete(`${at}/beats/${a.id}`);
    assert.equal(await orderOf(runsheetId), '0C 1D 2B');
    await admin.post(`${at}/beats/${b.id}/move`, { afterId: a.id });
    assert.equal(await orderOf(runsheetId), '0C 1B 2D', 'a deleted neighbour keeps its place');
    await admin.patch(`${at}/beats/${c.id}`, { order: 1 });
    assert.equal(await orderOf(runsheetId), '0B 1C 2D');
    await admin.patch(`${at}/beats/${c.id}`, { order: Number.MAX_SAFE_INTEGER });
    await admin.post(`${at}/beats/${c.id}/move`, { afterId: c.id });
    assert.equal(
      await orderOf(runsheetId),
      '0B 1D 2C',
      'past the end is last, and after itself is no move'
    );
  });

  it('moves a card to another beat, closing the gap', async () => {
    const cards = ['1', '2'].map((cueNumber) => ({ type: 'light', cueNumber }));
    const sheet = await createRunsheet(company, [
      { title: 'A', cards },
      { title: 'B', cards: [{ type: 'sound', cueNumber: '3' }] },
    ]);
    await admin.patch(`${at}/cards/${sheet.cards[0].id}`, {
      beatId: sheet.beats[1].id,
      afterId: null,
    });
    const on = async ({ id }) =>
      (await admin.get(`${at}/cards?beatId=${id}`)).map((card) => [card.order, card.cueNumber]);
    assert.deepEqual(await Promise.all(sheet.beats.map(on)), [
      [[0, '2']],
      [
        [0, '1'],
        [1, '3'],
      ],
    ]);
  });

  it('sends a move without the beats that it shifted', async () => {
    const { beats } = await createRunsheet(company, ['A', 'B', 'C', 'D']);
    const first = await company.cast.get(`${at}/changes`);
    await admin.post(`${at}/beats/${beats[3].id}/move`, { afterId: null });
    const second = await company.cast.get(`${at}/changes?since=${first.cursor}`);
    assert.deepEqual(
      second.rows.beats.map(({ title }) => title),
      ['D']
    );
    const { tables } = [first, second].reduce(applyChanges, EMPTY_REPLICA);
    assert.deepEqual(
      beats.map(({ id }) => tables.beats.get(id).order),
      [1, 2, 3, 0]
    );
  });

  it('applies a repeated key once, even after others have edited', async () => {
    const {
      beats: [beat],
    } = await createRunsheet(company, ['A']);
    const headers = queued(beat, 0);
    await stageManager.patch(`${at}/beats/${beat.id}`, { title: 'Mine' }, headers);
    await admin.patch(`${at}/beats/${beat.id}`, { title: 'Newer' });
    assert.equal(
      (await stageManager.patch(`${at}/beats/${beat.id}`, { title: 'Mine' }, headers)).title,
      'Newer'
    );
  });

  it('merges by field, keeps the loser in history, tells them, and restores it', async () => {
    const {
      beats: [beat],
    } = await createRunsheet(company, ['A']);
    const path = `${at}/beats/${beat.id}`;
    await admin.patch(path, { title: 'Later' }, queued(beat, 1_000));
    const merged = await stageManager.patch(
      path,
      { title: 'Earlier', durationSec: 45 },
      queued(beat, 60_000)
    );
    assert.deepEqual([merged.title, merged.durationSec], ['Later', 45]);

    const [entry] = await stageManager.get(`${at}/history?rowId=${beat.id}`);
    assert.deepEqual([entry.values, entry.authorId], [{ title: 'Earlier' }, stageManager.userId]);
    assert.equal((await stageManager.get(`${at}/conflicts?rowId=${beat.id}`)).length, 1);
    assert.deepEqual(await admin.get(`${at}/conflicts?rowId=${beat.id}`), []);
    const [notice] = await stageManager.get(`${at}/conflicts?rowId=${beat.id}`);
    await stageManager.delete(`${at}/conflicts/${notice.id}`);
    assert.deepEqual(await stageManager.get(`${at}/history?rowId=${notice.id}`), []);

    assert.equal(
      (await company.cast.call('POST', `${at}/history/${entry.id}/restore`)).status,
      403
    );
    await stageManager.post(`${at}/history/${entry.id}/restore`);
    assert.equal((await admin.get(path)).title, 'Earlier');
  });

  it('caps an edit time from the future at now', async () => {
    const {
      beats: [beat],
    } = await createRunsheet(company, ['A']);
    await admin.patch(`${at}/beats/${beat.id}`, { title: 'Fast clock' }, queued(beat, -3_600_000));
    assert.equal(
      (
        await stageManager.patch(
          `${at}/beats/${beat.id}`,
          { title: 'Truly later' },
          queued(beat, 0)
        )
      ).title,
      'Truly later'
    );
  });

  it('lets delete win, keeps the late edit, and restores a beat with its cards in its place', async () => {
    const { runsheetId, beats, cards } = await createRunsheet(company, [
      'A',
      { title: 'B', cards: [{ type: 'sound', text: 'Bell' }] },
      'C',
    ]);
    await admin.delete(`${at}/beats/${beats[1].id}`);
    const late = await stageManager.call(
      'PATCH',
      `${at}/cards/${cards[0].id}`,
      { text: 'Gong' },
      queued(cards[0], 0)
    );
    assert.deepEqual([late.status, late.body.code], [404, 'deleted']);
    const texts = (await admin.get(`${at}/history?rowId=${cards[0].id}`)).map(
      ({ values }) => values.text
    );
    assert.deepEqual(texts, ['Gong', 'Bell']);

    const [deletion] = await admin.get(`${at}/history?rowId=${beats[1].id}`);
    await admin.post(`${at}/history/${deletion.id}/restore`);
    assert.equal(await orderOf(runsheetId), '0A 1B 2C');
    assert.equal((await admin.get(`${at}/cards/${cards[0].id}`)).text, 'Bell');
  });

  it('keeps no history of who answered something that was deleted', async () => {
    const call = await admin.post(`${at}/call-times`, { at: '2999-01-01T10:00:00Z' });
    await admin.delete(`${at}/call-times/${call.id}`);
    await company.cast.call('PATCH', `${at}/call-times/${call.id}`, { confirmVersion: 1 });
    const entries = await company.sound.get(`${at}/history?rowId=${call.id}`);
    assert.deepEqual(
      entries.map(({ authorId }) => authorId),
      [admin.userId]
    );
  });

  it('does not filter a list by a field that is withheld from the viewer', async () => {
    const { cast } = company;
    const room = (await admin.get(`${at}/rooms`)).find(({ kind }) => kind === 'company');
    const message = await admin.post(`${at}/rooms/${room.id}/messages`, { text: 'Rude' });
    await cast.post(`${at}/content-reports`, { messageId: message.id, reason: 'abuse' });
    const byReporter = `${at}/content-reports?reporterId=${cast.userId}`;
    assert.deepEqual(await admin.get(byReporter), []);
    assert.equal((await cast.get(byReporter)).length, 1);
  });

  it('answers a repeated key from its receipt after archiving', async () => {
    const own = await createCompany(server, []);
    const create = (key) =>
      own.admin.call('POST', `${own.at}/runsheets`, { title: 'Tech' }, { 'Idempotency-Key': key });
    const { body } = await create('before');
    await own.admin.patch(own.at, { archived: true });
    assert.deepEqual((await create('before')).body, body);
    assert.equal((await create('after')).body.code, 'archived');
  });

  it('restores only a row’s latest deletion', async () => {
    const [beat] = (await createRunsheet(company, ['A'])).beats;
    const history = () => admin.get(`${at}/history?rowId=${beat.id}`);
    await admin.delete(`${at}/beats/${beat.id}`);
    await admin.post(`${at}/history/${(await history())[0].id}/restore`);
    await admin.delete(`${at}/beats/${beat.id}`);
    assert.deepEqual(
      (await history()).map(({ canRestore }) => canRestore),
      [true, false]
    );
  });

  it('pages history by what the viewer sees, and never within one change', async () => {
    const { productionId, ...own } = await createCompany(server, []);
    const makeAndDelete = (kind, row) =>
      server.context.sync.write({ productionId }, async (change) =>
        change.remove(kind, await change.insertMany(kind, Array(501).fill(row)))
      );
    await makeAndDelete('runsheets', { title: 'Older' });
    await makeAndDelete('runsheets', { title: 'Newer' });
    await makeAndDelete('conflicts', {
      userId: randomUUID(),
      rowKind: 'beats',
      rowId: randomUUID(),
    });

    const first = await own.admin.get(`${own.at}/history`);
    const second = await own.admin.get(`${own.at}/history?beforeSeq=${first.at(-1).seq}`);
    assert.deepEqual(
      [first, second].map((page) => `${page.length} ${page[0].values.title}`),
      ['501 Newer', '501 Older']
    );
  });

  it('resets a cursor from before a role change or from another epoch', async () => {
    const { sound } = company;
    const { cursor, rows } = await sound.get(`${at}/changes`);
    assert.equal(rows.productions[0].inviteCode, undefined);
    assert.equal((await sound.get(`${at}/changes?since=${cursor}`)).reset, false);
    assert.equal((await sound.get(`${at}/changes?since=old${cursor}`)).reset, true);

    await admin.patch(`${at}/members/${sound.userId}`, { role: 'stageManager' });
    const promoted = await sound.get(`${at}/changes?since=${cursor}`);
    assert.deepEqual(
      [promoted.reset, promoted.rows.productions[0].inviteCode],
      [true, company.production.inviteCode]
    );
  });

  it('sends concurrent commits as an unbroken chain, from this process and another', async () => {
    const other = await startServerOn(server.site);
    const { runsheetId } = await createRunsheet(company, []);
    const watchers = await Promise.all([
      company.cast.connect(),
      personOn(other, company.cast).connect(),
    ]);
    const starts = await Promise.all(
      watchers.map((watcher) => watcher.ask({ type: 'watch', productionId: company.productionId }))
    );
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        admin.post(`${at}/beats`, { runsheetId, title: `Beat ${index}` })
      )
    );
    const { cursor: last } = await admin.get(`${at}/changes`);

    for (const [index, watcher] of watchers.entries()) {
      await watcher.next('changes', ({ cursor }) => cursor === last);
      const frames = watcher.frames.filter(({ type }) => type === 'changes');
      assert.deepEqual(
        frames.map(({ from }) => from),
        [starts[index], ...frames.slice(0, -1)].map(({ cursor }) => cursor)
      );
      assert.equal(frames.flatMap(({ rows }) => rows.beats).length, 20);
    }
    await other.close();
  });

  it('stores awkward text as text', async () => {
    const { title } = await admin.post(`${at}/runsheets`, {
      title: "a\0b\ud800 $1 $$ '; -- :id ?",
    });
    assert.equal(title, "ab\ufffd $1 $$ '; -- :id ?");
  });

  it('names the limit on cards and changes nothing past it', async () => {
    const {
      beats: [beat],
    } = await createRunsheet(company, [
      { title: 'Busy', cards: Array(50).fill({ type: 'light' }) },
    ]);
    const refused = await admin.call('POST', `${at}/cards`, { beatId: beat.id, type: 'light' });
    assert.equal(refused.body.message, 'A beat holds at most 50 cues.');
    assert.equal((await admin.get(`${at}/cards?beatId=${beat.id}`)).length, 50);
  });
});
