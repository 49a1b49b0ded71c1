import { createCompany, createRunsheet } from '../support/company.js';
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

async function rename(page, from, to) {
  await button(page, `Move or change ${from}`).click();
  await button(sheet(page), 'Edit beat').click();
  await field(page, 'Title').fill(to);
  await button(page, 'Save').click();
}

test('offline edits wait across a restart; the loser is told, and nothing typed is lost', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['stageManager']);
  const { admin, at } = company;
  const { runsheetId, beats } = await createRunsheet(company, ['Dawn', 'Storm']);
  const page = await openApp(company.stageManager, `${company.link}/show/${runsheetId}`, {
    faulty: true,
  });
  await expect(button(page, 'Move or change Dawn')).toBeVisible();
  await installedOffline(page);

  page.link.cut();
  await rename(page, 'Dawn', 'First light');
  await expect(button(page, 'Retry')).toBeVisible();
  await rename(page, 'Storm', 'Tempest');
  await expect(words(page, '2 edits waiting')).toBeVisible();
  await restart(page);
  await button(page, 'Offline · 2 edits waiting').click();
  await expect(words(page, 'Title: First light')).toBeVisible();

  server.clock.advance(5_000);
  await admin.patch(`${at}/beats/${beats[0].id}`, { title: 'Sunrise' });
  await admin.delete(`${at}/beats/${beats[1].id}`);
  page.link.restore();
  await expect(heading(page, 'Couldn’t save')).toBeVisible();
  await expect(words(page, 'Title: Tempest')).toBeVisible();
  await expectAccessible(page);

  await button(page, /A later edit replaced yours/).click();
  await expect(words(page, 'Title: First light')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect
    .poll(async () => (await admin.get(`${at}/beats/${beats[0].id}`)).title)
    .toBe('First light');
});

test('an incoming change does not reset an open form, and a second tab offers "Use here"', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['stageManager']);
  const {
    beats: [beat],
  } = await createRunsheet(company, ['Dawn']);
  const path = `${company.at}/beats/${beat.id}`;
  const page = await openApp(company.stageManager, `${company.link}/beats/${beat.id}`);
  await button(page, 'Edit beat').click();
  await field(page, 'Trigger').fill('Bar 12');
  await company.admin.patch(path, { title: 'Sunrise' });
  await expect(heading(page, 'Sunrise')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => company.admin.get(path))
    .toMatchObject({ title: 'Sunrise', trigger: 'Bar 12' });

  const second = await page.context().newPage();
  await second.goto('/');
  await button(second, 'Use here').click();
  await expect(heading(second, 'Productions')).toBeVisible();
  await expect(heading(page, 'Wingcall is open in another tab')).toBeVisible();
});
