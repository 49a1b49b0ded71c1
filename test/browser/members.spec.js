import { createCompany, newAddress } from '../support/company.js';
import { eventually } from '../support/eventually.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  question,
  signInOnScreen,
  test,
  words,
} from './fixtures.js';

test('a new admin invites by email, and the newcomer joins, is promoted and is removed', async ({
  server,
  openApp,
}) => {
  const { admin, link, production } = await createCompany(server, []);
  const email = newAddress('Nia');
  const page = await openApp(admin, link);
  await button(page, /^Invite your company/).click();
  await expect(words(page, production.inviteCode)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Invite by email/).click();
  await page.getByRole('checkbox', { name: 'Sound' }).click();
  await field(page, 'Email address').fill(email);
  await field(page, 'Email address').press('Enter');
  await expect(field(page, 'Email address')).toHaveValue('');

  const mail = await eventually(() => server.mail.to(email)[0]);
  const guest = await openApp(null, /\/invitation\/\S+/.exec(mail.text)[0]);
  await expect(words(guest, 'Sign in to join your production.')).toBeVisible();
  await signInOnScreen(guest, server, email);
  await field(guest, 'Your name').fill('Nia New');
  await expectAccessible(guest);
  await button(guest, 'Join production').click();
  await expect(heading(guest, 'Show')).toBeVisible();

  await page.goto(`${link}/company/members`);
  await expect(heading(page, 'Sound')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Nia New Crew/).click();
  await page.getByRole('radio', { name: 'Stage manager' }).click();
  await field(page, 'Title or character').fill('Deputy');
  await button(page, 'Save').click();
  await expect(button(guest, 'New runsheet')).toBeVisible();

  await button(page, /^Nia New Deputy · Stage manager/).click();
  await button(page, 'Remove from production').click();
  await button(page, 'Remove').click();
  await expect(heading(guest, 'You are not in this production')).toBeVisible();
  await button(page, 'Invite').click();
  await expect(words(page, /^[A-Z2-9]{8}$/)).not.toHaveText(production.inviteCode);
});

test('an owner changes the settings, hands over and leaves, and the heir deletes it', async ({
  server,
  openApp,
}) => {
  const { admin, sound, at, link } = await createCompany(server, ['sound']);
  await admin.patch(`${at}/members/${sound.userId}`, { role: 'admin' });
  const [page, heir] = await Promise.all(
    [admin, sound].map((person) => openApp(person, `${link}/settings`))
  );

  await button(page, /^Details/).click();
  await field(page, 'Production name').fill('The Revival');
  await button(page, 'Save').click();
  await button(page, /^Time zone/).click();
  await field(page, 'Search cities').fill('new york');
  await button(page, /^New York time/).click();
  await expect(heading(heir, 'The Revival')).toBeVisible();
  await expect(button(heir, 'Time zone New York time')).toBeVisible();
  await expectAccessible(heir);

  await button(page, /^Departments/).click();
  await button(page, 'New department').click();
  await field(page, 'Name').fill('sound');
  await button(page, 'Add department').click();
  await expect(words(page, 'There is already a department with that name.')).toBeVisible();
  await field(page, 'Name').fill('Flys');
  await field(page, 'Cue prefix').fill('FLY');
  await button(page, 'Add department').click();
  await button(heir, /^Departments/).click();
  await button(heir, /^Video/).click();
  await button(page, /^Video/).click();
  await button(page, 'Remove department').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /^(Flys|Video)/)).toHaveText(/Flys0 people · FLY cues/);
  await expectAccessible(page);
  await expect(heir.getByText('Video', { exact: true })).toHaveCount(0);
  await button(heir, 'Save').click();
  await expect(words(heir, 'Someone has just removed this department.')).toBeVisible();
  await button(heir, 'Close').click();
  await button(heir, 'Back').click();

  await page.goBack();
  await button(page, /^Archive production/).click();
  await button(question(page), 'Archive').click();
  await expect(button(heir, /^Reopen production/)).toBeVisible();
  await expect(button(heir, /^Details/)).toHaveCount(0);
  await button(page, /^Transfer ownership/).click();
  await button(page, /^Sol Sound/).click();
  await button(page, 'Transfer').click();
  await button(page, /^Leave production/).click();
  await button(page, 'Leave').click();
  await expect(heading(page, 'Create or join a production')).toBeVisible();

  await button(heir, /^Delete production/).click();
  await button(heir, 'Delete for everyone').click();
  await expect(words(heir, 'Type DELETE to go ahead.')).toBeVisible();
  await field(heir, 'Type DELETE').fill('DELETE');
  await button(heir, 'Delete for everyone').click();
  await expect(heading(heir, 'Create or join a production')).toBeVisible();
});
