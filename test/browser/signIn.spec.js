import { createCompany, newAddress } from '../support/company.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  question,
  requestCode,
  restart,
  signInOnScreen,
  test,
  words,
} from './fixtures.js';

test('Acceptance 1, sign in: the emailed code opens Productions with its empty state', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await expect(heading(page, 'Wingcall')).toBeVisible();
  await expectAccessible(page);
  const code = await requestCode(page, server, newAddress('Rosa'));
  await expect(words(page, /^Resend in/)).toBeVisible();
  await field(page, '6-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(heading(page, 'Productions')).toBeVisible();
  await expect(heading(page, 'Create or join a production')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance 2, code lockout: five wrong codes show a lockout for 15 minutes', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  const code = await requestCode(page, server, newAddress('Rosa'));
  const wrong = code === '000000' ? '000001' : '000000';
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await field(page, '6-digit code').fill(wrong);
    await expect(words(page, `${left} left`)).toBeVisible();
  }
  await field(page, '6-digit code').fill(wrong);

  await expect(heading(page, 'Too many wrong codes')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);
  await restart(page);
  await expect(heading(page, 'Too many wrong codes')).toBeVisible();
});

test('a newcomer gives their name, creates a production, and signs out', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await signInOnScreen(page, server, newAddress('Helen'));
  await button(page, 'Create').click();
  await button(page, 'Create production').click();
  await expect(words(page, 'Fill this in.')).toHaveCount(2);
  await field(page, 'Your name').fill('Helen Varga');
  await field(page, 'Production name').fill('Night Ferry');
  await page.getByRole('radio', { name: 'Musical' }).click();
  await expectAccessible(page);

  await restart(page);
  await expect(field(page, 'Production name')).toHaveValue('Night Ferry');
  await field(page, 'Production name').press('Enter');
  await expect(heading(page, 'No runsheet yet')).toBeVisible();

  await button(page, 'Account').click();
  await button(page, 'Sign out').click();
  await button(question(page), 'Sign out').click();
  await expect(field(page, 'Email address')).toBeVisible();
  await restart(page);
  await expect(field(page, 'Email address')).toBeVisible();
});

test('an invite link survives signing in', async ({ server, openApp }) => {
  const { production } = await createCompany(server, []);
  const page = await openApp(null, `/join/${production.inviteCode}`);
  await signInOnScreen(page, server, newAddress('Theo'));
  await expect(field(page, 'Invite code')).toHaveValue(production.inviteCode);
  await field(page, 'Your name').fill('Theo Lindqvist');
  await button(page, 'Join production').click();
  await expect(button(page, `${production.name}: switch production`)).toBeVisible();
});
