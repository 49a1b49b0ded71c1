import { readdir } from 'node:fs/promises';
import { userInfo } from 'node:os';
import pg from 'pg';
import { QueryTypes, Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { markPrepared, preparingDriver } from './preparedStatements.js';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);
const MODELS = new URL('../models/', import.meta.url);
const MIGRATION_LOCK = 7_741_001;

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

async function migrate(sequelize) {
  const migrations = (await importAll(MIGRATIONS, /^\d.*\.js$/)).map(({ name, sql }) => ({
    name,
    up: () => sequelize.query(sql),
  }));
  const umzug = new Umzug({ migrations, storage: new SequelizeStorage({ sequelize }) });
  // Processes that start together take turns.
  await sequelize.transaction(async (transaction) => {
    await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`, { transaction });
    await umzug.up();
  });
}

/** Connects, migrates and loads the models. */
export async function openDatabase(address, { maxConnections = 12 } = {}) {
  const url = withLogin(address);
  const sequelize = new Sequelize(url, {
    dialectModule: preparingDriver,
    logging: false,
    pool: { min: 2, max: maxConnections },
    define: { timestamps: false },
  });
  try {
    await migrate(sequelize);
  } catch (error) {
    await sequelize.close();
    throw error;
  }
  for (const model of await importAll(MODELS, /^[A-Z].*\.js$/)) model.default(sequelize);

  const onCommit = new WeakMap();
  // Its first connection stays warm, so a GO after a quiet stretch is as quick as the others.
  const reserve = new pg.Pool({
    connectionString: url,
    min: 1,
    max: Math.ceil(maxConnections / 3),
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
