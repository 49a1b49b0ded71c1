import { departmentKeyFor } from '@wingcall/rules/departments.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { formatInZone } from '@wingcall/rules/zones.js';
import { runIsolated } from '../../services/isolation/runIsolated.js';
import { marksToPrint } from './marksToPrint.js';

const DRAW = new URL('./drawPromptBook.js', import.meta.url);
const KINDS = ['pages', 'anchors', 'runsheets', 'beats', 'cards', 'members'];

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
      const lists = await Promise.all(
        KINDS.map(async (kind) => [kind, await sync.list(viewer, kind)])
      );
      const rows = Object.fromEntries(lists);
      const { pages, runsheets, members } = rows;
      const runsheet = runsheets.find(({ id }) => !runsheetId || id === runsheetId);
      if (runsheetId && !runsheet) throw new Refusal('not_found');
      if (pages.length === 0)
        throw new Refusal('not_found', { message: 'The Book has no scenes to print yet.' });

      const departments = filter.departments.map((one) =>
        departmentKeyFor(production.departments, one)
      );
      const reader = members.find(({ id }) => id === viewer.userId);
      const printedAt = formatInZone(clock.now(), production.timeZone, 'D MMM YYYY HH:mm');
      const credits = [production.name, runsheet?.title, reader.displayName];

      return runIsolated(
        DRAW,
        {
          title: `${production.name}: prompt book`,
          footer: [...credits, printedAt].filter(Boolean).join(' · '),
          paper,
          pages,
          ...marksToPrint(rows, { runsheetId: runsheet?.id, filter: { ...filter, departments } }),
          departments: production.departments,
        },
        { timeoutMs: 60_000 }
      );
    },
  };
}
