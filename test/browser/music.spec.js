import { TABLET } from '../support/chromium.js';
import { createCompany, createRunsheet, signIn } from '../support/company.js';
import { addNumber, addTrack, wavOf } from '../support/media.js';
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
import { chooseFiles, copiesOn } from './mediaFixtures.js';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const slider = (page, name) => page.getByRole('slider', { name });
const secondsOn = async (page, name = 'Position') =>
  Number(await slider(page, name).getAttribute('aria-valuenow'));

async function drag(page, name, toShare) {
  await slider(page, name).hover();
  const { x, y, width, height } = await slider(page, name).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 10 + (width - 20) * toShare, y + height / 2, { steps: 3 });
  await page.mouse.up();
}

async function createShow(server, track) {
  const company = await createCompany(server, ['cast']);
  const number = await addNumber(company, 'Opening');
  return {
    ...company,
    number,
    track: await addTrack(company, number, track),
    numberLink: `${company.link}/numbers/${number.id}`,
  };
}

test('Acceptance 9, offline track: a downloaded track plays after a restart with no network', async ({
  server,
  openApp,
}) => {
  const show = await createShow(server, { seconds: 90 });
  await addTrack(show, await addNumber(show, 'Finale'), { seconds: 1 });
  const page = await openApp(show.cast, `${show.link}/music`, { faulty: true });
  await button(page, /^Opening/).click();
  await toggle(page, 'Download for offline').click();
  await expect(toggle(page, 'Download for offline')).toContainText(
    'Downloaded · 1.4 MB on this device'
  );
  await installedOffline(page);

  page.link.cut();
  await page.context().setOffline(true);
  await restart(page);
  await button(page, 'Play').click();
  await expect.poll(() => secondsOn(page)).toBeGreaterThan(0.4);
  await drag(page, 'Position', 0.8);
  await expect.poll(() => secondsOn(page)).toBeGreaterThan(72.5);

  await button(page, 'Back').click();
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText('Opening');
  await expect(button(page, 'Play Finale')).toBeDisabled();
  await expectAccessible(page);
});

test('offline, the whole show plays the numbers that are downloaded', async ({
  server,
  openApp,
}) => {
  const show = await createShow(server, { seconds: 1 });
  for (const [title, seconds, isWanted] of [
    ['Duet', 1, true],
    ['Ballet', 1, false],
    ['Finale', 30, true],
  ]) {
    const number = await addNumber(show, title);
    await addTrack(show, number, { seconds });
    await show.cast.post(`${show.at}/download-choices`, { numberId: number.id, isWanted });
  }
  const page = await openApp(show.cast, `${show.link}/music`, { faulty: true });
  await expect(page.getByText('Downloaded', { exact: true })).toHaveCount(2);

  page.link.cut();
  await page.context().setOffline(true);
  await expect(button(page, 'Play Opening')).toBeDisabled();
  await button(page, 'Play the whole show').click();
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText('Finale');
});

test('a choice reaches a second device, whose copies follow replacement, roles and revocation', async ({
  server,
  openApp,
}) => {
  const show = await createShow(server);
  const { admin, at, cast, track } = show;
  const spare = await signIn(server, 'Cat Cast', { email: cast.email });
  const [phone, tablet] = await Promise.all(
    [cast, spare].map((device) => openApp(device, `${show.link}/music`))
  );
  await toggle(phone, 'Download all for offline').click();
  await expect(button(tablet, /^Opening.*Downloaded/)).toBeVisible();

  const better = await upload(admin, show, { bytes: wavOf(40), purpose: 'track' });
  await admin.patch(`${at}/tracks/${track.id}`, { fileId: better.id });
  await expect.poll(() => copiesOn(tablet)).toEqual([better.id]);

  await button(tablet, 'Play Opening').click();
  await admin.patch(`${at}/files/${better.id}`, { allowedRoles: ['musician'] });
  await expect.poll(() => copiesOn(tablet)).toEqual([]);
  await expect(tablet.getByRole('region', { name: 'Now playing' })).toBeHidden();
  await admin.patch(`${at}/files/${better.id}`, { allowedRoles: [] });
  for (const page of [phone, tablet]) await expect.poll(() => copiesOn(page)).toEqual([better.id]);

  await cast.delete(`/devices/${spare.deviceId}`);
  await expect.poll(() => copiesOn(tablet)).toEqual([]);
  await admin.delete(`${at}/members/${cast.userId}`);
  await expect.poll(() => copiesOn(phone)).toEqual([]);
});

test('a download that fails part way is not counted, and goes on from there after a restart', async ({
  server,
  openApp,
}) => {
  const show = await createShow(server, { seconds: 90 });
  const page = await openApp(show.cast, show.numberLink);
  const served = [];
  let isFailing = true;
  await page.route('**/content', (route) => {
    if (isFailing && served.length > 0) return route.abort();
    served.push(route.request().headers().range);
    return route.continue();
  });
  await toggle(page, 'Download for offline').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await restart(page);
  await expect(toggle(page, 'Download for offline')).toContainText('Downloading · 1 MB of 1.4 MB');

  isFailing = false;
  await expect(toggle(page, 'Download for offline')).toContainText('Downloaded');
  expect(served).toEqual(['bytes=0-1048575', 'bytes=1048576-1440043']);
  await toggle(page, 'Download for offline').click();
  await expect.poll(() => copiesOn(page)).toEqual([]);
});

test('the player keeps its place across tracks, turns at B, remembers it, and plays through', async ({
  server,
  openApp,
}) => {
  const show = await createShow(server, { seconds: 100 });
  await addTrack(show, show.number, { seconds: 100, kind: 'vocal', label: 'Alto 2' });
  await addTrack(show, await addNumber(show, 'Finale'));
  const page = await openApp(show.cast, show.numberLink);

  await drag(page, 'Position', 0.6);
  await button(page, 'Back 5 seconds').click();
  await expect.poll(() => secondsOn(page)).toBeCloseTo(55, -0.5);
  await button(page, /^Vocal only · Alto 2/).click();
  await expect(button(page, 'Pause')).toBeVisible();
  expect(await secondsOn(page)).toBeGreaterThan(53);

  await toggle(page, 'A–B').click();
  await drag(page, 'Point A', 0.1);
  await drag(page, 'Point B', 0.9);
  const pointB = await secondsOn(page, 'Point B');
  expect(pointB).toBeCloseTo(90, -1);
  await drag(page, 'Position', pointB / 100 - 0.01);
  await expect.poll(() => secondsOn(page)).toBeLessThan(50);
  expect(await secondsOn(page)).toBeGreaterThan(8);
  await expectAccessible(page);

  await restart(page);
  await expect(toggle(page, 'A–B')).not.toBeChecked();
  await button(page, /^Vocal only · Alto 2/).click();
  expect(await secondsOn(page, 'Point B')).toBe(pointB);
  await toggle(page, 'A–B').click();
  await toggle(page, 'Loop').click();
  await drag(page, 'Position', 0.995);
  await expect.poll(() => secondsOn(page)).toBeLessThan(50);
  await expect(button(page, 'Pause')).toBeVisible();

  await toggle(page, 'Play through').click();
  await drag(page, 'Position', 0.995);
  await expect(heading(page, 'Finale')).toBeVisible();
  await expect.poll(() => secondsOn(page)).toBeGreaterThan(0);
});

test('the mini player stays above every tab, until its owner enters performance mode', async ({
  server,
  openApp,
}) => {
  const show = await createShow(server, { seconds: 100 });
  await createRunsheet(show, ['Preset']);
  const page = await openApp(show.admin, `${show.link}/music`);
  const onLockScreen = () => page.evaluate(() => navigator.mediaSession.metadata?.title);
  await button(page, 'Play the whole show').click();
  await page.getByRole('tab', { name: 'Show' }).click();
  await button(page, /^Full show/).click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect.poll(onLockScreen).toBe('Opening');

  await button(page, /^Start performance/).click();
  await expect.poll(onLockScreen).toBeUndefined();
});

test('an editor adds and orders numbers, and adds, replaces and deletes a track', async ({
  server,
  openApp,
}) => {
  const { admin, at, link } = await createCompany(server, []);
  const page = await openApp(admin, `${link}/music`, { viewport: TABLET });
  await button(page, 'Add the first number').click();
  await field(page, 'Title').fill('Finale');
  await button(page, 'Add another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Overture');
  await button(page, 'Add number').click();
  await button(page, 'Move or change Overture').click();
  await button(page, 'Move up').click();
  await expect
    .poll(async () => (await admin.get(`${at}/numbers`)).map(({ title }) => title))
    .toEqual(['Overture', 'Finale']);

  await chooseFiles(page, 'Add a track', { 'lyrics.mp3': 'Only words' });
  await button(page, 'Upload track').click();
  await expect(words(page, 'That is not mp3, m4a or wav audio').first()).toBeVisible();
  await button(page, 'Cancel lyrics.mp3').click();
  await chooseFiles(page, 'Add a track', { 'band.wav': wavOf(4) });
  await page.getByRole('radio', { name: 'Backing' }).click();
  await button(page, 'Upload track').click();
  await expect(button(page, /^Backing 0:04/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Options for Backing').click();
  await chooseFiles(page, 'Replace audio', { 'band 2.wav': wavOf(6) });
  await expect(button(page, /^Backing 0:06/)).toBeVisible();
  await button(page, 'Options for Backing').click();
  await button(page, 'Delete track').click();
  await button(question(page), 'Delete').click();
  await expect.poll(() => admin.get(`${at}/files`)).toEqual([]);
});
