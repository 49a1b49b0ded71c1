import { TABLET } from '../support/chromium.js';
import { createCompany, createRunsheet } from '../support/company.js';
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

const handle = (page, title) => button(page, `Move or change ${title}`);

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** FlashList recycles rows, so their order on screen is not their order in the page. */
const titlesOnScreen = (page) =>
  button(page, /^Move or change/).evaluateAll((handles) =>
    handles
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((element) => element.ariaLabel.replace('Move or change ', ''))
  );

async function openEditor({ server, openApp }, plot, options) {
  const company = await createCompany(server, ['stageManager']);
  const { runsheetId } = await createRunsheet(company, plot);
  const page = await openApp(company.stageManager, `${company.link}/show/${runsheetId}`, options);
  const stored = async () =>
    (await company.admin.get(`${company.at}/beats?runsheetId=${runsheetId}`)).map(
      ({ title }) => title
    );
  return { ...company, runsheetId, page, stored };
}

test('Acceptance 5, beat reordering: beat 3 dragged to the top is there after a restart', async ({
  server,
  openApp,
}) => {
  const { page, stored } = await openEditor({ server, openApp }, ['One', 'Two', 'Three']);
  await handle(page, 'Three').hover();
  const top = await centreOf(handle(page, 'One'));
  await page.mouse.down();
  await page.mouse.move(top.x, top.y - 25, { steps: 12 });
  await page.mouse.up();

  await expect.poll(() => titlesOnScreen(page)).toEqual(['Three', 'One', 'Two']);
  await restart(page);
  await expect.poll(() => titlesOnScreen(page)).toEqual(['Three', 'One', 'Two']);
  await expect.poll(stored).toEqual(['Three', 'One', 'Two']);
});

test('a finger drags a beat past the edge of the screen', async ({ server, openApp }) => {
  const plot = Array.from({ length: 24 }, (_, index) => `Beat ${index + 1}`);
  const { page, stored } = await openEditor({ server, openApp }, plot, { hasTouch: true });
  await handle(page, 'Beat 1').hover();
  const { x, y } = await centreOf(handle(page, 'Beat 1'));
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', { x, y });
  for (let at = y; at < 782; at += 10) await touch('touchMove', { x, y: at });
  await expect(handle(page, 'Beat 24')).toBeInViewport({ ratio: 1 });
  await touch('touchMove', { x, y: 783 });
  await touch('touchEnd');
  await expect.poll(stored).toEqual([...plot.slice(1), 'Beat 1']);
});

test('a stage manager builds a runsheet, entering beats and cards one after another', async ({
  server,
  openApp,
}) => {
  const { stageManager, link, at } = await createCompany(server, ['stageManager']);
  const page = await openApp(stageManager, link);
  await button(page, 'New runsheet').click();
  await field(page, 'Title').fill('Tech run');
  await field(page, 'Title').press('Enter');
  await button(page, 'Add the first beat').click();
  await field(page, 'Title').fill('House to half');
  await field(page, 'Duration').fill('soon');
  await field(page, 'Title').press('Enter');
  await expect(words(page, 'Write it like 1:30')).toBeVisible();
  await field(page, 'Duration').fill('1:30');
  await field(page, 'Starts act').fill('Act 1');
  await expectAccessible(page);
  await field(page, 'Title').press('Enter');
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Storm');
  await button(page, 'Add beat').click();

  await button(page, /^2 Storm/).click();
  await button(page, 'New card').click();
  for (const [type, number, text] of [
    ['Sound', '007', 'Thunder'],
    ['Light', '10.10', 'Flash'],
  ]) {
    await page.getByRole('radiogroup', { name: 'Type' }).getByRole('radio', { name: type }).click();
    await field(page, 'Cue number').fill(number);
    await field(page, 'What happens').fill(text);
    await field(page, 'What happens').press('Enter');
    await expect(field(page, 'What happens')).toHaveValue('');
  }
  await button(page, 'Close').click();
  await expect.poll(() => titlesOnScreen(page)).toEqual(['SQ 007', 'LX 10.10']);
  await expectAccessible(page);

  await page.goBack();
  await expect(heading(page, 'Act 1')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () =>
      (await stageManager.get(`${at}/cards`)).map(({ cueNumber, department }) => [
        cueNumber,
        department,
      ])
    )
    .toEqual([
      ['007', 'sound'],
      ['10.10', 'lighting'],
    ]);
});

test('beats are added in place, moved, found and deleted', async ({ server, openApp }) => {
  const storm = { title: 'Storm', cards: [{ type: 'light', cueNumber: '47', text: 'Flash' }] };
  const { page, stored } = await openEditor({ server, openApp }, ['Dawn', storm, 'Bows'], {
    viewport: TABLET,
  });
  await handle(page, 'Dawn').click();
  await button(page, 'Add a beat before').click();
  await field(page, 'Title').fill('Preset');
  await button(page, 'Add beat').click();
  await handle(page, 'Dawn').click();
  await button(page, 'Move to…').click();
  await button(sheet(page), /Storm/).click();
  await expect.poll(stored).toEqual(['Preset', 'Storm', 'Dawn', 'Bows']);

  await button(page, 'Search').click();
  await page.keyboard.type('lx47');
  await expect(handle(page, 'Dawn')).toBeHidden();
  await handle(page, 'Storm').click();
  await button(page, 'Delete beat').click();
  await expect(words(page, 'Its 1 card will be deleted too.')).toBeVisible();
  await button(question(page), 'Delete').click();
  await expect.poll(stored).toEqual(['Preset', 'Dawn', 'Bows']);
});

test('a runsheet is renamed, duplicated and deleted, and crew only read it', async ({
  server,
  openApp,
}) => {
  const company = await createCompany(server, ['sound']);
  await createRunsheet(company, ['Dawn']);
  const page = await openApp(company.admin, company.link);
  const crew = await openApp(company.sound, company.link);
  await button(page, 'Options for Full show').click();
  await button(page, 'Rename').click();
  await field(page, 'Title').fill('Matinee');
  await button(page, 'Save').click();
  await button(page, 'Options for Matinee').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Options for Matinee').click();
  await button(page, 'Delete runsheet').click();
  await button(question(page), 'Delete').click();

  await expect(button(crew, 'Options for Matinee (copy)')).toBeVisible();
  await expect(button(crew, 'Options for Matinee')).toBeHidden();
  await button(crew, /^Matinee \(copy\)/).click();
  await expect(button(crew, /Dawn/)).toHaveCount(1);
  await expect(button(crew, 'New beat')).toBeHidden();
});

test('in a short window, a beat added at the end of a long list is brought into view', async ({
  server,
  openApp,
}) => {
  const plot = Array.from({ length: 20 }, (_, index) => `Beat ${index + 1}`);
  const { page } = await openEditor({ server, openApp }, plot, {
    viewport: { width: 360, height: 430 },
  });
  await button(page, 'New beat').click();
  await field(page, 'Title').fill('Bows');
  await button(page, 'Add beat').click();
  await expect(handle(page, 'Bows')).toBeInViewport({ ratio: 0.9 });
  await button(page, /^21 Bows/).click();
  await expect(button(page, 'New card')).toBeInViewport();
});
