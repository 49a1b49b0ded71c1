import { RESOURCES } from '@wingcall/rules/resources.js';

const quote = (name) => `"${name}"`;

/** Plain reads and writes of one synced kind. Rows come back as the API shows them. */
function createTable({ sql }, model) {
  const attributes = model.getAttributes();
  const columns = Object.keys(attributes).filter((name) => name !== 'stamps');
  const instants = columns.filter((name) => attributes[name].type.key === 'DATE');
  const name = quote(model.tableName);
  const returning = `RETURNING ${columns.map((column) => `${name}.${quote(column)}`)}`;
  // One JSON parameter carries any number of rows, several times quicker than model instances.
  const incoming = `jsonb_populate_recordset(NULL::${name}, $1) AS incoming`;
  const givenColumns = (rows) =>
    columns.filter((column) => rows.some((row) => row[column] !== undefined)).map(quote);
  const sortBy = RESOURCES[model.options.kind].ordered ? 'order' : 'createdAt';

  function toRow(record) {
    for (const column of instants) record[column] &&= record[column].toISOString();
    return record;
  }

  const run = async (statement, rows, transaction) =>
    (await sql(statement, [JSON.stringify(rows)], transaction)).map(toRow);

  return {
    name,
    columns,

    async select(where, transaction, { withStamps = false } = {}) {
      const selected = withStamps ? [...columns, 'stamps'] : columns;
      const order = [sortBy, 'id'];
      return (
        await model.findAll({ where, attributes: selected, order, transaction, raw: true })
      ).map(toRow);
    },

    insert(rows, transaction) {
      const given = givenColumns(rows);
      return run(
        `INSERT INTO ${name} (${given}) SELECT ${given} FROM ${incoming} ${returning}`,
        rows,
        transaction
      );
    },

    /** Every row must give the same columns, besides `id`, `productionId` and `stamps`. */
    update(rows, transaction) {
      const assignments = givenColumns(rows).map((column) => `${column} = incoming.${column}`);
      return run(
        `UPDATE ${name} SET ${assignments}, stamps = ${name}.stamps || incoming.stamps FROM ${incoming}
         WHERE ${name}.id = incoming.id AND ${name}."productionId" = incoming."productionId" ${returning}`,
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
