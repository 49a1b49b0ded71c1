import { parseOrRefuse, Refusal } from '@wingcall/rules/errors.js';
import { instant } from '@wingcall/rules/schemas.js';
import { formatCursor } from '@wingcall/rules/sync/cursor.js';
import { z } from 'zod';
import { notifySql } from '../realtime/bus.js';
import { createTurns } from '../services/turns.js';
import { createChangeReader, EPOCH_SQL, visibleRows } from './changes.js';
import { createChange } from './createChange.js';
import { createEdits } from './edits.js';
import { createReceipts } from './receipts.js';
import { createTables } from './tables.js';

const editHeaders = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
  'base-seq': z.coerce.number().int().min(0).optional(),
  'edited-at': instant.optional(),
});

function refuseIfArchived(viewer) {
  if (viewer?.archived) throw new Refusal('archived');
}

/** The one way that production rows are written and read. */
export function createSync({ database, identity, bus, jobs, clock }) {
  const hooks = {};
  const hooksOf = (kind, moment) => (hooks[kind] ?? []).flatMap((hook) => hook[moment] ?? []);
  // Writers queue here first, so that a busy production cannot tie up every connection.
  const inTurn = createTurns();
  const tables = createTables(database);
  const receipts = createReceipts({ database, jobs, clock });
  const parts = { database, identity, tables, hooksOf };

  async function takeTurn(productionId, transaction) {
    // This row's lock makes the order of `seq` the order of commits. NOTIFY waits for the commit.
    const [turn] = await database.prepared(
      `UPDATE production_counters SET seq = seq + 1 WHERE id = $1
       RETURNING seq, ${EPOCH_SQL}, ${notifySql('$2')}`,
      [productionId, bus.pack('changed', { productionId })],
      transaction
    );
    if (!turn) throw new Refusal('not_found');
    return turn;
  }

  async function writeIn(transaction, { productionId, actor, edit, evenIfArchived }, work) {
    const position = await takeTurn(productionId, transaction);
    const viewer = actor ? await identity.viewerOf(actor, productionId, transaction) : null;
    if (!evenIfArchived) refuseIfArchived(viewer);

    const now = clock.now();
    const { change, finish } = createChange(parts, {
      ...{ productionId, transaction, viewer, seq: position.seq, cursor: formatCursor(position) },
      now: new Date(now).toISOString(),
      edit: { baseSeq: edit?.baseSeq, at: Math.min(edit?.at ?? now, now) },
    });
    const result = await work(change);
    const news = { productionId, position, summary: await finish() };
    database.afterCommit(transaction, () => bus.deliver('changed', news));
    return result;
  }

  /**
   * Runs `work(change)` under the production's lock, and tells every process once it commits.
   * Jobs give no `actor`. A `transaction` makes the write part of a larger one.
   */
  const write = ({ transaction, ...scope }, work) =>
    transaction
      ? writeIn(transaction, scope, work)
      : inTurn(scope.productionId, () => database.transaction((own) => writeIn(own, scope, work)));

  return {
    ...createChangeReader(parts),
    tables,
    hooksOf,
    write,
    edits: createEdits(parts),

    /**
     * `prepare(change, { row, values })` checks a person's create (row is null) or patch and returns
     * the values to store. `written(change, [{ before, row }])` and `removing(change, rows)` run
     * for every write, whoever makes it.
     */
    hook: (kind, hook) => (hooks[kind] ??= []).push(hook),

    /**
     * `write` for a route, honouring the headers of a queued edit. With a `kind`, `work` returns a
     * row, and the answer is that row as the viewer may see it.
     */
    async writeFor({ viewer, request, response }, { kind, evenIfArchived }, work) {
      const headers = parseOrRefuse(editHeaders, request.headers);
      const edit = {
        baseSeq: headers['base-seq'],
        at: headers['edited-at'] && Date.parse(headers['edited-at']),
      };
      const receipt = { key: headers['idempotency-key'], kind, pathId: request.params.id };
      // The receipt comes first: an edit that was saved before archiving must not read as refused.
      const scope = { productionId: viewer.productionId, actor: viewer, evenIfArchived: true };
      const answer = await write({ ...scope, edit }, async (change) => {
        const result = await receipts.once(change, receipt, () => {
          if (!evenIfArchived) refuseIfArchived(change.viewer);
          return work(change);
        });
        response.set('Change-Cursor', change.cursor);
        const isRow = kind && result && !(result instanceof Refusal);
        return isRow ? visibleRows(change.viewer, kind, [result])[0] : result;
      });
      if (answer instanceof Refusal) throw answer;
      return answer ?? undefined;
    },

    list: async (viewer, kind, where) =>
      visibleRows(
        viewer,
        kind,
        await tables[kind].select({ ...where, productionId: viewer.productionId })
      ),

    async get(viewer, kind, id) {
      const [row] = await this.list(viewer, kind, { id });
      if (!row) throw new Refusal('not_found');
      return row;
    },
  };
}
