import { createCompany, createRunsheet } from '../support/company.js';
import { button, expect, expectAccessible, field, heading, test, words } from './fixtures.js';

test('a note on a cue reaches its department, and two who answer offline both count', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['stageManager', 'sound', 'soundAssistant']);
  const { at, link, admin, stageManager, sound, soundAssistant } = company;
  const { cards } = await createRunsheet(company, [
    {
      title: 'Cast off',
      cards: [
        { type: 'sound', cueNumber: '5' },
        { type: 'video', cueNumber: '2' },
      ],
    },
  ]);
  const departments = company.production.departments.filter(({ key }) => key !== 'video');
  await admin.patch(at, { departments });

  const author = await openApp(stageManager, `${link}/notes`);
  await button(author, 'Write a note').click();
  await field(author, 'Note').fill('The horn is late');
  await button(author, 'Close').click();
  await button(author, 'New note').click();
  await expect(field(author, 'Note')).toHaveValue('The horn is late');
  await button(author, 'Tie to a cue').click();
  await button(author, /Cast off/).click();
  await author.getByRole('radio', { name: 'VQ 2' }).click();
  await expect(author.getByText('Choose at least one person or department.')).toBeVisible();
  await author.getByRole('radio', { name: 'SQ 5' }).click();
  await expect(author.getByRole('checkbox', { name: 'Sound' })).toBeChecked();
  await expectAccessible(author);
  await button(author, 'Send note').click();
  await button(author, /The horn is late/).click();
  await admin.patch(`${at}/cards/${cards[0].id}`, { cueNumber: '50' });

  const phones = [];
  for (const [person, answer] of [
    [sound, 'Acknowledge'],
    [soundAssistant, 'Done'],
  ]) {
    const phone = await openApp(person, `${link}/notes`);
    await expect(button(phone, /SQ 50.*The horn is late/)).toBeVisible();
    await expect(phone.getByRole('tab', { name: 'For me 1' })).toBeVisible();
    if (person === sound) await expectAccessible(phone);
    await phone.context().setOffline(true);
    await button(phone, answer).click();
    await expect(phone.getByRole('tab', { name: 'For me', exact: true })).toBeVisible();
    phones.push(phone);
  }
  await expect(heading(phones[1], 'All done')).toBeVisible();
  await expect(words(author, 'Not read yet')).toHaveCount(2);

  for (const phone of phones.reverse()) await phone.context().setOffline(false);
  await expect(words(author, '2 of 2 acknowledged · Done by Sid Second').last()).toBeVisible();
  await expectAccessible(author);
});

test('opening a note counts as reading it', async ({ server, openApp }) => {
  const { at, link, admin, cast } = await createCompany(server, ['cast']);
  const note = await admin.post(`${at}/notes`, { text: 'Louder', toUserIds: [cast.userId] });
  const page = await openApp(cast, `${link}/notes/${note.id}`);
  await expect(button(page, 'Acknowledge')).toBeEnabled();
  await expect(button(page, 'Edit note')).toHaveCount(0);
  await expect
    .poll(async () => (await admin.get(`${at}/notes/${note.id}`)).responses)
    .toEqual({ [cast.userId]: { status: 'open', at: null } });
});

test('a note typed during a run is tied to its beat, and its spaces call no cue', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, []);
  const { at, link, admin } = company;
  const { runsheetId, beats } = await createRunsheet(company, ['House to half', 'Overture']);
  const page = await openApp(admin, `${link}/show/${runsheetId}`);
  for (const label of [/^Start performance/, /^Next/, 'Show options', 'Write a note'])
    await button(page, label).click();
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type('Too slow by far');
  await page.getByRole('checkbox', { name: 'Lighting' }).click();
  await button(page, 'Send note').click();

  await expect
    .poll(() => admin.get(`${at}/notes`))
    .toMatchObject([{ text: 'Too slow by far', beatId: beats[0].id }]);
  await expect(button(page, /^Next/)).toContainText('Overture');
});
