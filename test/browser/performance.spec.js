import { TABLET } from '../support/chromium.js';
import { createCompany, createRunsheet } from '../support/company.js';
import { startReleaseServer } from '../support/releaseServer.js';
import { prepareSite } from '../support/testServer.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  installedOffline,
  question,
  restart,
  sheet,
  test,
  words,
} from './fixtures.js';

const SMALL_PHONE = { width: 360, height: 640 };
const TITLES = ['Preset', 'Overture', 'Storm', 'Lull', 'Wreck', 'Dawn', 'Rescue', 'Interval'];
const PLOT = TITLES.map((title, index) => ({
  title,
  durationSec: title === 'Interval' ? 1200 : 60,
  isInterval: title === 'Interval',
  cards: [
    { type: 'light', cueNumber: `${index + 1}`, text: `${title} light` },
    ...(index % 2 ? [] : [{ type: 'sound', cueNumber: `${index + 1}` }]),
  ],
}));

async function prepare({ server, openApp }, parts = []) {
  const company = await createCompany(server, ['stageManager', 'sound', ...parts]);
  const plot = await createRunsheet(company, PLOT);
  const caller = await openApp(company.stageManager, `${company.link}/show/${plot.runsheetId}`, {
    faulty: true,
    url: server.url,
  });

  async function follow(person = company.sound, options) {
    const page = await openApp(person, company.link, { faulty: true, url: server.url, ...options });
    await button(page, /^Follow the live show/).click();
    await expect(words(page, /^Now/)).toBeVisible();
    return page;
  }
  return {
    ...company,
    ...plot,
    caller,
    follow,
    start: () => button(caller, /^Start performance/).click(),
  };
}

/** Acts until the beat shows, since a tap within the double-tap guard is rightly dropped. */
const callOn = (page, title, act = () => button(page, 'Next').last().click()) =>
  expect(async () => {
    if (!(await heading(page, title).isVisible())) await act();
    expect(await heading(page, title).isVisible()).toBe(true);
  }).toPass({ intervals: [130] });

async function choose(page, item) {
  await button(page, 'Show options').click();
  await button(sheet(page), item).click();
}

test('Acceptance 6, following the caller: Next shows the new beat on the follower', async ({
  server,
  openApp,
}) => {
  const { caller, start, follow } = await prepare({ server, openApp });
  await start();
  const follower = await follow();
  const place = await button(caller, 'Next').boundingBox();

  await button(caller, 'Standby').click();
  await expect(caller.getByLabel('Sound: Waiting')).toBeVisible();
  await expect(caller.getByLabel('Lighting: Offline')).toBeVisible();
  await expectAccessible(follower);
  await button(follower, 'Standing by').click();
  await expect(caller.getByLabel('Sound: Ready')).toBeVisible();
  await expectAccessible(caller);
  expect(await button(caller, 'Next').boundingBox()).toEqual(place);

  const sawGo = follower.waitForFunction(() => document.body.innerText.includes('GO SQ 1'));
  await button(caller, 'Next').click();
  await sawGo;
  await expect(heading(follower, 'Preset')).toBeVisible();
  await expect(follower.getByLabel('Your cue')).toHaveText('SQ 1');

  await caller.setViewportSize(SMALL_PHONE);
  for (const name of ['Standby', 'Hold', 'Mark']) await button(caller, name).click();
  for (const [part, cue] of [
    ['Current cues', 'SQ 1'],
    ['Next beat', 'LX 2'],
  ])
    await expect(caller.getByLabel(part).getByText(cue)).toBeInViewport({ ratio: 0.9 });
});

test('Acceptance 7, offline follower: Reconnecting, then straight to the caller’s beat', async ({
  server,
  openApp,
}) => {
  const { caller, start, follow } = await prepare({ server, openApp });
  await start();
  await callOn(caller, 'Preset');
  const follower = await follow();
  await expect(heading(follower, 'Preset')).toBeVisible();

  follower.link.silence();
  for (const title of TITLES.slice(1, 5)) await callOn(caller, title);
  await expect(words(follower, 'Reconnecting')).toBeVisible();
  await expect(words(follower, 'Last known · Beat 1 of 8')).toBeVisible();
  await button(follower, 'Step on').click();
  await expect(heading(follower, 'Overture')).toBeVisible();

  follower.link.restore();
  await expect(heading(follower, 'Wreck')).toBeVisible();
  await expect(words(follower, /Reconnecting|^GO /)).toHaveCount(0);
});

test('a caller with no network calls five beats, restarts, calls two more, and all seven arrive', async ({
  server,
  openApp,
}) => {
  const { caller, start, follow, admin, at } = await prepare({ server, openApp });
  await start();
  const follower = await follow();
  await installedOffline(caller);
  caller.link.cut();

  const windows = [];
  for (const title of TITLES.slice(0, 7)) {
    const from = server.clock.now();
    await callOn(caller, title);
    windows.push([from - 500, server.clock.now() + 500]);
    if (title !== 'Wreck') continue;
    await expect(words(caller, '5 calls kept to send')).toBeVisible();
    await expect(words(follower, 'The caller is offline')).toBeVisible();
    await restart(caller);
    await expect(heading(caller, 'Wreck')).toBeVisible();
  }
  server.clock.advance(5_000);
  caller.link.restore();

  await expect(heading(follower, 'Rescue')).toBeVisible();
  const [session] = await admin.get(`${at}/sessions`);
  const moves = (await admin.get(`${at}/sessions/${session.id}/log`)).filter(
    ({ type }) => type === 'next'
  );
  expect(moves.map(({ beatTitle }) => beatTitle)).toEqual(TITLES.slice(0, 7));
  expect(
    moves.filter(
      ({ at: tapped }, index) =>
        Date.parse(tapped) < windows[index][0] || Date.parse(tapped) > windows[index][1]
    )
  ).toEqual([]);
});

test('with no network the app opens from cold, and a whole show is called and timed', async ({
  server,
  openApp,
}) => {
  const { caller, start, admin, at } = await prepare({ server, openApp });
  await expect(button(caller, /^Start performance/)).toBeVisible();
  await installedOffline(caller);
  caller.link.cut();
  await caller.goto('/');
  await button(caller, /^The Test Piece/).click();
  await button(caller, /^Full show/).click();
  await start();
  await callOn(caller, 'Preset');
  await choose(caller, 'End the show');
  await button(question(caller), 'End').click();
  await expect(words(caller, 'Running time')).toBeVisible();

  caller.link.restore();
  await expect
    .poll(async () => (await admin.get(`${at}/sessions`)).map(({ state }) => state))
    .toEqual(['ended']);
});

test('a pedal gives one GO a press, and none while typing or on the last beat', async ({
  server,
  openApp,
}) => {
  const { caller, start, follow } = await prepare({ server, openApp });
  await start();
  const follower = await follow(undefined, { viewport: TABLET });
  await caller.keyboard.down('Space');
  await expect(follower.getByLabel('Show clock')).not.toHaveText('0:00:00');
  await caller.keyboard.down('Space');
  await caller.keyboard.up('Space');
  await button(caller, 'Mark').click();
  await choose(caller, 'Add words to the last mark');
  await field(caller, 'What happened').pressSequentially('Late on');
  await button(caller, 'Next').last().click();
  await caller.keyboard.type(' the tabs');
  await caller.keyboard.press('Enter');
  await expect(heading(caller, 'Overture')).toBeVisible();
  await button(caller, 'Show options').click();
  await callOn(caller, 'Storm', () => caller.keyboard.press('Space'));
  await button(caller, 'Close').click();
  await callOn(caller, 'Lull', () => caller.keyboard.press('PageDown'));
  await callOn(caller, 'Storm', () => caller.keyboard.press('PageUp'));

  await button(caller, 'Hold').click();
  await button(caller, 'Reason').click();
  await caller.getByRole('radio', { name: 'Technical' }).click();
  await expect(words(follower, 'Technical')).toBeVisible();
  await button(caller, 'Resume').click();

  await choose(caller, 'Look ahead or jump');
  await field(caller, 'Cue number, title or scene').fill('lx8');
  await button(sheet(caller), /Interval/).click();
  await expect(heading(follower, 'Storm')).toBeVisible();
  await button(caller, 'Jump here').click();
  await expect(follower.getByLabel('Restore to')).toContainText('SQ 7');
  await expect(follower.getByRole('timer', { name: 'Interval' })).toHaveText(/^19:\d\d left$/);
  await caller.keyboard.press('Space');
  await expect(button(caller, 'Next')).toBeDisabled();
  await expect(heading(caller, 'Interval')).toBeVisible();

  await button(caller, 'End the show').click();
  await button(question(caller), 'End').click();
  for (const text of ['Late on the tabs', 'Technical', 'Running time'])
    await expect(words(caller, text)).toBeVisible();
  await expectAccessible(caller);
  await expect(heading(follower, 'The performance has ended')).toBeVisible();
});

test('edits arrive mid-run, and deleting the stood-by beat cancels its standby', async ({
  server,
  openApp,
}) => {
  const { caller, start, follow, admin, lighting, at, beats } = await prepare({ server, openApp }, [
    'lighting',
  ]);
  await start();
  await callOn(caller, 'Preset');
  const follower = await follow(lighting);
  await choose(caller, 'Fix a cue or add a beat');
  await button(sheet(caller), /Overture light/).click();
  await field(caller, 'What happens').fill('Warmer');
  await button(caller, 'Save').click();
  await button(caller, 'Standby').click();
  await expect(follower.getByLabel('Standby')).toContainText('Warmer');

  await admin.delete(`${at}/beats/${beats[2].id}`);
  await expect(words(caller, 'Beat 1 of 7')).toBeVisible();
  await expect(button(caller, 'Next')).toContainText('Overture');
  await admin.post(`${at}/beats/${beats[1].id}/move`, { afterId: beats[3].id });
  await expect(button(caller, /^Standby is for “Overture”/)).toBeVisible();
  await admin.delete(`${at}/beats/${beats[1].id}`);
  await expect(button(caller, 'Next')).toContainText('Lull');
  for (const page of [caller, follower]) await expect(words(page, 'Cancelled')).toBeVisible();
});

test('a company call reaches every screen, and an admin hands over a paused show', async ({
  server,
  openApp,
}) => {
  const { caller, start, follow, admin, deputy, sound } = await prepare({ server, openApp }, [
    'deputy',
  ]);
  const elsewhere = await openApp(sound, '/account');
  await start();
  const [adminPage, deputyPage] = [await follow(admin), await follow(deputy)];
  await button(caller, 'Half hour').click();
  for (const page of [elsewhere, deputyPage]) await button(page, 'Thank you').click();

  caller.link.cut();
  await expect(words(adminPage, 'The caller is offline')).toBeVisible();
  server.clock.advance(31_000);
  await expect(words(adminPage, 'Paused until Sam Stage is back.')).toBeVisible();
  await choose(adminPage, 'Hand over the call');
  await button(adminPage, /Dee Deputy/).click();
  await button(question(adminPage), 'Hand over').click();
  await callOn(deputyPage, 'Preset');
  await expect(heading(adminPage, 'Preset')).toBeVisible();
  await expect(button(adminPage, 'Thank you')).toHaveCount(0);
  caller.link.restore();
  await expect(words(caller, 'Dee Deputy is calling')).toBeVisible();
});

test('the screen stays lit after switching away, and Wi-Fi with no internet is enough', async ({
  server,
  openApp,
}) => {
  const { caller, start, admin, at, beats } = await prepare({ server, openApp });
  await caller.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ({ count: (window.wakeLocks += 1) });
  });
  await restart(caller);
  await start();
  await callOn(caller, 'Preset');
  await expect
    .poll(async () => (await admin.get(`${at}/sessions`))[0]?.currentBeatId)
    .toBe(beats[0].id);

  await caller.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => caller.evaluate(() => window.wakeLocks)).toBe(2);
  await choose(caller, 'Dimmer and colours');
  await caller.getByRole('switch', { name: 'Red on black' }).click();
  await button(caller, 'Close').click();
  await expect(heading(caller, 'Preset')).toHaveCSS('color', 'rgb(255, 77, 61)');
  await expectAccessible(caller);
});

test('a release server killed mid-show comes back on the same beat, and everyone rejoins', async ({
  openApp,
}) => {
  const site = await prepareSite();
  let server = await startReleaseServer(site);
  try {
    const { caller, start, follow } = await prepare({ server, openApp });
    await start();
    const follower = await follow();
    await callOn(caller, 'Preset');
    await expect(heading(follower, 'Preset')).toBeVisible();

    await server.kill();
    await expect(words(follower, 'Reconnecting')).toBeVisible();
    server = await startReleaseServer(site, { port: server.port });
    await expect(words(follower, 'Now · Beat 1 of 8')).toBeVisible();
    await callOn(caller, 'Overture');
    await expect(heading(follower, 'Overture')).toBeVisible();
  } finally {
    await server.close();
    await site.close();
  }
});
