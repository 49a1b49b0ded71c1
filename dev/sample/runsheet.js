import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { CARD_TYPES } from '@wingcall/rules/runsheets/cardTypes.js';
import { beats, cards } from '@wingcall/rules/runsheets/resources.js';
import { parseDuration } from '@wingcall/rules/time.js';

const typeOf = (prefix) =>
  Object.keys(CARD_TYPES).find((type) => CARD_TYPES[type].prefix === prefix);

/** Reads "# act / scene", "title | duration | trigger" and indented "LX 4+: text" (+ follows on). */
function readPlot(source, runsheetId) {
  const plot = { beats: [], cards: [] };
  let heading = {};
  for (const line of source.split(/\r?\n/).filter(Boolean)) {
    if (line.startsWith('#')) {
      const [act, scene = ''] = line.slice(2).split(' / ');
      heading = { act, scene };
    } else if (line.startsWith(' ')) {
      const [, prefix, cueNumber, follows, text] = /^ +([A-Z]+) ?([\w.]*)(\+?): (.*)$/.exec(line);
      const beatId = plot.beats.at(-1).id;
      plot.cards.push(
        cards.build({ beatId, type: typeOf(prefix), cueNumber, text, isFollowOn: follows === '+' })
      );
    } else {
      const [title, duration, trigger = ''] = line.split(' | ');
      const timing = { durationSec: parseDuration(duration), isInterval: title === 'Interval' };
      plot.beats.push(
        beats.build({ id: randomUUID(), runsheetId, title, trigger, ...timing, ...heading })
      );
      heading = {};
    }
  }
  return plot;
}

export async function seedRunsheet({ context, productionId }) {
  const source = await readFile(new URL('./runsheet.txt', import.meta.url), 'utf8');
  await context.sync.write({ productionId }, async (change) => {
    const runsheet = await change.insert('runsheets', { title: 'Full show' });
    const plot = readPlot(source, runsheet.id);
    await change.insertMany('beats', plot.beats);
    await change.insertMany('cards', plot.cards);
  });
}
