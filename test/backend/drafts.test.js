import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { omit, pick } from '../../rules/collections.js';
import { holdsQuote } from '../../rules/scripts/places.js';
import { applyChanges, EMPTY_REPLICA } from '../../rules/sync/replica.js';
import { createCompany } from '../support/company.js';
import { createPlaywright, typeset } from '../support/inventedPlay.js';
import { HARBOUR, ISLAND, markWords, rangeOf } from '../support/scripts.js';
import { startTestServer } from '../support/testServer.js';

const OTHER_PLAY = [{ scene: 'An office', text: 'CLERK. Sign here, here and also overleaf.' }];

describe('drafts of the Book', () => {
  let server, at, admin, sound, harbour, island;

  before(async () => (server = await startTestServer()));
  beforeEach(async () => {
    ({ at, admin, sound } = await createCompany(server, ['sound']));
    await put([HARBOUR, ISLAND]);
    [harbour, island] = await pages();
  });
  after(() => server.close());

  const put = (scenes, more) => admin.put(`${at}/book`, { scenes, ...more });
  const pages = () => admin.get(`${at}/pages`);
  const anchors = (person = sound) => person.get(`${at}/anchors`);
  const counts = ({ kept, moved, detached }) => [kept, moved, detached];
  const unstamped = (rows) => rows.map((row) => omit(row, ['seq', 'updatedAt', 'createdAt']));

  const [quay, boots] = HARBOUR.text.split(/(?=She takes)/);
  const REVISED = [
    { scene: 'Prologue', text: ISLAND.text },
    { scene: 'The harbour', text: quay.replace(/WREN\. Then.*/, '') },
    { scene: 'The quay', text: boots },
  ];

  async function markUp() {
    await markWords(admin, island, 'wet footprints');
    await markWords(admin, harbour, 'No.', { nth: 2 });
    await markWords(admin, harbour, 'her boots');
    await markWords(admin, harbour, 'the coroner');
    await markWords(sound, harbour, 'side by side', { visibility: 'private' });
  }

  it("previews without changing anything, then carries everyone's marks", async () => {
    await markUp();
    const earlier = await sound.get(`${at}/changes`);
    const preview = await put(REVISED, { dryRun: true });
    assert.deepEqual(counts(preview), [2, 1, 1]);
    assert.deepEqual(preview.pages, { added: 1, rewritten: 1, removed: 0 });
    assert.deepEqual(
      preview.loose.map(({ quote }) => quote),
      ['the coroner']
    );
    assert.deepEqual(await sound.get(`${at}/changes`), earlier);

    assert.deepEqual(counts(await put(REVISED, { baseVersion: preview.version })), [2, 1, 1]);
    const now = await pages();
    assert.deepEqual(
      now.map((page) => pick(page, ['scene', 'text'])),
      REVISED
    );
    assert.deepEqual([now[0].id, now[1].id], [island.id, harbour.id]);
    const own = (await anchors()).find(({ visibility }) => visibility === 'private');
    assert.deepEqual(own, { ...own, pageId: now[2].id, ...rangeOf(boots, 'side by side') });

    const later = await sound.get(`${at}/changes?since=${earlier.cursor}`);
    const { tables } = [earlier, later].reduce(applyChanges, EMPTY_REPLICA);
    assert.deepEqual(
      now.map(({ id }) => tables.pages.get(id)),
      now
    );
  });

  it('answers 409 if the Book changed after the preview', async () => {
    const { version: baseVersion } = await put(REVISED, { dryRun: true });
    await admin.post(`${at}/pages/${island.id}/move`, { afterId: null });
    const answers = [
      await admin.call('PUT', `${at}/book`, { scenes: REVISED, baseVersion }),
      await admin.call('POST', `${at}/book/undo`, { baseVersion }),
      await admin.call('POST', `${at}/book/undo`, {}),
    ];
    for (const { status, body } of answers)
      assert.deepEqual([status, body.code], [409, 'book_changed']);
    assert.equal((await pages()).length, 2);

    const preview = await admin.post(`${at}/book/undo`, { dryRun: true });
    await admin.post(`${at}/book/undo`, { baseVersion: preview.version });
    assert.deepEqual(await pages(), []);
  });

  it('undoes a draft exactly, and brings back marks made since', async () => {
    await markUp();
    const [pagesBefore, anchorsBefore] = [await pages(), await anchors()];
    await put(REVISED.slice(1));
    await put(REVISED.slice(1));
    const since = await markWords(sound, (await pages())[1], 'the quay');

    const preview = await admin.post(`${at}/book/undo`, { dryRun: true });
    assert.equal(preview.detached, 0);
    await admin.post(`${at}/book/undo`, { baseVersion: preview.version });
    const now = await anchors();
    assert.deepEqual(unstamped(await pages()), unstamped(pagesBefore));
    assert.deepEqual(unstamped(now.filter(({ id }) => id !== since.id)), unstamped(anchorsBefore));
    const back = now.find(({ id }) => id === since.id);
    assert.deepEqual(back, { ...back, pageId: harbour.id, ...rangeOf(harbour.text, 'the quay') });
    assert.equal((await admin.get(`${at}/book`)).lastDraft, null);
    assert.equal((await admin.call('POST', `${at}/book/undo`, {})).body.code, 'nothing_to_undo');
  });

  it('detaches every mark for a different play, and finds them again for the right one', async () => {
    await markUp();
    assert.deepEqual(counts(await put(OTHER_PLAY)), [0, 0, 4]);
    assert.deepEqual(counts(await put(REVISED)), [0, 3, 1]);
    assert.equal((await anchors()).length, 5);
  });

  it('places a mark made offline on a scene that a draft merged away', async () => {
    const text = `${HARBOUR.text}\n\n${ISLAND.text}`;
    await put([{ scene: 'All in one', text }]);
    const late = await markWords(sound, island, 'long frost', { pageVersion: island.version });
    assert.deepEqual(late, {
      ...late,
      pageId: harbour.id,
      detached: false,
      ...rangeOf(text, 'long frost'),
    });
  });

  it('loses no anchor through random edits and drafts of a play with choruses', async () => {
    const playwright = createPlaywright(11);
    let play = playwright.write(6, 40);
    const first = typeset(play);
    await put(first.scenes);
    const ids = (await pages()).map(({ id }) => id);
    const ranges = [...first.ranges.values()].filter((range, index) => index % 60 === 0);
    for (const { page, ...range } of ranges)
      await sound.post(`${at}/anchors`, { pageId: ids[page], kind: 'note', ...range });

    for (let round = 0; round < 4; round += 1) {
      const page = (await pages())[playwright.below(play.length)];
      await admin.patch(`${at}/pages/${page.id}`, { text: page.text.slice(playwright.below(300)) });
      play = playwright.revise(play, 12);
      await put(typeset(play).scenes);

      const texts = new Map((await pages()).map(({ id, text }) => [id, text]));
      const all = await anchors();
      const placed = all.filter(({ detached }) => !detached);
      assert.equal(all.length, ranges.length);
      assert.ok(placed.length > all.length * 0.7);
      for (const anchor of placed) assert.ok(holdsQuote(texts.get(anchor.pageId), anchor));
    }
  });

  it('refuses a bad or oversized draft by name, and anyone but an editor', async () => {
    const refusals = [
      [admin, [], 400, /at least one scene/],
      [admin, [{ scene: '', text: 'x' }], 400, /scenes\.0\.scene/],
      [admin, Array(2_001).fill(ISLAND), 400, /2,000 scenes/],
      [sound, [ISLAND], 403, /role/],
    ];
    for (const [person, scenes, status, message] of refusals) {
      const answer = await person.call('PUT', `${at}/book`, { scenes });
      assert.equal(answer.status, status);
      assert.match(answer.body.message, message);
    }
    assert.deepEqual(await pages(), [harbour, island]);
  });
});
