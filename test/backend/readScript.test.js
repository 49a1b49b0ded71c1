import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import readScript from '../../backend/src/features/scripts/reading/readScript.js';
import { createCompany } from '../support/company.js';
import { pdfOf, scriptForm, wordOf, wordParagraph, wordRow } from '../support/scriptFiles.js';
import { startTestServer } from '../support/testServer.js';

const read = async (name, content) => readScript({ name, bytes: Buffer.from(await content) });

describe('reading each kind of script', () => {
  it('reads Fountain without its markup', async () => {
    const { scenes, warnings } = await read(
      'ferry.fountain',
      `Title: Low Water\n\n# Act One\n\nEXT. QUAY - NIGHT #1#\n\nFog. /* a cut */\n\n@Wren\n(cold)\nRow me *over*.\n\n~Haul away\n~for home\n\n.THE BOAT\n\n> BLACKOUT <`
    );
    assert.deepEqual(
      scenes.map(({ scene, text }) => [scene, text.replace(/ +$/gm, '')]),
      [
        ['Front matter', 'Low Water'],
        [
          'Act One · 1. EXT. QUAY - NIGHT',
          'Fog.\n\nWren\n(cold)\nRow me over.\n\n~Haul away\n~for home',
        ],
        ['Act One · THE BOAT', 'BLACKOUT'],
      ]
    );
    assert.match(warnings[0], /left out/);
  });

  it("keeps Word's lines of verse and tables, and tells of struck text", async () => {
    const blocks = [
      wordParagraph('SCENE 1'),
      wordParagraph('ALL\nHaul away\nfor home'),
      wordRow('WREN', 'Row me over.'),
      wordParagraph('OSKAR. No.', { runStyle: '<w:strike/>' }),
    ];
    const { scenes, warnings } = await read('ferry.docx', wordOf(blocks));
    const text = 'ALL\nHaul away\nfor home\n\nWREN\nRow me over.\n\nOSKAR. No.';
    assert.deepEqual(scenes, [{ scene: 'SCENE 1', text }]);
    assert.match(warnings[0], /struck through/);
  });

  it("finds scenes by Word's heading styles, even where Word supplied the words", async () => {
    const [act, scene] = ['Heading1', 'Heading2'].map(
      (style) => (text) => wordParagraph(text, { style })
    );
    const speech = wordParagraph('WREN. Row me over.');
    const blocks = [
      act(''),
      scene('The quay'),
      speech,
      scene('The boat'),
      speech,
      act(''),
      scene('Ashore'),
      speech,
    ];
    const { scenes } = await read('ferry.docx', wordOf(blocks));
    assert.deepEqual(
      scenes.map((one) => one.scene),
      ['Act 1 · The quay', 'Act 1 · The boat', 'Act 2 · Ashore']
    );
  });

  it("reads a PDF's columns in order, without page numbers or running heads", async () => {
    const column = (name) => Array.from({ length: 12 }, (unused, at) => `${name} ${at}`).join('\n');
    const page = (number) => [
      ['Low Water, rehearsal draft', 50, 20],
      [`Scene ${number}\n${column('WREN. Left')}`, 50, 80],
      [column('OSKAR. Right'), 320, 80],
      [String(number), 300, 750],
    ];
    const { scenes, warnings } = await read('ferry.pdf', pdfOf([1, 2, 3].map(page)));
    const text = `${column('WREN. Left')}\n${column('OSKAR. Right')}`;
    assert.deepEqual(scenes, [
      { scene: 'Front matter', text: 'Low Water, rehearsal draft' },
      ...[1, 2, 3].map((number) => ({ scene: `Scene ${number}`, text })),
    ]);
    assert.match(warnings.join(' '), /columns.*Page numbers/);
  });

  it('says that a scan has no text', async () => {
    const { scenes, warnings } = await read('scan.PDF', pdfOf([[]]));
    assert.deepEqual(scenes, []);
    assert.match(warnings[0], /no text/);
  });

  it('refuses what it cannot read, and says what to do', async () => {
    const refusals = [
      ['latin1.txt', Buffer.from('Scène I', 'latin1'), /not UTF-8.*Save As/],
      ['empty.txt', ' \n', /no text/],
      ['old.doc', 'x', /Save it as \.docx/],
      ['broken.pdf', '%PDF-1.4 and no more', /damaged/],
      ['broken.docx', 'PK and no more', /damaged/],
      ['tall.txt', 'x\n'.repeat(300_001), /300,000 lines/],
    ];
    for (const [name, content, message] of refusals)
      await assert.rejects(
        read(name, content),
        (error) => error.status < 500 && message.test(error.message)
      );
  });
});

describe('POST book/read', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.close());

  it('answers editors with scenes or a refusal, and stores nothing', async () => {
    const { at, admin, sound } = await createCompany(server, ['sound']);
    const form = scriptForm(
      'ferry.txt',
      '\ufeffSCENE 1\r\nWREN. Row.\r\n\r\nSCENE 2\r\nOSKAR. No.'
    );
    const broken = await admin.call('POST', `${at}/book/read`, scriptForm('ferry.docx', 'x'));
    assert.deepEqual([broken.status, broken.body.code], [422, 'unreadable']);
    assert.deepEqual(await admin.post(`${at}/book/read`, form), {
      scenes: [
        { scene: 'SCENE 1', text: 'WREN. Row.' },
        { scene: 'SCENE 2', text: 'OSKAR. No.' },
      ],
      warnings: [],
    });
    assert.equal((await sound.call('POST', `${at}/book/read`, form)).status, 403);
    assert.deepEqual(await admin.get(`${at}/pages`), []);
  });
});
