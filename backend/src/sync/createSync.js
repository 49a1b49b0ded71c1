import { parseOrRefuse, Refusal } from '@wingcall/rules/errors.js';
import { instant } from '@wingcall/rules/schemas.js';
import { formatCursor } from '@wingcall/rules/sync/cursor.js';
import { z } from 'zod';
import { notifySql } from '../realtime/bus.js';
import { createTurns } from '../services/turns.js';
import { createChangeReader, EPOCH_SQL, visibleRows } from './changes.js';
import { createChange } from './createChange.js';
import { createEdits } from './edits.js';
import { createTables } from './tables.js';

const THIS_RECEIPT = '"userId" = $1 AND key = $2';

const editHeaders = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
  'base-seq': z.coerce.number().int().min(0).optional(),
  'edited-at': instant.optional(),
});

/** The one way that production rows are written and read. */
export function createSync({ database, identity, bus, clock }) {
  const hooks = {};
  const hooksOf = (kind, moment) => (hooks[kind] ?? []).flatMap((hook) => hook[moment] ?? []);
  // Writers queue here first, so that a busy production cannot tie up every connection.
  const inTurn = createTurns();
  const tables = createTables(database);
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
    if (viewer?.archived && !evenIfArchived) throw new Refusal('archived');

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

  /** A receipt names the row in the request's path, unless the work gives another. */
  async function once(change, { key, kind, pathId = null }, work) {
    if (!key) return work(change);
    const { transaction, viewer, now } = change;
    const sql = (statement, ...values) =>
      database.prepared(statement, [viewer.userId, key, ...values], transaction);
    const [isNew] = await sql(
      'INSERT INTO receipts VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING 1',
      pathId,
      now
    );
    if (!isNew) {
      const [{ rowId }] = await sql(`SELECT "rowId" FROM receipts WHERE ${THIS_RECEIPT}`);
      return kind && rowId ? change.find(kind, rowId) : undefined;
    }

    const result = await work(change);
    const rowId = result?.id ?? null;
    if (result instanceof Refusal) await sql(`DELETE FROM receipts WHERE ${THIS_RECEIPT}`);
    else if (kind && rowId !== pathId)
      await sql(`UPDATE receipts SET "rowId" = $3 WHERE ${THIS_RECEIPT}`, rowId);
    return result;
  }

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
      const scope = { productionId: viewer.productionId, actor: viewer, edit, evenIfArchived };
      const answer = await write(scope, async (change) => {
        const result = await once(
          change,
          { key: headers['idempotency-key'], kind, pathId: request.params.id },
          work
        );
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
