import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { anchors, pages } from '@wingcall/rules/book/resources.js';
import { placeOn } from '@wingcall/rules/scripts/places.js';

const CUE = /\{([^|}]+)\|([^}]+)\}/g;

/** Author, kind, visibility, the marked words, and what is written on them. */
const JOTTINGS = [
  [
    'imogen',
    'note',
    'company',
    'carrying the front wheel',
    'The wheel lives on the hook by the DSR ladder. Please put it back.',
  ],
  [
    'imogen',
    'annotation',
    'private',
    'She counts them again.',
    'Rosa takes a long time here. Do not jump it.',
  ],
  [
    'lucia',
    'note',
    'department',
    'a string of bulbs',
    'The third bulb from stage left is meant to be dead. Do not fix it.',
  ],
  ['rosa', 'annotation', 'private', 'I nailed it up.', 'Flat. No self-pity.'],
  [
    'dafydd',
    'note',
    'department',
    'a tea urn the size of a child',
    'Fill with warm water at the quarter, never hot.',
  ],
  [
    'kofi',
    'note',
    'department',
    'The passengers play the spoons.',
    'Floats down 6 dB or the tray clips.',
  ],
  [
    'theo',
    'annotation',
    'private',
    'Four minutes, shore to shore.',
    'Proud of it, until he sees her face.',
  ],
  [
    'priya',
    'annotation',
    'private',
    'And the dark in between is the part that I know.',
    'Rosa breathes after “between”. Wait for her.',
  ],
  [
    'helen',
    'note',
    'company',
    'everyone is thrown to the left',
    'Walk the fall at every fight call, in show shoes.',
  ],
  [
    'dafydd',
    'annotation',
    'company',
    'each strikes a match',
    'Live flame: sand bucket and blanket in both wings.',
  ],
  [
    'wen',
    'annotation',
    'department',
    'He lays his survey over it',
    'The overlay follows his hands. Hold if he fumbles.',
  ],
];

/** Reads "# scene" headings, and cues written into the text as "{marked words|beat title}". */
function readScenes(source) {
  const withoutCues = (text) => text.replace(CUE, '$1');
  return source
    .split(/^# /m)
    .slice(1)
    .map((part) => {
      const [scene, ...lines] = part.split(/\r?\n/);
      const marked = lines.join('\n').trim();
      const page = pages.build({ id: randomUUID(), scene, text: withoutCues(marked) });
      const cues = [...marked.matchAll(CUE)].map(({ 1: words, 2: title, index }) => {
        const start = withoutCues(marked.slice(0, index)).length;
        return { title, place: placeOn(page, start, start + words.length) };
      });
      return { page, cues };
    });
}

export async function seedBook({ context, productionId, people }) {
  const scenes = readScenes(await readFile(new URL('./script.txt', import.meta.url), 'utf8'));

  const jottings = JOTTINGS.map(([author, kind, visibility, words, body]) => {
    const { page } = scenes.find((scene) => scene.page.text.includes(words));
    const start = page.text.indexOf(words);
    const place = placeOn(page, start, start + words.length);
    return anchors.build({ ...place, kind, visibility, body }, people[author]);
  });

  await context.sync.write({ productionId }, async (change) => {
    const beats = await change.list('beats', {});
    const links = scenes
      .flatMap(({ cues }) => cues)
      .map(({ title, place }) => {
        const { id: beatId, runsheetId } = beats.find((beat) => beat.title === title);
        const link = { kind: 'cue', visibility: 'company', beatId, runsheetId };
        return anchors.build({ ...place, ...link }, people.imogen);
      });
    await change.insertMany(
      'pages',
      scenes.map(({ page }) => page)
    );
    await change.insertMany('anchors', [...links, ...jottings]);
  });
}
