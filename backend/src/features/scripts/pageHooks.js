import { versionOf } from '@wingcall/rules/scripts/places.js';
import { checkTextSize } from './checkTextSize.js';

/** Whoever writes a page, its text is kept as a version and its anchors follow. */
export function createPageHooks({ database }, { versions, placements, drafts }) {
  return {
    async prepare(change, { row, values }) {
      if (values.text === undefined) return values;
      const [{ bytes }] = await database.sql(
        `SELECT coalesce(sum(octet_length(text)), 0)::int AS bytes FROM pages
         WHERE "productionId" = $1 AND id IS DISTINCT FROM $2`,
        [change.productionId, row?.id ?? null],
        change.transaction
      );
      checkTextSize([values.text], bytes);
      return values;
    },

    async written(change, pairs) {
      const edits = pairs
        .filter(({ before, row }) => before?.text !== row.text)
        .map(({ before, row }) => ({
          before,
          stored: row,
          row: { ...row, version: versionOf(row.text) },
        }));
      if (edits.length === 0) return;

      const unnamed = edits.filter(({ stored, row }) => stored.version !== row.version);
      await change.updateMany(
        'pages',
        unnamed.map(({ stored, row }) => [stored, { version: row.version }])
      );
      await versions.close(
        change,
        edits.flatMap(({ before }) => before ?? [])
      );
      await versions.open(
        change,
        edits.map(({ row }) => row)
      );
      if (drafts.isApplying(change)) return;
      await placements.followEdits(change, edits);
      await placements.retryLoose(change, edits);
    },

    async removing(change, pages) {
      await versions.close(change, pages);
      if (!drafts.isApplying(change)) await placements.loosenOn(change, pages);
    },
  };
}
