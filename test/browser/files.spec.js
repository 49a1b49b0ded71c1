import { truncate, writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { LIMITS } from '@wingcall/rules/limits.js';
import { printPaper } from '../../dev/sample/media/papers.js';
import { createCompany } from '../support/company.js';
import { pictureOf, wavOf } from '../support/media.js';
import { upload } from '../support/uploads.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  installedOffline,
  question,
  restart,
  test,
  words,
} from './fixtures.js';
import { chooseFiles } from './mediaFixtures.js';

const options = (page, name) => button(page, `Options for ${name}`);
const drawnWidth = (picture) => picture.evaluate((element) => element.naturalWidth);

/** A few frames of WebM, which Chromium itself encodes. */
const filmIn = (page) =>
  page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const painter = setInterval(
      () => canvas.getContext('2d').fillRect(0, 0, 300 * Math.random(), 150),
      20
    );
    const chunks = [];
    recorder.ondataavailable = ({ data }) =>
      data.size > 0 && chunks.push(data) === 4 && recorder.stop();
    await new Promise((resolve) => Object.assign(recorder, { onstop: resolve }).start(50));
    clearInterval(painter);
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });

test('Acceptance 12, file visibility: cast cannot see a file restricted to crew', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['lighting', 'cast']);
  await upload(company.admin, company, { name: 'Welcome.txt' });
  const [admin, crew, cast] = await Promise.all(
    [company.admin, company.lighting, company.cast].map((person) =>
      openApp(person, `${company.link}/files`)
    )
  );
  await button(admin, 'Upload').click();
  await chooseFiles(admin, 'From files', { 'Rig plan.txt': 'Bar 1', 'Patch 灯.txt': 'Dimmer 4' });
  await field(admin, 'Folder').fill('Electrics');
  await admin.getByRole('checkbox', { name: 'Crew' }).click();
  await expectAccessible(admin);
  await button(admin, 'Upload 2 files').click();

  await button(crew, 'Electrics 2 files').click();
  await expect(options(crew, 'Patch 灯.txt')).toBeVisible();
  await expectAccessible(crew);
  await button(crew, /^Rig plan/).click();
  await expect(heading(crew, 'No preview for this file')).toBeVisible();
  const [saved] = await Promise.all([
    crew.waitForEvent('download'),
    button(crew, 'Open or save').click(),
  ]);
  expect([saved.suggestedFilename(), await text(await saved.createReadStream())]).toEqual([
    'Rig plan.txt',
    'Bar 1',
  ]);

  await restart(cast);
  await expect(words(cast, /^1 file$/)).toBeVisible();
  await expect(words(cast, 'Electrics')).toHaveCount(0);
  await field(cast, 'Search files').fill('rig');
  await expect(heading(cast, 'Nothing found')).toBeVisible();
  await cast.goto(crew.url());
  await expect(heading(cast, 'This file is not here')).toBeVisible();
});

test('an upload can be cancelled, or retried without doubling, and one over 500 MB is never sent', async ({
  server,
  openApp,
}, testInfo) => {
  const { admin, at, link } = await createCompany(server, []);
  const page = await openApp(admin, `${link}/files`);
  async function send(name, interfere) {
    await page.route(`${server.url}/files`, interfere, { times: 1 });
    await button(page, 'Upload').click();
    await chooseFiles(page, 'From files', { [name]: 'Words' });
    await Promise.all([
      page.waitForRequest(`${server.url}/files`),
      button(page, 'Upload 1 file').click(),
    ]);
  }

  await send('Stuck.txt', () => {});
  await button(page, 'Cancel Stuck.txt').click();
  await send('Dropped.txt', (route) => route.abort());
  await button(page, 'Retry Dropped.txt').click();
  await expect(options(page, 'Dropped.txt')).toBeVisible();

  const huge = testInfo.outputPath('Dress run.mov');
  await writeFile(huge, '');
  await truncate(huge, LIMITS.uploadBytes + 1);
  await button(page, 'Upload').click();
  page.once('filechooser', (chooser) => chooser.setFiles(huge));
  await button(page, 'From files').click();
  await expect(words(page, 'A file can be 500 MB at most.')).toBeVisible();
  await truncate(huge);
  expect((await admin.get(`${at}/files`)).map(({ name }) => name)).toEqual(['Dropped.txt']);
});

test('files are renamed, moved and deleted, and so are folders', async ({ server, openApp }) => {
  const company = await createCompany(server, []);
  for (const name of ['a.txt', 'b.txt'])
    await upload(company.admin, company, { name, folder: 'Set/Plans' });
  const stored = async () =>
    (await company.admin.get(`${company.at}/files`)).map(({ folder, name }) => `${folder}/${name}`);
  const page = await openApp(company.admin, `${company.link}/files`);
  await button(page, 'Set 2 files').click();
  await button(page, 'Plans 2 files').click();

  await options(page, 'a.txt').click();
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Deck.txt');
  await button(page, 'Save').click();
  await options(page, 'b.txt').click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'No folder' }).click();
  await button(page, 'Save').click();
  await page.goBack();
  await expect(button(page, 'Plans 1 file')).toBeVisible();
  await button(page, 'Folder options').click();
  await button(page, 'Rename folder').click();
  await field(page, 'Folder name').fill('Scenery & 100%');
  await button(page, 'Save').click();
  await expect.poll(stored).toEqual(['Scenery & 100%/Plans/Deck.txt', '/b.txt']);

  await restart(page);
  await expect(heading(page, 'Scenery & 100%')).toBeVisible();
  await button(page, 'Folder options').click();
  await button(page, 'Delete folder').click();
  await button(question(page), 'Delete').click();
  await expect.poll(stored).toEqual(['/b.txt']);
});

test('pictures and videos have thumbnails, and they and audio have previews', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, []);
  const page = await openApp(company.admin, `${company.link}/files`);
  const contents = {
    '1 Set.png': await pictureOf(1000, 500).png().toBuffer(),
    '2 Dance.webm': Buffer.from(await filmIn(page)),
    '3 Bell.wav': wavOf(30),
  };
  for (const [name, bytes] of Object.entries(contents))
    await upload(company.admin, company, { name, bytes });
  await button(page, 'Show as a grid').click();
  await expect.poll(() => drawnWidth(button(page, /^1 Set/).locator('img'))).toBe(640);
  await expect.poll(() => drawnWidth(button(page, /^2 Dance/).locator('img'))).toBe(400);
  await expectAccessible(page);

  await button(page, /^1 Set/).click();
  await expect.poll(() => drawnWidth(page.getByRole('img', { name: '1 Set.png' }))).toBe(1000);
  await expectAccessible(page);
  await button(page, 'Next file').click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);
  await button(page, 'Next file').click();
  await button(page, 'Play').click();
  await expect(page.getByRole('slider', { name: 'Position' })).not.toHaveAttribute(
    'aria-valuenow',
    '0'
  );
});

test('the Book’s PDF is kept without being asked for, and opens with no network', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['cast']);
  const bytes = await printPaper({ title: 'Rehearsal draft', points: ['Lights up.'] });
  const script = await upload(company.admin, company, {
    name: 'Draft.pdf',
    bytes,
    purpose: 'script',
  });
  const page = await openApp(company.cast, `${company.link}/files`, { faulty: true });
  const isWhole = async (size) => Boolean(await caches.match(`/offline/${size}`));
  await expect.poll(() => page.evaluate(isWhole, bytes.length)).toBe(true);
  await installedOffline(page);

  page.link.cut();
  await page.goto(`${company.link}/files/${script.id}`);
  const shown = await page.getByTitle('Draft.pdf').evaluate(async ({ src }) => {
    const { size, type } = await (await fetch(src)).blob();
    return { size, type };
  });
  expect(shown).toEqual({ size: bytes.length, type: 'application/pdf' });
});
