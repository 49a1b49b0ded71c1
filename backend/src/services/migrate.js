import pg from 'pg';
import { Umzug } from 'umzug';

const MIGRATION_LOCK = 7_741_001;
const RECORD = '"SequelizeMeta"';

/** Umzug's own storage writes outside the transaction, so a stop could leave a migration unrecorded. */
const recordOn = (client) => ({
  executed: async () =>
    (await client.query(`SELECT name FROM ${RECORD}`)).rows.map(({ name }) => name),
  logMigration: ({ name }) => client.query(`INSERT INTO ${RECORD} VALUES ($1)`, [name]),
  unlogMigration: ({ name }) => client.query(`DELETE FROM ${RECORD} WHERE name = $1`, [name]),
});

/** Applies all of the `{ name, sql }` migrations that are new, or none of them. */
export async function migrate(url, migrations) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 30_000 });
  // A lost connection also rejects the query that is waiting.
  client.on('error', () => {});
  const umzug = new Umzug({
    migrations: migrations.map(({ name, sql }) => ({ name, up: () => client.query(sql) })),
    storage: recordOn(client),
  });
  try {
    await client.connect();
    // Processes that start together take turns.
    await client.query(`BEGIN; SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await client.query(`CREATE TABLE IF NOT EXISTS ${RECORD} (name varchar(255) PRIMARY KEY)`);
    await umzug.up();
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}
