import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { getDocumentProxy } from 'unpdf';
import { createCompany, createRunsheet } from '../support/company.js';
import { addScenes } from '../support/markedScenes.js';
import { startTestServer } from '../support/testServer.js';

const SPEECHES = Array.from({ length: 40 }, (_, index) => `IDA\nThis is speech ${index}.`);

describe('the prompt book', () => {
  let server, company, path, understudies;

  before(async () => {
    server = await startTestServer();
    company = await createCompany(server, ['sound', 'soundAssistant']);
    path = `${company.at}/book/prompt-book.pdf`;
    const { admin, sound } = company;
    const lit = (title, cueNumber, trigger) => ({
      title,
      trigger,
      cards: [{ type: 'light', cueNumber }],
    });
    const { beats, cards } = await createRunsheet(company, [
      lit('Storm', '47'),
      lit('Calm', '48', 'Bar 32'),
      lit('Dawn', '49'),
    ]);
    understudies = await createRunsheet(company, [lit('Workers', '900')], 'Understudies');
    const { pages, mark } = await addScenes(company, {
      'Act 1': `${SPEECHES.join('\n\n')}\n\nBEN\nΚαληνύχτα, and mind the step.`,
      Epilogue: 'IDA\nA passage to be cut.',
    });
    await admin.post(`${company.at}/cards`, { beatId: beats[0].id, type: 'sound', cueNumber: '3' });
    await mark(admin, 'mind the step', { cardId: cards[0].id });
    await mark(sound, 'speech 30.', { beatId: beats[0].id, visibility: 'department' });
    await mark(admin, 'to be cut', { beatId: beats[2].id });
    await mark(admin, 'speech 1.', { beatId: understudies.beats[0].id });
    await mark(admin, 'speech 2.', {
      kind: 'note',
      body: `${'On\n'.repeat(90)}${'w'.repeat(300)} Finis`,
    });
    await mark(sound, 'speech 3.', { kind: 'annotation', visibility: 'private', body: 'Secret' });
    await mark(sound, 'speech 4.', { kind: 'note', visibility: 'department', body: 'Shoptalk' });
    await admin.delete(`${company.at}/pages/${pages[1].id}`);
  });
  after(() => server.close());

  async function print(person, query = '') {
    const pdf = await getDocumentProxy(new Uint8Array(await person.get(path + query)));
    const items = [];
    for (let sheet = 1; sheet <= pdf.numPages; sheet += 1) {
      const content = await (await pdf.getPage(sheet)).getTextContent();
      items.push(
        ...content.items.map(({ str, width, transform: [, , , , x, y] }) => ({
          str,
          sheet,
          x,
          y,
          width,
        }))
      );
    }
    return {
      items,
      text: items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    };
  }

  it('stands a cue beside its words, and loses nothing off the page', async () => {
    const { items, text } = await print(company.admin);
    const [cue, line] = ['LX 47', 'mind the step'].map((words) =>
      items.find(({ str }) => str.includes(words))
    );
    assert.equal(cue.sheet, line.sheet);
    assert.ok(cue.sheet > 1 && cue.x > line.x + line.width && Math.abs(cue.y - line.y) < 3);
    assert.equal(text.match(/This is speech/g).length, SPEECHES.length);
    assert.match(text, /Finis.*Καληνύχτα/);
    assert.ok(items.every(({ x, y, width }) => x + width < 560 && y > 20));
    assert.match(
      text,
      /Then LX 48: Bar 32.*Cues not on a line.*LX 48.*Needs placing.*LX 49.*to be cut/
    );
  });

  it('prints a whole beat on its line, and says so beside any other link to it', async () => {
    const { text } = await print(company.sound);
    assert.match(text, /LX 47 SQ 3 Called on “mind the step”.*LX 47 SQ 3 Then LX 48/);
  });

  it('holds only the marks that its reader may see', async () => {
    const seenBy = async (person) => (await print(person)).text.match(/Secret|Shoptalk/g);
    assert.deepEqual(await seenBy(company.sound), ['Secret', 'Shoptalk']);
    assert.deepEqual(await seenBy(company.soundAssistant), ['Shoptalk']);
    assert.equal(await seenBy(company.admin), null);
  });

  it('takes a runsheet and a filter', async () => {
    const { text } = await print(
      company.sound,
      `?runsheetId=${understudies.runsheetId}&kind=cue&kind=annotation&paper=Letter`
    );
    assert.deepEqual(text.match(/LX \d+|Secret|Shoptalk/g), ['LX 900', 'Secret']);
  });

  it('refuses strangers, bad options and an empty Book', async () => {
    const other = await createCompany(server, []);
    const statusOf = async (person, address) => (await person.call('GET', address)).status;
    assert.equal(await statusOf(other.admin, path), 404);
    assert.equal(await statusOf(other.admin, `${other.at}/book/prompt-book.pdf`), 404);
    assert.equal(await statusOf(company.admin, `${path}?runsheetId=${randomUUID()}`), 404);
    for (const query of ['paper=A0', 'kind=doodle', 'runsheetId=7', 'department='])
      assert.equal(await statusOf(company.admin, `${path}?${query}`), 400, query);
  });
});
