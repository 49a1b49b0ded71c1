import { TABLET } from '../support/chromium.js';
import { createRunsheet } from '../support/company.js';
import { addScenes } from '../support/markedScenes.js';
import { dragOver, lineWith, middleOf, radio, setUp, tapWords } from './bookFixtures.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  installedOffline,
  question,
  sheet,
  storedValue,
  test,
  words,
} from './fixtures.js';

test('Acceptance 8, private annotation: one crew member adds it and another cannot see it', async ({
  server,
  openApp,
}) => {
  const { sound, soundAssistant, book, at } = await setUp(server, ['sound', 'soundAssistant']);
  const author = await openApp(sound, book, { hasTouch: true });
  const other = await openApp(soundAssistant, book);

  await tapWords(author, 'ladder', 'shed');
  await expectAccessible(author);
  await button(author, 'Annotation').tap();
  await field(author, 'Annotation').fill('Ride the fader');
  await expect(radio(author, 'Only me')).toBeChecked();
  await expectAccessible(author);
  await button(author, 'Save').tap();
  await expect(button(author, 'Annotation on “ladder in the shed”')).toBeVisible();

  await tapWords(author, 'Did');
  await button(author, 'Note').tap();
  await field(author, 'Note').fill('New mic here');
  await radio(author, 'Department').tap();
  await button(author, 'Save').tap();

  await expect(button(other, 'Note on “Did”')).toBeVisible();
  await expect(button(other, /Annotation/)).toHaveCount(0);
  expect((await soundAssistant.get(`${at}/anchors`)).map(({ body }) => body)).toEqual([
    'New mic here',
  ]);
});

test('a cue on the third “No.” stays on it when another is inserted above', async ({
  server,
  openApp,
}) => {
  const { admin, book, at, pages, beats, mark } = await setUp(server);
  await mark(admin, 'No.', { nth: 3, beatId: beats[0].id });
  const page = await openApp(admin, book);
  async function expectBeside(skip) {
    await expect(async () => {
      const [word, chip] = [
        await middleOf(page, 'No.', skip),
        await words(page, 'LX 40').boundingBox(),
      ];
      expect(Math.abs(word.y - chip.y - chip.height / 2)).toBeLessThan(4);
    }).toPass();
  }
  await expectBeside(2);
  await admin.patch(`${at}/pages/${pages[0].id}`, { text: `BEN\nNo.\n\n${pages[0].text}` });
  await expectBeside(3);
});

test('a cue whose passage is cut waits under Needs placing, and two taps place it', async ({
  server,
  openApp,
}) => {
  const { admin, book, at, pages, beats, mark } = await setUp(server);
  await mark(admin, 'thunder', { beatId: beats[0].id });
  const page = await openApp(admin, book, { hasTouch: true });
  await admin.patch(`${at}/pages/${pages[0].id}`, {
    text: pages[0].text.replace(/\[.*\]\n\n/, ''),
  });

  await button(page, 'Needs placing: 1 mark').tap();
  await expect(sheet(page)).toContainText(/“thunder”.*LX 40/);
  await expectAccessible(page);
  await button(page, 'Place').tap();
  await tapWords(page, 'climb');
  await button(page, 'Place here').tap();
  await expect(button(page, 'LX 40 on “climb”')).toBeVisible();
  await expect(button(page, /^Needs placing/)).toHaveCount(0);
  await expect
    .poll(() => admin.get(`${at}/anchors`))
    .toMatchObject([{ quote: 'climb', detached: false }]);
});

test('when a scene goes, its reader stays near, and any runsheet’s loose cue leads to the one before', async ({
  server,
  openApp,
}) => {
  const company = await setUp(server);
  const { admin, book, at, mark } = company;
  const added = await addScenes(company, {
    'The attic': 'IDA\nMind the beam.',
    Dawn: 'BEN\nWell.',
  });
  const { beats } = await createRunsheet(company, ['Lamp', 'Bump'], 'Understudies');
  await mark(admin, 'lantern', { beatId: beats[0].id });
  await added.mark(admin, 'beam', { beatId: beats[1].id });
  const page = await openApp(admin, `${book}?pageId=${added.pages[0].id}`);
  await expect(heading(page, 'The attic')).toBeVisible();

  await admin.delete(`${at}/pages/${added.pages[0].id}`);
  await expect(heading(page, 'Dawn')).toBeVisible();
  await button(page, 'Needs placing: 1 mark').click();
  await expect(sheet(page)).toContainText(/Bump.*Understudies/);
  await button(page, 'Place').click();
  await expect(lineWith(page, 'lantern')).toBeInViewport();
});

test('offline, “lx47” or half a line finds the place, where a restart and the editor open', async ({
  server,
  openApp,
}) => {
  const { admin, book, beats, mark } = await setUp(server);
  await mark(admin, 'lantern', { beatId: beats[1].id });
  const page = await openApp(admin, book, { faulty: true });
  await expect(heading(page, 'The yard')).toBeVisible();
  await installedOffline(page);
  page.link.cut();

  await button(page, 'Search').click();
  await field(page, 'Words or a cue number').fill('lx47');
  await expectAccessible(page);
  await button(sheet(page), /^LX 47/).click();
  await expect(button(page, 'LX 47, SQ 3 on “lantern”')).toBeInViewport();

  await button(page, 'Search').click();
  await field(page, 'Words or a cue number').fill('rung 30 and still');
  await button(sheet(page), /Rung 30/).click();
  await expect(lineWith(page, 'Rung 30,')).toBeInViewport();

  // The top line in sight, a few above the one found, is stored once the list has come to rest.
  const foundAt = Number(await lineWith(page, 'Rung 30,').getAttribute('data-at'));
  await expect(async () => {
    const { offset } = await storedValue(page, 'book:place');
    expect(foundAt - offset).toBeGreaterThan(30);
    expect(foundAt - offset).toBeLessThan(250);
  }).toPass();
  await page.goto(book);
  await expect(lineWith(page, 'Rung 30,')).toBeInViewport();

  await button(page, 'Book options').click();
  await button(page, 'Edit this scene').click();
  await expect(field(page, 'Text')).toBeFocused();
  await expect(field(page, 'Text')).not.toHaveJSProperty('scrollTop', 0);
});

test('an editor drags over words to make a cue in script order, and links another', async ({
  server,
  openApp,
}) => {
  const { admin, book, at, beats, mark } = await setUp(server);
  await mark(admin, 'thunder', { beatId: beats[0].id });
  const page = await openApp(admin, book, { viewport: TABLET });

  await dragOver(page, 'shall', 'climb');
  await button(page, 'Cue').click();
  await button(page, 'Make a new cue here').click();
  await expect(field(page, 'Cue number')).toHaveValue('41');
  await button(page, 'Add cue').click();
  const titles = async () => (await admin.get(`${at}/beats`)).map(({ title }) => title);
  await expect.poll(titles).toEqual(['The storm', 'Shall climb', 'The top']);

  await dragOver(page, 'climb', 'drainpipe');
  await button(page, 'Cue').click();
  await button(sheet(page), /The top/).click();
  await radio(page, 'SQ 3').click();
  await button(page, 'Save').click();

  await button(page, 'LX 41 on “shall climb”; SQ 3 on “climb the drainpipe”').click();
  await expectAccessible(page);
  await button(page, 'Open beat').first().click();
  await button(page, 'Show in the Book: “shall climb”').click();
  await button(page, /^LX 41 on/).click();
  await button(sheet(page), /^SQ 3.*Cue sheet/).click();
  await expect(page.getByRole('tab', { name: /^Cue sheet/, selected: true })).toBeVisible();
});

test('with no cue placed yet, a new one is offered early and can go after any beat', async ({
  server,
  openApp,
}) => {
  const { admin, book, at } = await setUp(server);
  const page = await openApp(admin, book, { hasTouch: true });
  await tapWords(page, 'ladder');
  await button(page, 'Cue').click();
  await button(page, 'Make a new cue here').click();
  await button(page, /^After beat 1, “The storm”/).click();
  await button(sheet(page), /The top/).click();
  await expect(field(page, 'Cue number')).toHaveValue('48');
  await button(page, 'Add cue').click();
  await expect.poll(async () => (await admin.get(`${at}/beats`))[2]?.title).toBe('Ladder');
});

test('marks show their author, and are filtered, edited, moved and deleted', async ({
  server,
  openApp,
}) => {
  const { admin, sound, book, at, mark } = await setUp(server, ['sound']);
  await mark(admin, 'ladder', { kind: 'note', body: 'Check the rungs' });
  await mark(sound, 'thunder', { kind: 'annotation', body: 'Loud' });
  const page = await openApp(sound, book, { hasTouch: true });

  await tapWords(page, 'ladder');
  await expect(sheet(page)).toContainText(/Check the rungs.*Ada Admin/);
  await expect(button(page, 'Edit')).toHaveCount(0);
  await button(page, 'Close').tap();

  await button(page, 'Book options').tap();
  await button(page, 'Filter marks').tap();
  await page.getByRole('checkbox', { name: 'Sound' }).tap();
  await button(page, 'Done').tap();
  await expect(button(page, 'Note on “ladder”')).toHaveCount(0);

  await button(page, 'Annotation on “thunder”').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Annotation').fill('Louder');
  await button(page, 'Save').tap();
  await button(page, 'Move').tap();
  await tapWords(page, 'shed');
  await button(page, 'Place here').tap();
  const stored = async () =>
    (await admin.get(`${at}/anchors`)).map(({ quote, body }) => `${quote}: ${body}`);
  await expect.poll(stored).toContain('shed: Louder');

  await button(page, 'Annotation on “shed”').tap();
  await button(page, 'Delete').tap();
  await button(question(page), 'Delete').tap();
  await expect.poll(stored).toEqual(['ladder: Check the rungs']);
  await button(page, /Show all/).tap();
  await expect(button(page, 'Note on “ladder”')).toBeVisible();
});

test('a mark made offline finds its words although someone edited the scene meanwhile', async ({
  server,
  openApp,
}) => {
  const { admin, cast, book, at, pages } = await setUp(server, ['cast']);
  const page = await openApp(cast, book, { faulty: true, hasTouch: true });
  await tapWords(page, 'drainpipe');
  page.link.cut();
  await button(page, 'Annotation').tap();
  await button(page, 'Save').tap();
  const { text } = await admin.patch(`${at}/pages/${pages[0].id}`, {
    text: `BEN\nNot the drainpipe.\n\n${pages[0].text}`,
  });
  page.link.restore();
  await expect
    .poll(() => cast.get(`${at}/anchors`))
    .toMatchObject([{ startOffset: text.lastIndexOf('drainpipe'), detached: false }]);
});

test('an actor lights their lines, enlarges the text, sends a note and prints', async ({
  server,
  openApp,
}) => {
  const { cast, book } = await setUp(server, ['cast']);
  const page = await openApp(cast, book);
  await button(page, 'Book options').click();
  await expect(button(page, 'Edit this scene')).toHaveCount(0);
  await button(page, 'Larger text').click();
  await button(page, /^Highlight my/).click();
  await page.getByRole('switch', { name: 'BEN' }).click();
  await button(page, 'Close').click();
  await expect(page.getByRole('img', { name: 'Your line' })).toHaveCount(3);
  await expect(lineWith(page, 'ladder')).toHaveCSS('font-size', '20px');

  // A long press in a phone's browser makes the same selection as this.
  await lineWith(page, 'ladder').selectText();
  await button(page, 'Send as a note').click();
  await expect(sheet(page)).toContainText('Is the ladder in the shed?');
  await button(page, 'Close').click();

  await button(page, 'Book options').click();
  await button(page, 'Print the prompt book').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Make the PDF').click();
  expect((await downloading).suggestedFilename()).toBe('The Test Piece prompt book.pdf');
});

test('the caller calls from the Book, and a follower’s turns with it', async ({
  server,
  openApp,
}) => {
  const { admin, sound, link, at, runsheetId, beats, mark } = await setUp(server, ['sound']);
  await mark(admin, 'thunder', { beatId: beats[0].id });
  await mark(admin, 'lantern', { beatId: beats[1].id });
  const bows = await admin.post(`${at}/beats`, { runsheetId, title: 'Bows', trigger: 'Bar 32' });
  const moveBows = ({ id }) => admin.post(`${at}/beats/${bows.id}/move`, { afterId: id });
  const session = await admin.post(`${at}/sessions`, { runsheetId });
  const caller = await openApp(admin, `${link}/live/${session.id}`, { viewport: TABLET });
  const follower = await openApp(sound, `${link}/live/${session.id}`, { viewport: TABLET });

  // The desk ignores a tap that comes hard on the last one.
  const call = (cues) =>
    expect(async () => {
      await button(caller, `Call ${cues}`).click();
      expect(await button(caller, `Call ${cues}`).count()).toBe(0);
    }).toPass();

  await call('LX 40');
  await expect(button(caller, 'Skip to the cue')).toBeVisible();
  await moveBows(beats[0]);
  await expect(button(caller, 'Call Bows')).toBeVisible();
  await expect(button(caller, 'Skip to the cue')).toHaveCount(0);
  await moveBows(beats[1]);
  await expect(words(caller, '“Pass up the lantern.”')).toBeVisible();
  await button(caller, 'Skip to the cue').click();
  await expect(button(caller, 'Call LX 47, SQ 3')).toBeInViewport();
  await expectAccessible(caller);
  await call('LX 47, SQ 3');
  await expect(lineWith(follower, 'lantern')).toBeInViewport();
  await expect(button(follower, 'Call Bows')).toHaveCount(0);
  await call('Bows');
});
