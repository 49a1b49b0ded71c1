import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import JSZip from 'jszip';
import readScript from '../../backend/src/features/scripts/reading/readScript.js';
import { MB } from '../../rules/limits.js';
import { createCompany } from '../support/company.js';
import { scriptForm, wordOf, wordParagraph } from '../support/scriptFiles.js';
import { startTestServer } from '../support/testServer.js';

describe('the limits of a script, reached and passed by one', () => {
  let server, at, admin;

  before(async () => (server = await startTestServer()));
  beforeEach(async () => ({ at, admin } = await createCompany(server, [])));
  after(() => server.close());

  async function assertRefused([method, path, body], status, message) {
    const answer = await admin.call(method, `${at}${path}`, body);
    assert.equal(answer.status, status);
    assert.match(answer.body.message, message);
  }

  /** One speech, and a picture that brings the unpacked size to `bytes`. */
  async function wordUnpackingTo(bytes, compression) {
    const zip = await JSZip.loadAsync(await wordOf([wordParagraph('WREN. Row.')]));
    const { length } = await zip.file('word/document.xml').async('nodebuffer');
    return zip
      .file('word/picture.bmp', Buffer.alloc(bytes - length))
      .generateAsync({ type: 'nodebuffer', compression, compressionOptions: { level: 1 } });
  }

  it('reads a file of 50 MB', async () => {
    const packaging = (await wordUnpackingTo(MB, 'STORE')).length - MB;
    const file = await wordUnpackingTo(50 * MB - packaging, 'STORE');
    assert.equal(file.length, 50 * MB);
    const { scenes } = await admin.post(`${at}/book/read`, scriptForm('full.docx', file));
    assert.equal(scenes[0].text, 'WREN. Row.');

    const over = scriptForm('over.docx', Buffer.concat([file, Buffer.alloc(1)]));
    await assertRefused(['POST', '/book/read', over], 413, /50 MB/);
  });

  it('reads a small .docx that unpacks to 100 MB', async () => {
    const read = async (bytes) =>
      readScript({ name: 'small.docx', bytes: await wordUnpackingTo(bytes, 'DEFLATE') });
    assert.equal((await read(100 * MB)).scenes[0].text, 'WREN. Row.');
    await assert.rejects(read(100 * MB + 1), { status: 413, message: /unpacks.*100 MB/ });
  });

  it('refuses a small .docx of more than 2,000,000 tags without reading it', async () => {
    const bytes = await wordOf(['<w:p/>'.repeat(2_000_001)]);
    await assert.rejects(readScript({ name: 'small.docx', bytes }), {
      status: 413,
      message: /2,000,000 XML tags/,
    });
  });

  it('reads 5 MB of text', async () => {
    const text = `${'é'.repeat(511)}.\n`.repeat(5 * 1024);
    const read = (content) => readScript({ name: 'long.txt', bytes: Buffer.from(content) });
    assert.equal((await read(text)).scenes.map((one) => `${one.text}\n`).join(''), text);
    await assert.rejects(read(`${text}x`), { status: 413, message: /5 MB/ });
  });

  it('keeps a Book of 5 MB, whether a draft or an edit fills it', async () => {
    const scenes = Array(32).fill({ scene: 'Long', text: 'é'.repeat((5 * MB) / 64) });
    const last = { scene: 'Last', text: 'x' };
    await assertRefused(['PUT', '/book', { scenes: [...scenes, last] }], 413, /5 MB/);
    await admin.put(`${at}/book`, { scenes });

    await assertRefused(['POST', '/pages', last], 413, /5 MB/);
    const { id } = await admin.post(`${at}/pages`, { scene: 'Last' });
    await assertRefused(['PATCH', `/pages/${id}`, last], 413, /5 MB/);
  });

  it('keeps a scene of 200,000 characters', async () => {
    const full = { scene: 'Long', text: 'é'.repeat(200_000) };
    const over = { ...full, text: `${full.text}x` };
    await admin.put(`${at}/book`, { scenes: [full] });
    const { id, text } = await admin.post(`${at}/pages`, full);
    assert.equal(text, full.text);

    await assertRefused(['PUT', '/book', { scenes: [over] }], 400, /200,000/);
    await assertRefused(['POST', '/pages', over], 400, /200,000/);
    await assertRefused(['PATCH', `/pages/${id}`, over], 400, /200,000/);
  });
});
