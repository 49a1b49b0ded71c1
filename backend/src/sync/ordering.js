import { groupBy } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { formatCount } from '@wingcall/rules/limits.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { toRanges } from '@wingcall/rules/sync/order.js';

const scopeColumn = ({ parent }) => `"${parent?.field ?? 'productionId'}"`;

/** Keeps `order` contiguous within one change, and notes each renumbering for clients. */
export function createOrdering({ database, tables }, { productionId, seq, transaction }, onShift) {
  const { Vacancy } = database.models;
  const vacancies = [];
  const sql = (statement, bind) => database.sql(statement, bind, transaction);
  const prepared = (statement, bind) => database.prepared(statement, bind, transaction);
  const scopeOf = (resource, row) => resource.parentIdOf(row) ?? productionId;

  /** A Map from each parent's id to its rows' ids. */
  async function idsByParent(resource, parentIds) {
    const families = await sql(
      `SELECT ${scopeColumn(resource)} AS scope, string_agg(id::text, ' ' ORDER BY "order") AS ids
       FROM ${tables[resource.kind].name} WHERE ${scopeColumn(resource)} = ANY($1) GROUP BY 1`,
      [parentIds.map((parentId) => parentId ?? productionId)]
    );
    return new Map(
      families.map(({ scope, ids }) => [resource.parent ? scope : null, ids.split(' ')])
    );
  }

  /**
   * Takes `{ parentId, before, after }` lists of ids. A row missing from `after` keeps its number,
   * for the caller to delete it or give it another.
   */
  async function renumber(resource, families) {
    const { kind } = resource;
    const orders = [];
    const starts = {};
    for (const { parentId, before, after } of families) {
      const newOrder = new Map(after.map((id, order) => [id, order]));
      const targets = before.map((id, order) => newOrder.get(id) ?? order);
      const ranges = toRanges(targets.entries());
      if (ranges.length === 0) continue;
      starts[parentId ?? productionId] = orders.length + 1;
      orders.push(...targets);
      onShift({ kind, parentId, ranges });
    }
    if (orders.length === 0) return;
    await sql(
      `UPDATE ${tables[kind].name} SET "order" = ($3::int[])[start + "order"]
       FROM unnest($1::uuid[], $2::int[]) AS family (scope, start)
       WHERE ${scopeColumn(resource)} = scope AND "order" <> ($3::int[])[start + "order"]`,
      [Object.keys(starts), Object.values(starts), `{${orders}}`]
    );
  }

  /** Tombstones that stood after a leaving row now stand after the nearest one that stays. */
  async function keepPlaces(parentId, before, leaving, { deleted }) {
    let afterId = null;
    const places = [];
    for (const id of before) {
      if (leaving.has(id)) places.push({ id, productionId, seq, parentId, afterId });
      else afterId = id;
    }
    const moved = await sql(
      `UPDATE vacancies SET "afterId" = place."afterId", seq = place.seq
       FROM jsonb_populate_recordset(NULL::vacancies, $1) AS place WHERE vacancies."afterId" = place.id
       RETURNING vacancies.id, vacancies."afterId"`,
      [JSON.stringify(places)]
    );
    vacancies.push(...moved, ...(deleted ? places : []));
    if (deleted)
      await Vacancy.bulkCreate(places, { transaction, updateOnDuplicate: ['seq', 'afterId'] });
  }

  /** The last of a row's siblings that meets a condition on `$2`. */
  async function sibling(resource, row, condition, value) {
    const [found] = await prepared(
      `SELECT id, "order" FROM ${tables[resource.kind].name}
       WHERE ${scopeColumn(resource)} = $1 AND ${condition} ORDER BY "order" DESC LIMIT 1`,
      [scopeOf(resource, row), value]
    );
    return found;
  }

  /** The order of the sibling to follow, or -1. One deleted meanwhile does not refuse the edit. */
  async function orderToFollow(resource, row, afterId) {
    const orderOf = async (id) =>
      id === null ? -1 : (await sibling(resource, row, 'id = $2', id))?.order;
    const last = async () => (await sibling(resource, row, '"order" >= $2', row.order)).order;

    const order = await orderOf(afterId);
    if (order !== undefined) return order;
    const where = { id: afterId, productionId };
    const vacancy = await Vacancy.findOne({ where, transaction, raw: true });
    if (vacancy) return (await orderOf(vacancy.afterId)) ?? last();
    const [known] = await sql(
      `SELECT 1 FROM ${tables[resource.kind].name} WHERE "productionId" = $1 AND id = $2 AND $3
       UNION SELECT 1 FROM departures WHERE "productionId" = $1 AND "rowId" = $2`,
      [productionId, afterId, !resource.fixed.includes(resource.parent?.field)]
    );
    if (known) return last();
    throw new Refusal('not_found', {
      message: `There is no such ${resource.noun} to put this after.`,
    });
  }

  /** Touches only the rows between the two places. */
  async function move(resource, row, to) {
    const { kind, keepsPlace, parentIdOf } = resource;
    const from = row.order;
    if (to === from) return;
    if (keepsPlace) {
      const above = await sibling(resource, row, '"order" < $2', from);
      const before = [above?.id ?? null, row.id];
      await keepPlaces(parentIdOf(row), before, new Set([row.id]), { deleted: false });
    }
    const own = [from, from, to - from];
    const ranges = to < from ? [[to, from - 1, 1], own] : [own, [from + 1, to, -1]];
    onShift({ kind, parentId: parentIdOf(row), ranges });
    await prepared(
      `UPDATE ${tables[kind].name} SET "order" = CASE WHEN "order" = $2 THEN $3 ELSE "order" + $4 END
       WHERE ${scopeColumn(resource)} = $1 AND "order" BETWEEN $5 AND $6`,
      [scopeOf(resource, row), from, to, Math.sign(from - to), ranges[0][0], ranges[1][1]]
    );
  }

  return {
    /** The tombstones that this change has made or moved. */
    vacancies,

    /** Gives rows that are about to join their parents the next orders, within the parent's limit. */
    async numberAtEnd(resource, rows, { except = [] } = {}) {
      const { kind, parent, noun, ordered, maxPerParent = Infinity } = resource;
      if (!ordered && maxPerParent === Infinity) return;
      const families = groupBy(rows, (row) => scopeOf(resource, row));
      const counted = await sql(
        `SELECT ${scopeColumn(resource)} AS scope, count(*)::int FROM ${tables[kind].name}
         WHERE ${scopeColumn(resource)} = ANY($1) AND id <> ALL($2) GROUP BY 1`,
        [[...families.keys()], except]
      );
      const counts = new Map(counted.map(({ scope, count }) => [scope, count]));
      for (const [scope, family] of families) {
        const first = counts.get(scope) ?? 0;
        if (first + family.length > maxPerParent) {
          const holder = RESOURCES[parent?.kind ?? 'productions'].noun;
          throw new Refusal('over_limit', {
            message: `A ${holder} holds at most ${formatCount(maxPerParent)} ${noun}s.`,
          });
        }
        if (ordered) family.forEach((row, index) => (row.order = first + index));
      }
    },

    /** To an index among the row's siblings, or to the end if there are fewer. */
    async moveTo(resource, row, order) {
      const target = await sibling(resource, row, '"order" <= $2::bigint', order);
      await move(resource, row, target.order);
    },

    async moveAfter(resource, row, afterId) {
      const order = await orderToFollow(resource, row, afterId);
      await move(resource, row, order < row.order ? order + 1 : order);
    },

    /** Closes the gaps that these rows will leave in their parents. */
    async takeOut(resource, rows) {
      const leaving = new Set(rows.map(({ id }) => id));
      const families = [];
      for (const [parentId, before] of await idsByParent(resource, [
        ...new Set(rows.map(resource.parentIdOf)),
      ])) {
        if (resource.keepsPlace) await keepPlaces(parentId, before, leaving, { deleted: true });
        families.push({ parentId, before, after: before.filter((id) => !leaving.has(id)) });
      }
      await renumber(resource, families);
    },

    async reorder(resource, parentId, after) {
      const before = (await idsByParent(resource, [parentId])).get(parentId) ?? [];
      await renumber(resource, [{ parentId, before, after }]);
    },
  };
}
