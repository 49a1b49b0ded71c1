import { readFile } from 'node:fs/promises';
import { createCompany, createRunsheet } from '../support/company.js';
import { draftReport, mailsOf, pdfPages, pushedAbout } from '../support/paperwork.js';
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

test('Acceptance 10, a report for the sound department is emailed and pushed to them alone', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['stageManager', 'sound', 'lighting']);
  const { at, link, stageManager, sound, lighting } = company;
  const inboxOf = (person) => person.post('/dev/push-inbox');
  await Promise.all([sound, lighting].map(inboxOf));

  const page = await openApp(stageManager, `${link}/reports`);
  await button(page, 'New report').click();
  await button(page, 'Performance report').click();
  await button(page, /^Act 1/).click();
  await page.getByLabel('Start', { exact: true }).fill('23:30');
  await page.getByLabel('End', { exact: true }).fill('00:45');
  await button(page, 'Save timing').click();
  await button(page, 'Add an incident').click();
  await page.getByRole('radio', { name: 'Injury' }).click();
  await field(page, 'What happened').fill('Twisted ankle');
  await button(page, 'Save incident').click();
  await expect(button(page, /Confidential.*Twisted ankle/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sound').click();
  await button(page, 'Bulleted list').click();
  await page.keyboard.type('Horn late');
  await button(page, 'Bold').click();
  await page.keyboard.type('\nGulls');
  await expect(field(page, 'Sound')).toHaveValue('- Horn **late**\n- Gulls');
  await button(page, 'Done').click();
  await button(page, 'Publish…').click();
  await expect(page.getByRole('checkbox', { name: 'Sound' })).toBeChecked();
  await expect(words(sheet(page), 'Sol Sound')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Publish to 1 person').click();
  await expect(words(page, 'Emailed to 1 person')).toBeVisible();

  const [report] = await stageManager.get(`${at}/reports`);
  expect(await pushedAbout(server, report)).toEqual([sound.userId]);
  const mails = mailsOf(server, report);
  expect(mails.map(({ recipients }) => recipients)).toEqual([[sound.email]]);
  expect(mails[0].html).toMatch(/1:15:00[^]*Horn <strong>late<\/strong>[^]*Gulls/);
  expect(await inboxOf(lighting)).toEqual([]);

  const [push] = await inboxOf(sound);
  const reader = await openApp(sound, push.link);
  await expect(words(reader, 'Gulls')).toBeVisible();
  await expect(words(reader, 'Twisted ankle')).toHaveCount(0);
  await expectAccessible(reader);
  const download = reader.waitForEvent('download');
  await button(reader, 'Share as PDF').click();
  const [paper] = await pdfPages(await readFile(await (await download).path()));
  expect(paper).toContain('Gulls');

  const other = await openApp(lighting, push.link);
  await expect(heading(other, 'This report is not here')).toBeVisible();
});

test('an ended run fills in a report, whose points go on as notes once', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['stageManager', 'sound']);
  const { at, link, stageManager, sound } = company;
  const { runsheetId, beats } = await createRunsheet(company, [
    { title: 'The quay', act: 'First half' },
    { title: 'Ices', isInterval: true },
  ]);
  const session = await stageManager.post(`${at}/sessions`, { runsheetId });
  const caller = await stageManager.connect();
  for (const frame of [
    { type: 'join', sessionId: session.id },
    { type: 'next', beatId: beats[0].id },
    { type: 'hold', reason: 'Revolve' },
    { type: 'resume' },
    { type: 'mark', text: 'Horn late' },
    { type: 'next', beatId: beats[1].id },
    { type: 'end' },
  ])
    await caller.ask(frame);
  caller.close();

  const page = await openApp(stageManager, `${link}/reports`);
  await button(page, 'New report').click();
  await button(page, /^From the performance/).click();
  for (const line of [/^First half/, /^Hold at The quay: Revolve/, /^Ices/, /The quay: Horn late/])
    await expect(button(page, line)).toBeVisible();

  await button(page, 'Publish…').click();
  const mark = page.getByRole('switch', { name: 'The quay: Horn late' });
  await expect(mark).not.toBeChecked();
  await mark.click();
  await expect(mark).toBeChecked();
  await button(page, 'Close').click();

  await button(page, 'Sound').click();
  await field(page, 'Sound').fill('- **SQ 6** late\n- Gulls');
  await button(page, 'Done').click();
  for (const label of [
    'Report options',
    'Send on as notes',
    'Send 2 notes',
    'Report options',
    'Send on as notes',
  ])
    await button(page, label).click();
  await expect(button(page, 'Nothing to send')).toBeDisabled();
  await expect
    .poll(async () => (await sound.get(`${at}/notes`)).map(({ text }) => text))
    .toEqual(['SQ 6 late', 'Gulls']);
});

test('a draft saves itself through a reload, beside a colleague’s section', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['stageManager']);
  const { at, link, admin } = company;
  const report = await draftReport(company);
  const page = await openApp(admin, `${link}/reports`, { viewport: { width: 1280, height: 820 } });
  await expect(heading(page, 'Performance 1')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit and publish').click();
  await button(page, 'Lighting').click();
  await page.keyboard.type('Porthole');
  await report.add('report-sections', { department: 'stage', text: 'Glow tape' });
  await expect(words(page, 'Glow tape')).not.toHaveCount(0);
  await page.keyboard.type(' flickers');
  await expect(words(page, 'Draft · Saved')).toBeVisible();
  await restart(page);

  await expect(button(page, /Lighting.*Porthole flickers/)).toBeVisible();
  await expect
    .poll(async () => (await admin.get(`${at}/report-sections`)).map(({ text }) => text).sort())
    .toEqual(['Glow tape', 'Porthole flickers']);
});
