import { codeIn } from '../../dev/mailCatcher.js';
import { createApiClient } from '../support/apiClient.js';
import { createCompany, PRODUCTION, signIn } from '../support/company.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  heading,
  question,
  restart,
  sheet,
  test,
  words,
} from './fixtures.js';

/** Gives the browser a fingerprint reader. The function returned sets whether the finger is right. */
async function fitScreenLock(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return (isUserVerified) =>
    session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
}

async function askFromNewDevice(openApp, { email }) {
  const page = await openApp(null);
  await field(page, 'Email address').fill(email);
  await button(page, 'Approve from another device').click();
  return Object.assign(page, { number: await heading(page, /^\d\d$/).innerText() });
}

async function approve(page, number) {
  await page.getByRole('radio', { name: String(number) }).click();
  await button(page, 'Approve').click();
}

test('Acceptance 3, device approval: A confirms by biometric and B is signed in', async ({
  server,
  openApp,
}) => {
  const rosa = await signIn(server, 'Rosa Reed');
  const a = await openApp(rosa);
  const setFingerIsRight = await fitScreenLock(a);
  const b = await askFromNewDevice(openApp, rosa);
  await expectAccessible(b);

  await expect(words(a, 'London · reported by the device')).toBeVisible();
  await expect(words(a, '127.0.0.1 · its network address')).toBeVisible();
  await expectAccessible(a);
  await approve(a, b.number);
  await expect(heading(a, 'Sign-in approved')).toBeVisible();
  await expect(heading(b, 'Productions')).toBeVisible();

  const ask = () => createApiClient(server.url).post('/auth/approvals', { email: rosa.email });
  await approve(a, (await ask()).number);
  await expect(words(a, 'Unnamed device can now use your account.')).toBeVisible();
  await setFingerIsRight(false);
  await approve(a, (await ask()).number);
  await expect(words(a, /^Not approved/)).toBeVisible();
  expect((await rosa.get('/auth/approvals'))[0].status).toBe('pending');
});

test('Acceptance 4, expired approval: after 2 minutes both devices show expired', async ({
  server,
  openApp,
}) => {
  const rosa = await signIn(server, 'Rosa Reed');
  const b = await askFromNewDevice(openApp, rosa);
  const a = await openApp(rosa);
  await expect(words(a, /^Expires in/)).toBeVisible();

  server.clock.advance(120_000);
  await expect(heading(a, 'Request expired')).toBeVisible();
  await expect(heading(b, 'Request expired')).toBeVisible();

  await button(b, 'Ask again').click();
  await expect(words(a, 'This device can only deny')).toBeVisible();
  await expect(heading(b, 'Pick this number')).toBeVisible();
  await button(a, 'Deny').click();
  await expect(heading(b, 'Sign-in denied on your other device')).toBeVisible();
});

test('a person changes their name and settings, and revokes a lost phone', async ({
  server,
  openApp,
}) => {
  const { admin: lost } = await createCompany(server, []);
  await lost.patch(`/devices/${lost.deviceId}`, { name: 'Lost phone' });
  const lostPage = await openApp(lost);
  await expect(words(lostPage, PRODUCTION.name)).toBeVisible();
  const page = await openApp(await signIn(server, 'Ada Admin', { email: lost.email }), '/account');

  await button(page, 'Edit profile').click();
  await field(page, 'Your name').fill('Ada Okafor');
  await button(page, 'Save').click();
  await expect(words(page, 'Ada Okafor')).toBeVisible();
  await expect(words(page, /^Wingcall \d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Notifications/).click();
  await page.getByRole('switch', { name: 'Reports by email' }).click();
  await expect
    .poll(() => lost.get('/me'))
    .toMatchObject({ notificationSettings: { reports: { email: false } } });
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /^Devices/).click();
  await button(page, /^Lost phone/).click();
  await expectAccessible(page);
  await button(page, 'Revoke this device').click();
  await button(question(page), 'Revoke').click();
  await expect(words(page, /^None yet/)).toBeVisible();
  await expect(field(lostPage, 'Email address')).toBeVisible();
  const stored = async () =>
    JSON.stringify(await lostPage.context().storageState({ indexedDB: true }));
  await expect.poll(stored).not.toContain(PRODUCTION.name);
});

test('an owner hands over, asks for deletion by code, and cancels', async ({ server, openApp }) => {
  const { admin, stageManager } = await createCompany(server, ['stageManager']);
  await admin.post('/productions', { ...PRODUCTION, name: 'Solo Sketches' });
  const page = await openApp(admin, '/delete-account');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'do the same in this browser' }).click();

  await expect(button(page, 'Email me a code to confirm')).toBeDisabled();
  await expectAccessible(page);
  await button(page, /^Solo Sketches/).click();
  await button(question(page), 'Delete').click();
  await expect(page.getByText('Solo Sketches')).toHaveCount(0);
  await button(page, /^The Test Piece/).click();
  await page.getByRole('radio', { name: 'Sam Stage' }).click();
  await button(sheet(page), 'Transfer').click();
  await button(page, 'Email me a code to confirm').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(codeIn(server.mail.to(admin.email).findLast(codeIn)));

  await expect(words(page, 'Your data goes in 14 days')).toBeVisible();
  await expectAccessible(page);
  expect(await admin.get('/productions')).toMatchObject([{ ownerId: stageManager.userId }]);
  await restart(page);
  await button(page, 'Cancel deletion').click();
  await expect(button(page, 'Email me a code to confirm')).toBeEnabled();
  expect((await admin.get('/me')).deletionRequestedAt).toBeNull();
});
