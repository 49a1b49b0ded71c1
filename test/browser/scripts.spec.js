import { TABLET } from '../support/chromium.js';
import { createCompany, createRunsheet } from '../support/company.js';
import { pdfOf } from '../support/scriptFiles.js';
import { HARBOUR, ISLAND, markWords } from '../support/scripts.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  restart,
  sheet,
  test,
  words,
} from './fixtures.js';

async function openScripts({ server, openApp }, path, { scenes, ...options } = {}) {
  const company = await createCompany(server, ['stageManager']);
  const { admin, at } = company;
  if (scenes) await admin.put(`${at}/book`, { scenes });
  const page = await openApp(company.stageManager, `${company.link}/script/${path}`, options);
  const stored = (kind = 'pages') => admin.get(`${at}/${kind}`);
  const titles = async () => (await stored()).map(({ scene }) => scene);
  return { ...company, company, page, stored, titles };
}

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(await content) };
  await (await chooser).setFiles(file);
}

test('a pasted script is split, merged, renamed and dropped before it is imported', async ({
  server,
  openApp,
}) => {
  const { page, stored, titles } = await openScripts({ server, openApp }, 'import');
  await field(page, 'Or paste the script').fill(
    `Low Water\n\nScene 1\n\n${HARBOUR.text}\n\nScene 2\n\n${ISLAND.text}\n\nScene 3\n\nDusk.`
  );
  await expectAccessible(page);
  await button(page, 'Find the scenes').click();
  await button(page, 'Drop Front matter').click();
  await expectAccessible(page);

  await button(page, /^Scene 1/).click();
  await button(sheet(page), /^She takes off her boots/).click();
  await expectAccessible(page);
  await button(page, 'Start a new scene here').click();
  await button(page, /^Scene 3/).click();
  await button(page, 'Merge with previous').click();
  await button(page, /^Scene 1 \(continued\)/).click();
  await button(page, 'Rename').click();
  await field(page, 'Scene title').fill('The quay');
  await field(page, 'Scene title').press('Enter');
  await button(page, 'Close').last().click();
  await expect(button(page, 'Drop The quay')).toBeVisible();
  expect(await titles()).toEqual([]);

  await restart(page);
  await button(page, 'Import 3 scenes').click();
  await expect(words(page, 'Will you row me over?')).toBeVisible();
  await expect.poll(titles).toEqual(['Scene 1', 'The quay', 'Scene 2']);
  expect((await stored())[2].text).toBe(`${ISLAND.text}\n\nScene 3\n\nDusk.`);
});

test('a new draft shows what will happen, notices a rival edit, and can be undone', async ({
  server,
  openApp,
}) => {
  const opened = await openScripts({ server, openApp }, 'import', {
    scenes: [HARBOUR, ISLAND],
    viewport: TABLET,
  });
  const { page, admin, at, company, stored, titles } = opened;
  const [harbour, island] = await stored();
  const { beats } = await createRunsheet(company, [
    { title: 'Swim', cards: [{ type: 'light', cueNumber: '40' }] },
  ]);
  await markWords(admin, harbour, 'I shall swim', { kind: 'cue', beatId: beats[0].id });
  await markWords(admin, island, 'long frost');
  const looseCount = async () => (await stored('anchors')).filter((one) => one.detached).length;

  await chooseFile(page, 'old.txt', Buffer.from('Scène 1', 'latin1'));
  await expect(words(page, /not UTF-8/)).toBeVisible();
  await chooseFile(
    page,
    'new.txt',
    `Scene 1\n${ISLAND.text}\n\nScene 2\n${HARBOUR.text.replace(/WREN\. Then.*/, '')}`
  );
  await button(page, 'See what will change').click();
  await expect(page.getByLabel('Marks: 1 kept, 0 moved, 1 needs placing')).toBeVisible();
  await expect(words(sheet(page), 'LX 40')).toBeVisible();
  await expectAccessible(page);

  await admin.patch(`${at}/pages/${island.id}`, { scene: 'Ashore' });
  await button(page, 'Use this draft').click();
  await expect(words(page, 'Someone changed the Book meanwhile')).toBeVisible();
  await button(page, 'Use this draft').click();
  await expect(words(page, 'New draft in: 1 kept, 0 moved, 1 needs placing.')).toBeVisible();
  expect([await titles(), await looseCount()]).toEqual([['Scene 1', 'Scene 2'], 1]);

  await button(page, 'Book options').press('Enter');
  await button(page, 'Import a new draft').click();
  await button(page, /^Undo the last draft/).click();
  await button(page, 'Undo the draft').click();
  await expect(words(page, 'The draft was undone.')).toBeVisible();
  expect([await titles(), await looseCount()]).toEqual([['The harbour', 'Ashore'], 0]);
});

test('a PDF is kept with the Book, even a scan with no text', async ({ server, openApp }) => {
  const { page, stored, titles } = await openScripts({ server, openApp }, 'import');
  const attached = async () =>
    (await stored('files')).map(({ name, purpose }) => `${purpose} ${name}`);
  await chooseFile(page, 'scan.pdf', pdfOf([[]]));
  await expect(words(page, /This PDF has no text/)).toBeVisible();
  await button(page, 'Attach the PDF').click();
  await expect.poll(attached).toEqual(['script scan.pdf']);

  await button(page, 'Import a script').click();
  await chooseFile(page, 'typed.pdf', pdfOf([[[`Scene 1\n${ISLAND.text}`, 50, 50]]]));
  await button(page, 'Import 1 scene').click();
  await expect.poll(attached).toEqual(['script scan.pdf', 'script typed.pdf']);
  expect(await titles()).toEqual(['Scene 1']);

  await button(page, 'Book options').press('Enter');
  await button(page, /^Read the PDF.*typed/).click();
  await button(page, 'Previous file').click();
  await expect(heading(page, 'scan.pdf')).toBeVisible();
});

test('scenes are edited offline, restored, added, moved and deleted', async ({
  server,
  openApp,
}) => {
  const { page, stored, titles } = await openScripts({ server, openApp }, 'scenes', {
    scenes: [HARBOUR, ISLAND],
  });
  const firstText = async () => (await stored())[0].text;
  await expect(button(page, /^The harbour/)).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, /^The harbour/).click();
  await field(page, 'Text').fill('All cut.');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, /^The harbour All cut/).press('Enter');
  await page.context().setOffline(false);
  await expect.poll(firstText).toBe('All cut.');

  await button(page, 'Earlier versions').click();
  await button(page, /^Oldest version/).click();
  await expect(words(sheet(page), /For double the fare/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(field(page, 'Text')).toHaveValue(HARBOUR.text);
  await expect.poll(firstText).toBe(HARBOUR.text);

  await button(page, 'Back').click();
  await button(page, 'Move or change The harbour').click();
  await button(page, 'Add a scene after').click();
  await field(page, 'Scene title').fill('The crossing');
  await button(page, 'Save').click();
  await expect.poll(titles).toEqual(['The harbour', 'The crossing', 'The island']);

  await button(page, 'Move or change The island').click();
  await button(page, 'Move to…').click();
  await button(page, 'To the top').click();
  await button(page, 'Move or change The harbour').click();
  await button(page, 'Delete scene').click();
  await button(page, 'Delete').click();
  await expect.poll(titles).toEqual(['The island', 'The crossing']);
});

test('typing survives a rival edit, and a demotion makes the screen read-only', async ({
  server,
  openApp,
}) => {
  const opened = await openScripts({ server, openApp }, 'scenes', {
    scenes: [HARBOUR],
    viewport: TABLET,
  });
  const { page, admin, at, stageManager, stored } = opened;
  await field(page, 'Text').fill('Mine.');
  await admin.patch(`${at}/pages/${(await stored())[0].id}`, { text: 'Theirs.' });
  await expect(words(page, /Someone changed this scene/)).toBeVisible();
  await expect(field(page, 'Text')).toHaveValue('Mine.');
  await button(page, 'See theirs').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Text')).toHaveValue('Theirs.');

  await admin.patch(`${at}/members/${stageManager.userId}`, { role: 'crew' });
  await expect(heading(page, 'The script is read-only')).toBeVisible();
});
