import { belongsWith, filterMarks, inBookOrder, toMark } from '@wingcall/rules/book/marks.js';
import { groupBy } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { formatInZone } from '@wingcall/rules/zones.js';
import { runIsolated } from '../../services/isolation/runIsolated.js';

const DRAW = new URL('./drawPromptBook.js', import.meta.url);
const KINDS = ['pages', 'anchors', 'runsheets', 'beats', 'cards', 'members'];

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export function createPromptBookService({ sync, clock, limits }) {
  const spend = limits.define('prompt-book', {
    points: 30,
    seconds: 60,
    message: 'You can make 30 prompt books a minute.',
  });

  return {
    /** The Book as a PDF, with the marks that the viewer may see and that pass the filter. */
    async print(viewer, { runsheetId, paper, filter }) {
      await spend(viewer.userId);
      const production = await sync.get(viewer, 'productions', viewer.productionId);
      const [pages, anchors, runsheets, beats, cards, members] = await Promise.all(
        KINDS.map((kind) => sync.list(viewer, kind))
      );
      const runsheet = runsheetId ? byId(runsheets).get(runsheetId) : runsheets[0];
      if (runsheetId && !runsheet) throw new Refusal('not_found');
      if (pages.length === 0)
        throw new Refusal('not_found', { message: 'The Book has no scenes to print yet.' });

      const cues = {
        beats: byId(beats),
        cards: byId(cards),
        cardsByBeat: groupBy(cards, ({ beatId }) => beatId),
      };
      const people = byId(members);
      const marks = anchors
        .map((anchor) => ({
          ...toMark(anchor, cues),
          author: people.get(anchor.authorId)?.displayName,
        }))
        .filter((mark) => belongsWith(mark, runsheet?.id));
      const printedAt = formatInZone(clock.now(), production.timeZone, 'D MMM YYYY HH:mm');
      const credits = [production.name, runsheet?.title, people.get(viewer.userId).displayName];

      return runIsolated(
        DRAW,
        {
          title: `${production.name}: prompt book`,
          footer: [...credits, printedAt].filter(Boolean).join(' · '),
          paper,
          pages,
          marks: inBookOrder(filterMarks(marks, filter, people), pages),
          departments: production.departments,
        },
        { timeoutMs: 60_000 }
      );
    },
  };
}
