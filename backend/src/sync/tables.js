import { RESOURCES } from '@wingcall/rules/resources.js';
import { literal } from 'sequelize';

const quote = (name) => `"${name}"`;
const ISO_INSTANT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** Plain reads and writes of one synced kind. Rows come back as the API shows them. */
function createTable({ sql }, model) {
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

  const run = (statement, rows, transaction) =>
    sql(`${statement} RETURNING ${shown}`, [JSON.stringify(rows)], transaction);

  return {
    name,
    columns,

    select: (where, transaction, { withStamps = false } = {}) =>
      model.findAll({
        where,
        attributes: [literal(shown), ...(withStamps ? ['stamps'] : [])],
        order: [sortBy, 'id'],
        transaction,
        raw: true,
      }),

    insert(rows, transaction) {
      const given = givenColumns(rows);
      return run(
        `INSERT INTO ${target} (${given}) SELECT ${given} FROM ${incoming}`,
        rows,
        transaction
      );
    },

    /** Every row must give the same columns, besides `id`, `productionId` and `stamps`. */
    update(rows, transaction) {
      const assignments = givenColumns(rows).map((column) => `${column} = incoming.${column}`);
      return run(
        `UPDATE ${target} SET ${assignments}, stamps = ${read('stamps')} || incoming.stamps FROM ${incoming}
         WHERE ${read('id')} = incoming.id AND ${read('productionId')} = incoming."productionId"`,
        rows,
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
