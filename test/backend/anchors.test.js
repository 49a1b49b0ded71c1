import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import { placeOn } from '../../rules/scripts/places.js';
import { createCompany } from '../support/company.js';
import { HARBOUR, ISLAND, markWords, rangeOf } from '../support/scripts.js';
import { startTestServer } from '../support/testServer.js';

describe('anchors', () => {
  let server, company, at, admin, stageManager, sound, soundAssistant, lighting, cast, page;

  before(async () => {
    server = await startTestServer();
    company = await createCompany(server);
    ({ at, admin, stageManager, sound, soundAssistant, lighting, cast } = company);
  });
  beforeEach(async () => (page = await admin.post(`${at}/pages`, HARBOUR)));
  after(() => server.close());

  const pathOf = (anchor) => `${at}/anchors/${anchor.id}`;
  const rewrite = (text, headers, person = admin) =>
    person.patch(`${at}/pages/${page.id}`, { text }, headers);
  const placeFor = (shown, words, nth) =>
    placeOn(shown, ...Object.values(rangeOf(shown.text, words, nth)));
  const madeOffline = (row) => ({
    'Base-Seq': String(row.seq),
    'Edited-At': new Date(server.clock.now() - 60_000).toISOString(),
  });
  const statusOf = async (person, ...call) => (await person.call(...call)).status;

  async function assertOn(person, anchor, shown, words, nth) {
    const now = await person.get(pathOf(anchor));
    assert.deepEqual(now, { ...now, ...placeFor(shown, words, nth) });
  }

  describe('on a changing text', () => {
    it('stay on the third "No." when another is written above it', async () => {
      const own = await markWords(sound, page, 'No.', { nth: 3, visibility: 'private' });
      const edited = await rewrite(page.text.replace('WREN. For my', 'ILSE. No.\n\nWREN. For my'));
      assert.notEqual(edited.version, page.version);
      await assertOn(sound, own, edited, 'No.', 4);
    });

    it('come loose with their words when those are cut, and return with them', async () => {
      const cue = await markWords(admin, page, 'I shall swim', { kind: 'cue', body: 'LX 40' });
      await rewrite(page.text.replace(/WREN\. Then.*/, ''));
      const loose = await admin.get(pathOf(cue));
      assert.deepEqual([loose.detached, loose.quote], [true, 'I shall swim']);

      const [, earlier] = await admin.get(`${at}/pages/${page.id}/versions`);
      const { text } = await admin.get(`${at}/pages/${page.id}/versions/${earlier.id}`);
      await assertOn(admin, cue, await rewrite(text), 'I shall swim');
    });

    it('follow a passage that is cut from one scene and pasted into another', async () => {
      const note = await markWords(sound, page, 'her boots');
      const cutAt = page.text.indexOf('WREN. Then');
      await rewrite(page.text.slice(0, cutAt));
      const next = await admin.post(`${at}/pages`, { scene: 'Quay', text: page.text.slice(cutAt) });
      await assertOn(sound, note, next, 'her boots');
    });

    it('outlive a deleted scene, and rejoin it when it is restored', async () => {
      const note = await markWords(sound, page, 'coroner');
      await admin.delete(`${at}/pages/${page.id}`);
      const late = await markWords(sound, page, 'A bell', placeFor(page, 'A bell'));
      assert.deepEqual([(await sound.get(pathOf(note))).detached, late.detached], [true, true]);

      const [deletion] = await admin.get(`${at}/history?rowId=${page.id}`);
      await admin.post(`${at}/history/${deletion.id}/restore`);
      await assertOn(sound, note, page, 'coroner');
      await assertOn(sound, late, page, 'A bell');
    });

    it('land on their words when made offline while someone else edited the scene', async () => {
      await rewrite(`OSKAR. No.\n\n${page.text}`);
      const edited = await rewrite(`Night.\n\nOSKAR. No.\n\n${page.text}`);
      const byVersion = await markWords(sound, page, 'No.', placeFor(page, 'No.', 2));
      const byQuote = await markWords(sound, page, 'coroner', { quote: 'coroner' });
      const bySeq = await markWords(sound, page, 'debts', {}, madeOffline(page));
      await assertOn(sound, byVersion, edited, 'No.', 3);
      await assertOn(sound, byQuote, edited, 'coroner');
      await assertOn(sound, bySeq, edited, 'debts');
    });

    it("are made on the device's own queued edit, whether that wins or loses", async () => {
      const mine = { ...page, text: `A foghorn, very near.\n\n${page.text}` };
      const theirs = await rewrite(page.text.replace('twice', 'three times'));
      await rewrite(mine.text, madeOffline(page), stageManager);
      const shared = await markWords(stageManager, mine, 'No.', placeFor(mine, 'No.', 2));
      const onLost = await markWords(stageManager, mine, 'foghorn', placeFor(mine, 'foghorn'));
      await assertOn(stageManager, shared, theirs, 'No.', 2);
      assert.deepEqual([onLost.detached, onLost.quote], [true, 'foghorn']);

      await rewrite(mine.text);
      await assertOn(stageManager, onLost, mine, 'foghorn');
    });

    it('accept an offline move although the server carried them meanwhile', async () => {
      const own = await markWords(sound, page, 'Fog', { visibility: 'private' });
      const edited = await rewrite(`Night.\n\n${page.text}`);
      await sound.patch(pathOf(own), placeFor(page, 'coroner'), madeOffline(own));
      await assertOn(sound, own, edited, 'coroner');
      for (const person of [admin, sound])
        assert.deepEqual(await person.get(`${at}/conflicts?rowId=${own.id}`), []);
    });

    it('catch up when restored from history', async () => {
      const note = await markWords(sound, page, 'coroner');
      await sound.delete(pathOf(note));
      const edited = await rewrite(`${ISLAND.text}\n\n${page.text}`);
      const [deletion] = await sound.get(`${at}/history?rowId=${note.id}`);
      await sound.post(`${at}/history/${deletion.id}/restore`);
      await assertOn(sound, note, edited, 'coroner');
    });

    it('refuse a place that no text had', async () => {
      const good = { pageId: page.id, startOffset: 0, endOffset: 3, kind: 'note' };
      const other = await createCompany(server, []);
      const foreign = await other.admin.post(`${other.at}/pages`, ISLAND);
      const answers = [
        [{ endOffset: 0 }, 400],
        [{ startOffset: -1 }, 400],
        [{ endOffset: page.text.length + 1 }, 400],
        [{ visibility: 'department', department: 'catering' }, 400],
        [{ pageId: randomUUID() }, 404],
        [{ pageId: foreign.id, pageVersion: foreign.version }, 404],
        [{ kind: 'cue', beatId: randomUUID() }, 404],
      ];
      for (const [fault, status] of answers)
        assert.equal(await statusOf(sound, 'POST', `${at}/anchors`, { ...good, ...fault }), status);
    });
  });

  describe('privacy', () => {
    it('keeps private and department anchors from everyone else, by every route', async () => {
      const outsiders = [admin, stageManager, lighting, cast];
      const { cursor } = await admin.get(`${at}/changes`);
      const sockets = await Promise.all(outsiders.map((person) => person.connect()));
      for (const socket of sockets)
        await socket.ask({ type: 'watch', productionId: company.productionId });

      const secrets = [];
      for (const visibility of ['private', 'department', 'private'])
        secrets.push(await markWords(sound, page, 'coroner', { visibility, body: 'hush' }));
      await sound.delete(pathOf(secrets[2]));
      const { seq } = await rewrite('All cut.');
      const preview = await admin.put(`${at}/book`, { scenes: [ISLAND], dryRun: true });

      for (const [index, person] of outsiders.entries()) {
        await sockets[index].next('changes', ({ rows }) => rows.pages?.[0].seq === seq);
        const paths = ['anchors', 'changes', `changes?since=${cursor}`, 'history'];
        const answers = await Promise.all(paths.map((path) => person.get(`${at}/${path}`)));
        const heard = JSON.stringify([answers, preview, sockets[index].frames]);
        assert.doesNotMatch(heard, new RegExp(['hush', ...secrets.map(({ id }) => id)].join('|')));
        for (const secret of secrets) {
          assert.equal(await statusOf(person, 'GET', pathOf(secret)), 404);
          assert.equal(await statusOf(person, 'PATCH', pathOf(secret), { body: 'x' }), 404);
          assert.equal(await statusOf(person, 'DELETE', pathOf(secret)), 404);
        }
        sockets[index].close();
      }
      const colleagues = await soundAssistant.get(`${at}/anchors?pageId=${page.id}`);
      assert.deepEqual(
        colleagues.map(({ id, department }) => [id, department]),
        [[secrets[1].id, 'sound']]
      );
    });

    it('takes an anchor back from the company when it is made private', async () => {
      const note = await markWords(sound, page, 'Fog');
      const { cursor } = await cast.get(`${at}/changes`);
      await sound.patch(pathOf(note), { visibility: 'private' });
      assert.deepEqual((await cast.get(`${at}/changes?since=${cursor}`)).gone, {
        anchors: [note.id],
      });
    });

    it("lets cast keep private marks only, and editors tend but not reshare others'", async () => {
      const own = await markWords(cast, page, 'Fog', { visibility: 'private' });
      const note = await markWords(sound, page, 'Fog', { authorId: admin.userId });
      assert.equal(note.authorId, sound.userId);
      const refused = [
        [cast, 'PATCH', pathOf(own), { visibility: 'company' }],
        [cast, 'POST', `${at}/anchors`, { ...note, id: randomUUID() }],
        [lighting, 'PATCH', pathOf(note), { body: 'Mine now' }],
        [lighting, 'DELETE', pathOf(note)],
        [admin, 'PATCH', pathOf(note), { visibility: 'private' }],
        [sound, 'PATCH', `${at}/pages/${page.id}`, { text: '' }],
      ];
      for (const call of refused) assert.equal(await statusOf(...call), 403);
      await stageManager.patch(pathOf(note), rangeOf(page.text, 'water'));
      await assertOn(sound, note, page, 'water');
    });

    it("lets crew place their department's loose marks, and an author who became cast", async () => {
      const { musician } = company;
      const recast = (role) => admin.patch(`${at}/members/${musician.userId}`, { role });
      const forSound = { visibility: 'department', department: 'sound' };
      await recast('crew');
      const first = await markWords(musician, page, 'Fog', forSound);
      const second = await markWords(musician, page, 'water', forSound);
      await recast('cast');
      const island = await admin.post(`${at}/pages`, ISLAND);
      const place = placeFor(island, 'Gulls');
      assert.equal(await statusOf(sound, 'PATCH', pathOf(first), place), 403);

      await admin.delete(`${at}/pages/${page.id}`);
      await sound.patch(pathOf(first), place);
      await musician.patch(pathOf(second), place);
      for (const mark of [first, second]) await assertOn(sound, mark, island, 'Gulls');
      assert.equal(
        await statusOf(musician, 'PATCH', pathOf(first), { visibility: 'company' }),
        403
      );
    });

    it("erases a person's private anchors and their history, and leaves the shared ones", async () => {
      const { sync, database } = server.context;
      await markWords(lighting, page, 'Fog', { visibility: 'private', body: 'erase me' });
      const wasShared = await markWords(lighting, page, 'bell', { body: 'erase me' });
      await lighting.patch(pathOf(wasShared), { visibility: 'private' });
      await lighting.delete(pathOf(wasShared));
      const kept = await markWords(lighting, page, 'water', { visibility: 'department' });

      await sync.write({ productionId: company.productionId }, async (change) => {
        for (const hook of sync.hooksOf('members', 'erasing')) await hook(change, lighting.userId);
      });
      const left = await lighting.get(`${at}/anchors?authorId=${lighting.userId}`);
      assert.deepEqual(
        left.map(({ id }) => id),
        [kept.id]
      );
      const traces = `SELECT id FROM history_entries WHERE "values"::text LIKE '%erase me%'`;
      assert.deepEqual(await database.sql(traces), []);
    });
  });
});
