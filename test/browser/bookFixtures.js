import { createCompany, createRunsheet } from '../support/company.js';
import { addScenes } from '../support/markedScenes.js';

const YARD = [
  'IDA\nIs the ladder in the shed?',
  'BEN\nNo.',
  '[Far off over the marsh, a roll of thunder sets every dog barking.]',
  'IDA\nDid you lend it to the vicar?',
  'BEN\nNo.',
  'IDA\nWill you help me look?',
  'BEN\nNo.',
  'IDA\nThen I shall climb the drainpipe.',
];
const rungs = Array.from({ length: 60 }, (_, index) => `IDA\nRung ${index}, and still going.`);
const ROOF = [...rungs, 'IDA\nPass up the lantern.'];

/** A company with two scenes and two beats. `book` is the tab's path in the app. */
export async function setUp(server, parts = []) {
  const company = await createCompany(server, parts);
  const runsheet = await createRunsheet(company, [
    { title: 'The storm', cards: [{ type: 'light', cueNumber: '40' }] },
    {
      title: 'The top',
      cards: [
        { type: 'light', cueNumber: '47' },
        { type: 'sound', cueNumber: '3' },
      ],
    },
  ]);
  const scenes = await addScenes(company, {
    'The yard': YARD.join('\n\n'),
    'The roof': ROOF.join('\n\n'),
  });
  return { ...company, ...runsheet, ...scenes, book: `${company.link}/book` };
}

export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const lineWith = (page, words) => page.locator('[data-at]').filter({ hasText: words });

/** The middle of some words of the script. `skip` passes over uses that are higher on the screen. */
export async function middleOf(page, words, skip = 0) {
  await lineWith(page, words).nth(skip).hover({ trial: true });
  const middles = await lineWith(page, words).evaluateAll(
    (pieces, wanted) =>
      pieces.map(({ firstChild, textContent }) => {
        const range = new Range();
        range.setStart(firstChild, textContent.indexOf(wanted));
        range.setEnd(firstChild, range.startOffset + wanted.length);
        const { x, y, width, height } = range.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      }),
    words
  );
  return middles.sort((a, b) => a.y - b.y)[skip];
}

export async function tapWords(page, ...tapped) {
  for (const word of tapped) {
    const { x, y } = await middleOf(page, word);
    await page.touchscreen.tap(x, y);
  }
}

export async function dragOver(page, first, last) {
  const [from, to] = [await middleOf(page, first), await middleOf(page, last)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
}
