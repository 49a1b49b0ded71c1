import { groupBy } from '@wingcall/rules/collections.js';
import { cueSheetName, exportName, triggerInLine } from '@wingcall/rules/cues/cueSheet.js';
import { exportTable, FORMULA } from '@wingcall/rules/cues/exportTable.js';
import { withDepartmentKey } from '@wingcall/rules/departments.js';
import { outlineRunsheet } from '@wingcall/rules/runsheets/outline.js';
import { formatInZone } from '@wingcall/rules/zones.js';
import Papa from 'papaparse';
import { runIsolated } from '../../services/isolation/runIsolated.js';
import { cueSheetLayout, runsheetLayout } from './paperLayouts.js';

const READER = new URL('./readFile.js', import.meta.url);
const PRINTER = new URL('./printTable.js', import.meta.url);

/** Reads cue sheets from files, and writes them as `{ name, content }`. */
export function createCueSheetService({ sync, clock }) {
  const productionOf = (viewer) => sync.get(viewer, 'productions', viewer.productionId);

  /** Each step also gets `calledOn`: its line in the Book, or else its free trigger. */
  async function load(viewer, runsheetId) {
    const [production, runsheet, beats] = await Promise.all([
      productionOf(viewer),
      sync.get(viewer, 'runsheets', runsheetId),
      sync.list(viewer, 'beats', { runsheetId }),
    ]);
    const [cards, anchors] = await Promise.all([
      sync.list(viewer, 'cards', { beatId: beats.map(({ id }) => id) }),
      sync.list(viewer, 'anchors', { id: beats.flatMap(({ bookAnchorId }) => bookAnchorId ?? []) }),
    ]);
    const pages = await sync.list(viewer, 'pages', {
      id: anchors.flatMap(({ pageId }) => pageId ?? []),
    });
    const byId = new Map([...anchors, ...pages].map((row) => [row.id, row]));
    const cardsByBeat = groupBy(cards, ({ beatId }) => beatId);
    const steps = outlineRunsheet(beats, cardsByBeat).steps.map((step) => {
      const anchor = byId.get(step.beat.bookAnchorId);
      return { ...step, calledOn: triggerInLine(step.beat, anchor, byId.get(anchor?.pageId)) };
    });
    return { production, runsheet, steps, departments: production.departments };
  }

  async function print({ production, runsheet }, title, layout, paper) {
    const { name, timeZone } = production;
    const printedAt = formatInZone(clock.now(), timeZone, 'ddd D MMM YYYY, HH:mm');
    const content = await runIsolated(PRINTER, {
      ...{ ...layout, title, paper },
      subtitle: `${name} · ${runsheet.title}`,
      footer: `Printed ${printedAt} (${timeZone})`,
    });
    return { name: exportName(runsheet, title, 'pdf'), content };
  }

  return {
    async read(viewer, { name, bytes, fields }, given) {
      const { departments } = await productionOf(viewer);
      const fileName = typeof fields.name === 'string' ? fields.name : name;
      return runIsolated(READER, { bytes, given, departments, fileName });
    },

    async cueSheetCsv(viewer, runsheetId, asked) {
      const { runsheet, steps, departments } = await load(viewer, runsheetId);
      const filter = withDepartmentKey(departments, asked);
      const table = exportTable(steps, filter, departments);
      return {
        name: exportName(runsheet, cueSheetName(filter, departments), 'csv'),
        // Without a byte-order mark, Excel does not read the file as UTF-8.
        content: `${Papa.BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA })}\r\n`,
      };
    },

    async cueSheetPdf(viewer, runsheetId, { paper, ...asked }) {
      const show = await load(viewer, runsheetId);
      const filter = withDepartmentKey(show.departments, asked);
      const layout = cueSheetLayout(show.steps, filter, show.departments);
      return print(show, cueSheetName(filter, show.departments), layout, paper);
    },

    async runsheetPdf(viewer, runsheetId, { paper }) {
      const show = await load(viewer, runsheetId);
      return print(show, 'Runsheet', runsheetLayout(show.steps, show.departments), paper);
    },
  };
}
