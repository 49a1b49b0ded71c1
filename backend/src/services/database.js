import { readdir } from 'node:fs/promises';
import { userInfo } from 'node:os';
import pg from 'pg';
import { QueryTypes, Sequelize } from 'sequelize';
import { migrate } from './migrate.js';
import { markPrepared, preparingDriver } from './preparedStatements.js';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);
const MODELS = new URL('../models/', import.meta.url);

// A connection that a firewall or a failover drops in silence would hold up all that queues behind it.
const givingUpAfter = (ms) => ({ connectionTimeoutMillis: ms, query_timeout: ms });
const PATIENCE_MS = 30_000;
const URGENT_PATIENCE_MS = 5_000;
const KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

/** Like psql, logs in as the system user when the address names nobody. */
export function withLogin(address) {
  const url = new URL(address);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

async function importAll(folder, pattern) {
  const names = (await readdir(folder)).filter((name) => pattern.test(name)).sort();
  return Promise.all(
    names.map(async (name) => ({ name, ...(await import(new URL(name, folder))) }))
  );
}

/** Connects, migrates and loads the models. */
export async function openDatabase(address, { maxConnections = 12 } = {}) {
  const url = withLogin(address);
  await migrate(url, await importAll(MIGRATIONS, /^\d.*\.js$/));
  const sequelize = new Sequelize(url, {
    dialectModule: preparingDriver,
    dialectOptions: givingUpAfter(PATIENCE_MS),
    logging: false,
    pool: { min: 2, max: maxConnections },
    define: { timestamps: false },
  });
  for (const model of await importAll(MODELS, /^[A-Z].*\.js$/)) model.default(sequelize);

  const onCommit = new WeakMap();
  // Its first connection stays warm, so a GO after a quiet stretch is as quick as the others.
  const reserve = new pg.Pool({
    connectionString: url,
    min: 1,
    max: Math.ceil(maxConnections / 3),
    ...givingUpAfter(URGENT_PATIENCE_MS),
    ...KEEP_ALIVE,
  });
  // The pool replaces a connection that breaks while idle.
  reserve.on('error', () => {});
  await reserve.query('SELECT 1');

  const sql = (statement, bind, transaction) =>
    sequelize.query(statement, { bind, transaction, type: QueryTypes.SELECT });

  return {
    url,
    sequelize,
    models: sequelize.models,
    /** Runs one statement with `$1` parameters and resolves to its rows. */
    sql,
    /** `sql` for a frequent statement whose best plan does not depend on its values: it is planned once. */
    prepared: (statement, bind, transaction) => sql(markPrepared(statement), bind, transaction),
    async transaction(work, options = {}) {
      const callbacks = [];
      const result = await sequelize.transaction(options, (transaction) => {
        onCommit.set(transaction, callbacks);
        return work(transaction);
      });
      for (const callback of callbacks) callback();
      return result;
    },
    /** Sequelize's own `afterCommit` also runs when the commit fails. This one does not. */
    afterCommit: (transaction, callback) => onCommit.get(transaction).push(callback),
    /** A prepared statement on connections of its own, so that a GO queues behind nothing. */
    urgently: async (name, text, values) => (await reserve.query({ name, text, values })).rows,
    close: () => Promise.all([sequelize.close(), reserve.end()]),
  };
}
