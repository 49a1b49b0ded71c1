import { addDays, dateInZone } from '../../rules/zones.js';
import { createCompany, PRODUCTION } from '../support/company.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  installedOffline,
  restart,
  sheet,
  test,
  words,
} from './fixtures.js';

const { timeZone } = PRODUCTION;
const NEW_YORK = { timezoneId: 'America/New_York' };
const TABLET = { viewport: { width: 1280, height: 1000 } };

const input = (page, label) => sheet(page).getByLabel(label, { exact: true });

test('a call is set, read in New York at London time, confirmed offline, and moved', async ({
  server,
  openApp,
}) => {
  const { stageManager, cast, link } = await createCompany(server, ['stageManager', 'cast']);
  const [desk, phone] = await Promise.all([
    openApp(stageManager, `${link}/company/calls`, TABLET),
    openApp(cast, link, { ...NEW_YORK, faulty: true }),
  ]);
  await expect(words(phone, 'You are not called')).toBeVisible();

  await button(desk, 'Add a call').click();
  await field(desk, 'Title').fill('Half-hour call');
  await input(desk, 'Date').fill(addDays(dateInZone(server.clock.now(), timeZone), 3));
  await input(desk, 'Starts').fill('18:55');
  await button(desk, 'Add call').click();
  await expect(words(desk, 'Choose who is called.').last()).toBeInViewport();
  await desk.getByRole('checkbox', { name: 'All cast' }).click();
  await expect(words(desk, 'Choose who is called.')).toHaveCount(0);
  await expectAccessible(desk);
  await button(desk, 'Add call').click();
  await expect(desk.getByRole('group', { name: 'Not confirmed' })).toContainText('Cat Cast');

  await expect(button(phone, /18:55 London time/)).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Company, 1 new' })).toBeVisible();
  await expectAccessible(phone);
  await installedOffline(phone);
  phone.link.cut();
  await restart(phone);
  await button(phone, /Your next call/i).click();
  await expect(heading(phone, 'Half-hour call')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Confirm').click();
  await expect(button(phone, 'Confirm')).toHaveCount(0);
  phone.link.restore();
  await expect(desk.getByRole('group', { name: 'Have confirmed' })).toContainText('Cat Cast');

  await button(desk, 'Edit call').click();
  await input(desk, 'Starts').fill('18:25');
  await button(desk, 'Save').click();
  await expect(words(phone, 'Moved from 18:55')).toBeVisible();
  await expect(button(phone, 'Confirm')).toBeVisible();
  await expect(words(desk, '0 of 1 confirmed')).toBeVisible();
});

test('a weekly call stays at 10:00 over the clock change, flags an overlap and changes as a run', async ({
  server,
  openApp,
}) => {
  const { admin, at, link } = await createCompany(server, []);
  await admin.post(`${at}/call-times`, { title: 'Fitting', at: '2094-03-20T10:00:00Z' });
  const classes = async () =>
    (await admin.get(`${at}/call-times`)).filter(({ seriesId }) => seriesId);
  const utcHours = async () => (await classes()).map((call) => call.at.slice(11, 16));
  const page = await openApp(admin, `${link}/company/calls`, { ...TABLET, ...NEW_YORK });

  await button(page, 'New call').click();
  await field(page, 'Title').fill('Class');
  await input(page, 'Date').fill('2094-03-20');
  await page.getByRole('switch', { name: 'Call the whole company' }).click();
  await expect(words(page, 'Fitting, 10:00, also needs you.')).toBeVisible();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await input(page, 'Repeat until').fill('2094-04-03');
  await button(page, 'Add call').click();
  await expect(button(page, /^10:00 Class/)).toHaveCount(3);
  await expect(button(page, /Overlap/)).toHaveCount(2);
  await expect.poll(utcHours).toEqual(['10:00', '10:00', '09:00']);
  await expectAccessible(page);

  await page.goto(`${link}/company/calls?callId=${(await classes())[1].id}`);
  await button(page, 'Edit call').click();
  await input(page, 'Starts').fill('11:30');
  await page.getByRole('switch', { name: 'Also change 1 later week' }).click();
  await button(page, 'Save').click();
  await expect.poll(utcHours).toEqual(['10:00', '11:30', '10:30']);

  await button(page, 'Call options').click();
  await button(page, 'Copy to another day').click();
  await expect(input(page, 'Date')).toHaveValue('2094-03-28');
  await button(page, 'Add call').click();
  await button(page, 'Call options').click();
  await button(page, 'Cancel this and 1 later week').click();
  await button(page, 'Cancel call').click();
  await expect(button(page, /^11:30 Class/)).toHaveCount(3);
  await expect(button(page, /Cancelled$/)).toHaveCount(2);

  await button(page, 'Calendar feed').click();
  await button(page, 'Make my private address').click();
  const address = await words(page, /\.ics$/).innerText();
  expect(await (await fetch(address)).text()).toContain('SUMMARY:Cancelled: Class');
  await button(page, 'Revoke address').click();
  await button(page, 'Revoke').click();
  await expect(button(page, 'Make my private address')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);

  const [first] = await classes();
  await admin.delete(`${at}/call-times/${first.id}`);
  await page.goto(`${link}/history/${first.id}`);
  await expect(words(page, 'Deleted call · Class')).toBeVisible();
  await expect(words(page, /^[A-Z][a-z ]+: $/)).toHaveText(['Time:']);
});
