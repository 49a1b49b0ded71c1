import { CHAT_LIMITS } from '../../rules/chat/limits.js';
import { createChatCompany, drawPhoto } from '../support/chat.js';
import { TABLET } from '../support/chromium.js';
import { fillRoom } from '../support/fillRoom.js';
import {
  button,
  expect,
  expectAccessible,
  field,
  installedOffline,
  restart,
  sheet,
  test,
  words,
} from './fixtures.js';

const said = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const chatTab = (page) => page.getByRole('tab', { name: /^Chat/ });

async function meet(server, ...parts) {
  const company = await createChatCompany(server, parts);
  const list = `${company.link}/chat`;
  return { ...company, list, room: `${list}/${company.roomIds.company}` };
}

async function write(page, text) {
  await field(page, 'Message').fill(text);
  await field(page, 'Message').press('Enter');
}

async function choose(page, text, action) {
  await button(page, `Options for “${text}”`).click();
  await button(sheet(page), action).click();
}

async function pressAndHold(page, text) {
  await said(page, text).hover();
  await page.mouse.down();
  await expect(sheet(page)).toBeVisible();
  await page.mouse.up();
}

test("Acceptance 11, blocking: C's messages disappear for the blocker only", async ({
  server,
  openApp,
}) => {
  const { admin, sound, cast, room } = await meet(server, 'sound', 'cast');
  const [a, b, c] = await Promise.all([cast, admin, sound].map((person) => openApp(person, room)));
  await write(c, 'Before the block');
  await pressAndHold(a, 'Before the block');
  await expectAccessible(a);
  await button(a, 'Block Sol').click();
  await button(a, 'Block').click();
  await expect(said(a, 'Before the block')).toBeHidden();

  await write(c, 'After the block');
  await expect(said(b, 'After the block')).toBeVisible();
  await write(b, 'From someone else');
  await expect(said(a, 'From someone else')).toBeVisible();
  await expect(words(a, 'the block')).toHaveCount(0);
  for (const page of [b, c]) await expect(words(page, 'the block')).toHaveCount(2);

  await a.goto('/account/blocked');
  await expect(said(a, 'Sol Sound')).toBeVisible();
  await expectAccessible(a);
  await button(a, 'Unblock Sol Sound').click();
  await expect.poll(() => cast.get('/blocks')).toEqual([]);
  await a.goto(room);
  await expect(words(a, 'the block')).toHaveCount(2);
});

test('three reports hide a message, Dismiss restores it, and Uphold removes another', async ({
  server,
  openApp,
}) => {
  const company = await meet(server, 'sound', 'cast', 'musician');
  const { admin, sound, cast, musician, say, report } = company;
  const [blunt, cruel] = [await say(sound, 'Blunt'), await say(sound, 'Cruel')];
  const reporter = await openApp(cast, company.room);
  const moderator = await openApp(admin, company.list);

  await choose(reporter, 'Blunt', 'Report message');
  await button(reporter, 'Send report').click();
  await expect(words(reporter, 'Choose a reason.')).toBeVisible();
  await reporter.getByRole('radio', { name: 'Abuse' }).click();
  await field(reporter, 'Comment (optional)').fill('Aimed at me');
  await expectAccessible(reporter);
  await button(reporter, 'Send report').click();
  await button(moderator, /Moderation.*1 message to review/).click();
  await expect(words(moderator, 'Cat Cast: Aimed at me')).toBeVisible();

  for (const person of [musician, admin]) await report(person, blunt);
  await expect(said(reporter, 'Hidden while an admin reviews it')).toBeVisible();
  await expect(said(reporter, 'Blunt')).toBeHidden();
  await expect(said(moderator, 'Hidden until you decide')).toBeVisible();
  await expectAccessible(moderator);
  await button(moderator, 'Dismiss').click();
  await expect(said(reporter, 'Blunt')).toBeVisible();
  await expect(button(moderator, 'Uphold')).toBeHidden();

  await report(cast, cruel);
  await button(moderator, 'Silence the sender…').click();
  await button(moderator, 'Silence').click();
  await button(moderator, 'Uphold').click();
  await button(moderator, 'Remove').click();
  await expect(said(reporter, 'Cruel')).toBeHidden();
  await reporter.goto(company.list);
  await expect(said(reporter, 'Your report was upheld')).toBeVisible();
  await button(reporter, 'Got it').first().click();
  await expect(said(reporter, 'Your report was reviewed')).toBeHidden();

  const sender = await openApp(sound, company.room);
  await expect(said(sender, 'Removed by an admin')).toBeVisible();
  await expect(words(sender, 'An admin has silenced you in chat until')).toBeVisible();
  await moderator.getByRole('tab', { name: 'Silenced' }).press('Enter');
  await button(moderator, 'Lift the silence on Sol Sound').click();
  await expect(field(sender, 'Message')).toBeVisible();
});

test('offline messages outlast a restart and go once, in order, as edits catch up', async ({
  server,
  openApp,
}) => {
  const { admin, cast, room, say, ask, read } = await meet(server, 'cast');
  const [call, slip] = [await say(admin, 'Call is 6'), await say(admin, 'Wrong room')];
  const page = await openApp(cast, room, { faulty: true });
  await expect(said(page, 'Wrong room')).toBeVisible();
  await installedOffline(page);

  page.link.cut();
  for (const text of ['One', 'Two', 'Three']) await write(page, text);
  await field(page, 'Message').fill('Half a thou');
  await expect(said(page, 'Sends when you are back online')).toHaveCount(3);
  await ask(admin, { type: 'edit-message', messageId: call.id, text: 'Call is 7' });
  await ask(admin, { type: 'delete-message', messageId: slip.id });
  await restart(page);
  await expect(said(page, 'Call is 6')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Half a thou');

  page.link.restore();
  await expect(words(page, 'Call is 7')).toBeVisible();
  await expect(said(page, 'Message deleted')).toBeVisible();
  await expect(words(page, /^Send(s|ing)/)).toHaveCount(0);
  expect((await read(admin)).slice(2).map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
});

test('replies, mentions, reactions, photos and edits reach a tablet, and counts agree', async ({
  server,
  openApp,
}) => {
  const { admin, cast, list, say } = await meet(server, 'cast');
  await say(admin, 'The plot is at https://example.com/plot.');
  const phone = await openApp(cast, list);
  await expect(chatTab(phone)).toHaveAccessibleName('Chat, 1 new');
  await expectAccessible(phone);
  const tablet = await openApp(cast, list, { viewport: TABLET });
  await expect(tablet.getByRole('link')).toHaveAttribute('href', 'https://example.com/plot');
  await expect(chatTab(phone)).toHaveAccessibleName('Chat');

  await button(phone, /^Company, /).click();
  await choose(phone, 'The plot is at https://example.com/plot.', 'Reply');
  await field(phone, 'Message').pressSequentially('Thanks @a');
  await button(phone, 'Mention Ada Admin').click();
  await button(phone, 'Add photos').click();
  const choosing = phone.waitForEvent('filechooser');
  await button(phone, 'Photo library').click();
  await (
    await choosing
  ).setFiles({ name: 'set.png', mimeType: 'image/png', buffer: await drawPhoto() });
  await expect(button(phone, 'Take out photo 1')).toBeVisible();
  await button(phone, 'Send').click();
  await expect(button(tablet, /^Ada Admin The plot/)).toBeVisible();
  await expect(said(tablet, '@Ada Admin')).toBeVisible();
  await expect(button(tablet, 'Open photo').locator('img')).toHaveJSProperty('naturalWidth', 64);

  await choose(phone, 'Thanks @Ada Admin', 'Edit');
  await write(phone, 'Got it');
  await button(tablet, 'Options for “Got it”').click();
  await tablet.getByRole('checkbox', { name: 'Bravo' }).click();
  await expect(phone.getByRole('checkbox', { name: 'Bravo, 1' })).toBeChecked();
  await expectAccessible(tablet);

  await button(tablet, 'Room options').click();
  await button(tablet, /^Mute/).click();
  await expect(said(phone, '2 members · Muted')).toBeVisible();
  await button(tablet, 'New direct message').click();
  await button(sheet(tablet), /^Ada Admin/).click();
  await expect(said(tablet, 'Just you two')).toBeVisible();
  await write(tablet, 'A quiet word');
  await say(admin, 'Nothing urgent');
  await expect(button(tablet, 'Ada Admin, You: A quiet word')).toBeVisible();
  await expect(button(tablet, /^Company, muted, Ada: Nothing urgent/)).toBeVisible();
});

test('a long room opens at the first unread, pages in without jumping, and is searched', async ({
  server,
  openApp,
}) => {
  const company = await meet(server, 'cast');
  await fillRoom(server.context, company, 400);
  await server.context.database.sql(
    `UPDATE messages SET text = repeat('A tall speech. ', 40) WHERE "roomId" = $1 AND position % 11 = 0`,
    [company.roomIds.company]
  );
  await company.ask(company.cast, {
    type: 'read',
    roomId: company.roomIds.company,
    readPosition: 360,
  });
  const page = await openApp(company.cast, company.room);
  const line = (number) => said(page, `Line ${number} of the story`);
  const scrollUpTo = (number) =>
    expect(async () => {
      await page.mouse.wheel(0, -500);
      await expect(line(number)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  await expect(said(page, 'New messages')).toBeInViewport();
  await expect(line(361)).toBeInViewport();

  const held = [];
  await page.route('**/messages?before=*', (route) => held.push(route), { times: 1 });
  await line(361).hover();
  await scrollUpTo(302);
  await page.mouse.wheel(0, -500);
  await expect(said(page, 'Loading more…')).toBeInViewport();
  await line(305).hover();
  const before = await line(305).boundingBox();
  await held[0].continue();
  await expect(line(301)).toBeVisible();
  await expect
    .poll(async () => Math.abs((await line(305).boundingBox()).y - before.y))
    .toBeLessThan(2);

  await button(page, 'Search this room').click();
  await field(page, 'Words to find').fill('line 123');
  await button(page, /Line 123 of/).hover();
  await expectAccessible(page);
  await button(page, /Line 123 of/).click();
  await expect(sheet(page)).toBeHidden();
  await expect(line(123)).toBeInViewport();
  await button(page, 'Latest').click();
  await expect(line(400)).toBeInViewport();
  await company.say(company.admin, 'And one more');
  await expect(said(page, 'And one more')).toBeInViewport();
});

test('an overlong message and a flood are refused clearly, and keep their text', async ({
  server,
  openApp,
}) => {
  const { admin, room, messagesPath } = await meet(server);
  const page = await openApp(admin, room);
  const speech = 'word '.repeat(801).trim();
  await write(page, speech);
  await expect(words(page, 'A message holds 4,000 characters. Cut 4,')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue(speech);

  await admin.post(messagesPath(), { text: 'Again' });
  // The flood must not run out on a slow machine before the page has met it.
  const stretchLimits = (ms) =>
    server.context.database.sql(
      "UPDATE rate_limits SET expire = expire + $1 WHERE key LIKE 'chat:%'",
      [ms]
    );
  await stretchLimits(600_000);
  await Promise.all(
    Array.from({ length: CHAT_LIMITS.flood.points }, () =>
      admin.call('POST', messagesPath(), { text: 'Again' })
    )
  );
  await write(page, 'One too many');
  await expect(words(page, 'Not sent. That is too much at once.')).toBeInViewport();
  await expect(said(page, 'One too many')).toBeVisible();

  await stretchLimits(-1_200_000);
  await button(page, 'Try again').click();
  await expect.poll(async () => (await admin.get(messagesPath())).at(-1).text).toBe('One too many');
});
