import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { createCompany, createRunsheet } from '../support/company.js';
import { HARBOUR, markWords } from '../support/scripts.js';
import { startTestServer } from '../support/testServer.js';

describe('cue links', () => {
  let server, company, at, admin, sound, page, runsheetId, bell, swim, card;

  before(async () => {
    server = await startTestServer();
    company = await createCompany(server, ['sound', 'deputy']);
    ({ at, admin, sound } = company);
  });
  beforeEach(async () => {
    page = await admin.post(`${at}/pages`, HARBOUR);
    const cards = [{ type: 'light', cueNumber: '5' }];
    const sheet = await createRunsheet(company, [{ title: 'Bell', cards }, 'Swim']);
    [runsheetId, [bell, swim], [card]] = [sheet.runsheetId, sheet.beats, sheet.cards];
  });
  after(() => server.close());

  const link = (words, fields, person = admin) =>
    markWords(person, page, words, { kind: 'cue', body: '', ...fields });
  const lineOf = async (beat) => (await admin.get(`${at}/beats/${beat.id}`)).bookAnchorId;
  const reread = (anchor, person = admin) => person.get(`${at}/anchors/${anchor.id}`);

  it("calls a beat on an editor's newest company link, and on no other", async () => {
    await link('Fog', { beatId: bell.id }, sound);
    const own = await link('water', { beatId: bell.id, visibility: 'private' });
    assert.equal(await lineOf(bell), null);

    const first = await link('A bell', { cardId: card.id });
    assert.deepEqual([first.beatId, first.runsheetId], [bell.id, runsheetId]);
    assert.equal(await lineOf(bell), first.id);
    await admin.patch(`${at}/anchors/${own.id}`, { visibility: 'company' });
    assert.equal(await lineOf(bell), own.id);
    await admin.patch(`${at}/anchors/${own.id}`, { visibility: 'private' });
    assert.equal(await lineOf(bell), first.id);
    await admin.patch(`${at}/anchors/${first.id}`, { beatId: swim.id });
    assert.deepEqual([await lineOf(bell), await lineOf(swim)], [null, first.id]);
    await admin.delete(`${at}/anchors/${first.id}`);
    assert.equal(await lineOf(swim), null);
  });

  it("links, relinks and unlinks by a beat's bookAnchorId", async () => {
    const { id: bookAnchorId } = await link('Fog', {}, sound);
    const linked = await admin.patch(`${at}/beats/${bell.id}`, { bookAnchorId });
    assert.deepEqual([linked.bookAnchorId, await lineOf(bell)], [bookAnchorId, bookAnchorId]);

    const made = await admin.post(`${at}/beats`, { runsheetId, title: 'Fog', bookAnchorId });
    assert.deepEqual([await lineOf(bell), await lineOf(made)], [null, bookAnchorId]);
    assert.equal((await reread({ id: bookAnchorId })).beatId, made.id);
    await admin.patch(`${at}/beats/${made.id}`, { bookAnchorId: null });
    assert.deepEqual(
      [await lineOf(made), (await reread({ id: bookAnchorId })).beatId],
      [null, null]
    );

    for (const [author, status] of [
      [admin, 400],
      [sound, 404],
    ]) {
      const { id } = await link('water', { visibility: 'private' }, author);
      const answer = await admin.call('PATCH', `${at}/beats/${bell.id}`, { bookAnchorId: id });
      assert.equal(answer.status, status);
    }
  });

  it('prefers a placed link to a loose one, but keeps a loose one over none', async () => {
    const older = await link('A bell', { beatId: bell.id });
    await link('coroner', { beatId: bell.id });
    await admin.patch(`${at}/pages/${page.id}`, { text: page.text.replace(/WREN\. Then.*/, '') });
    assert.equal(await lineOf(bell), older.id);
    await admin.delete(`${at}/pages/${page.id}`);
    assert.equal(await lineOf(bell), older.id);
  });

  it('stays with a card that is renumbered or moved to another beat', async () => {
    const shared = await link('A bell', { cardId: card.id });
    const own = await link('twice', { cardId: card.id, visibility: 'private' }, sound);
    const swimLine = await link('swim', { beatId: swim.id });
    await admin.patch(`${at}/cards/${card.id}`, { cueNumber: '50', beatId: swim.id });
    for (const now of [await reread(shared), await reread(own, sound)])
      assert.deepEqual([now.cardId, now.beatId, now.detached], [card.id, swim.id, false]);
    assert.deepEqual([await lineOf(bell), await lineOf(swim)], [null, swimLine.id]);
  });

  it('outlives a deleted beat under its old name, and works again once that is restored', async () => {
    const toCard = await link('A bell', { cardId: card.id });
    await admin.patch(`${at}/cards/${card.id}`, { cueNumber: '40' });
    await admin.delete(`${at}/beats/${bell.id}`);
    const madeOffline = await link('Fog', { beatId: bell.id });
    assert.deepEqual([(await reread(toCard)).cueName, madeOffline.cueName], ['LX 40', 'Bell']);

    await admin.delete(`${at}/anchors/${toCard.id}`);
    const [deletion] = await admin.get(`${at}/history?rowId=${bell.id}`);
    await admin.post(`${at}/history/${deletion.id}/restore`);
    assert.equal(await lineOf(bell), madeOffline.id);
  });

  it('leaves a line with the editors when its author becomes crew', async () => {
    const { deputy } = company;
    const line = await link('Fog', { beatId: bell.id }, deputy);
    await admin.patch(`${at}/members/${deputy.userId}`, { role: 'crew' });
    for (const [method, body] of [['PATCH', { endOffset: 6 }], ['DELETE']])
      assert.equal((await deputy.call(method, `${at}/anchors/${line.id}`, body)).status, 403);
    await admin.post(`${at}/beats/${bell.id}/merge`, { intoId: swim.id });
    assert.equal(await lineOf(swim), line.id);
  });

  it("copies a beat's line after the card that it named was deleted", async () => {
    await link('A bell', { cardId: card.id });
    await admin.delete(`${at}/cards/${card.id}`);
    const copy = await admin.post(`${at}/runsheets/${runsheetId}/duplicate`, {});
    const [beat] = await admin.get(`${at}/beats?runsheetId=${copy.id}`);
    assert.equal((await reread({ id: beat.bookAnchorId })).quote, 'A bell');
  });

  it('is copied with its runsheet, for the same people', async () => {
    await link('Fog', { beatId: bell.id });
    const line = await link('A bell', { cardId: card.id });
    await link('twice', { cardId: card.id, visibility: 'private' }, sound);
    const copy = await admin.post(`${at}/runsheets/${runsheetId}/duplicate`, {});
    const [beat] = await admin.get(`${at}/beats?runsheetId=${copy.id}`);
    const [newCard] = await admin.get(`${at}/cards?beatId=${beat.id}`);

    const copied = await reread({ id: beat.bookAnchorId });
    assert.deepEqual([copied.quote, copied.cardId], ['A bell', newCard.id]);
    assert.equal(await lineOf(bell), line.id);
    const countFor = async (person) =>
      (await person.get(`${at}/anchors?runsheetId=${copy.id}`)).length;
    assert.deepEqual([await countFor(admin), await countFor(sound)], [2, 3]);
  });
});
