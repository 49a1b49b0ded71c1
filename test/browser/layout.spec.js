import { createChatCompany } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { button, expect, field, sheet, test, words } from './fixtures.js';

const ABOVE_A_KEYBOARD = { width: 360, height: 360 };

const edgesOf = (part) => part.evaluate((element) => element.getBoundingClientRect().toJSON());

const expectAbove = (upper, lower) =>
  expect
    .poll(async () => (await edgesOf(lower)).top - (await edgesOf(upper)).bottom)
    .toBeGreaterThanOrEqual(0);

test('above a keyboard, a toast covers no header or button, and an error shows by its field', async ({
  server,
  openApp,
}) => {
  const { admin, link } = await createCompany(server, []);
  const page = await openApp(admin, `${link}/invite`, { viewport: ABOVE_A_KEYBOARD });
  const toast = page.getByRole('alert').filter({ has: button(page, 'Dismiss') });
  await page.route(/\/(invite-code|members)$/, (route) => route.abort());

  await button(page, 'Renew code').click();
  await button(page, 'Renew').click();
  await expectAbove(button(page, 'Back'), toast);

  await button(page, 'Dismiss').click();
  await button(page, /^Invite by email/).click();
  await field(page, 'Email address').fill('nia@wingcall.test');
  await field(page, 'Title or character').fill('Understudy '.repeat(30));
  await field(page, 'Title or character').evaluate((input) => input.scrollIntoView(false));
  await field(page, 'Title or character').press('Enter');
  await expect(sheet(page).getByRole('alert')).toBeInViewport({ ratio: 0.9 });

  await field(page, 'Title or character').fill('Understudy');
  await button(page, 'Send invitation').click();
  await expectAbove(button(page, 'Close'), toast);
  await expectAbove(toast, button(page, 'Send invitation'));

  await page.goto('/join/ABCD2345');
  await button(page, 'Join production').click();
  await expect(words(page, 'No production has that invite code.')).toBeInViewport();
  await expect(field(page, 'Invite code')).toHaveAttribute('aria-invalid', 'true');
});

test('the last message stays in sight as the keyboard rises', async ({ server, openApp }) => {
  const { admin, link, roomIds, say } = await createChatCompany(server, []);
  await say(admin, 'A long note about the get-in. '.repeat(40));
  await say(admin, 'Beginners, please');
  const page = await openApp(admin, `${link}/chat/${roomIds.company}`);
  await expect(words(page, 'Beginners, please')).toBeInViewport();
  await page.setViewportSize(ABOVE_A_KEYBOARD);
  await expect(words(page, 'Beginners, please')).toBeInViewport();
});
