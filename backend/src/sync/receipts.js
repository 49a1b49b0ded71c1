import { Refusal } from '@wingcall/rules/errors.js';
import { DAY_MS } from '@wingcall/rules/time.js';
import { Op } from 'sequelize';

const LIFE_MS = 180 * DAY_MS;
const THIS_RECEIPT = '"userId" = $1 AND key = $2';

/** Remembers idempotency keys, so that a queued edit applies once however often it is sent. */
export function createReceipts({ database, jobs, clock }) {
  function forgetOld() {
    const createdAt = { [Op.lt]: new Date(clock.now() - LIFE_MS) };
    return database.models.Receipt.destroy({ where: { createdAt } });
  }
  jobs.define('forget-receipts', forgetOld, { cron: '17 4 * * *' });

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

  return { once };
}
