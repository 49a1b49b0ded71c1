import { RESOURCES } from '@wingcall/rules/resources.js';
import { literal } from 'sequelize';

const quote = (name) => `"${name}"`;
const ISO_INSTANT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** Plain reads and writes of one synced kind. Rows come back as the API shows them. */
function createTable({ sql, prepared }, model) {
  const attributes = model.getAttributes();
  const columns = Object.keys(attributes).filter((name) => name !== 'stamps');
  const name = quote(model.tableName);
  // PostgreSQL writes instants as text, which spares the process that calls the show a Date for each.
  const read = (column) =>
    attributes[column].type.key === 'DATE'
      ? `to_char(${quote(model.name)}.${quote(column)} AT TIME ZONE 'UTC', ${ISO_INSTANT}) AS ${quote(column)}`
      : `${quote(model.name)}.${quote(column)}`;
  const shown = columns.map(read).join();
  const target = `${name} AS ${quote(model.name)}`;
  // One JSON parameter carries any number of rows, several times quicker than model instances.
  const incoming = `jsonb_populate_recordset(NULL::${name}, $1) AS incoming`;
  const givenColumns = (rows) =>
    columns.filter((column) => rows.some((row) => row[column] !== undefined)).map(quote);
  const sortBy = RESOURCES[model.options.kind].ordered ? 'order' : 'createdAt';

  return {
    name,
    columns,

    select: (where, transaction) =>
      model.findAll({
        where,
        attributes: [literal(shown)],
        order: [sortBy, 'id'],
        transaction,
        raw: true,
      }),

    async find({ productionId, id }, transaction, { withStamps = false } = {}) {
      const [row = null] = await prepared(
        `SELECT ${shown}${withStamps ? ',stamps' : ''} FROM ${target} WHERE "productionId" = $1 AND id = $2`,
        [productionId, id],
        transaction
      );
      return row;
    },

    insert(rows, transaction) {
      const given = givenColumns(rows);
      return prepared(
        `INSERT INTO ${target} (${given}) SELECT ${given} FROM ${incoming} RETURNING ${shown}`,
        [JSON.stringify(rows)],
        transaction
      );
    },

    /** Every row must give the same columns, besides `id`, `productionId` and `stamps`. */
    update(rows, transaction) {
      const assignments = givenColumns(rows).map((column) => `${column} = incoming.${column}`);
      // The planner takes any JSON for a hundred rows. The ids by themselves lead it to the index.
      return (rows.length === 1 ? prepared : sql)(
        `UPDATE ${target} SET ${assignments}, stamps = ${read('stamps')} || incoming.stamps FROM ${incoming}
         WHERE ${read('id')} = incoming.id AND ${read('productionId')} = incoming."productionId"
           AND ${read('id')} = ANY($2) RETURNING ${shown}`,
        [JSON.stringify(rows), rows.map(({ id }) => id)],
        transaction
      );
    },

    destroy: (where, transaction) => model.destroy({ where, transaction }),
  };
}

export const createTables = (database) =>
  Object.fromEntries(
    Object.values(database.models)
      .filter((model) => model.options.kind)
      .map((model) => [model.options.kind, createTable(database, model)])
  );
