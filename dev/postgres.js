import { withLogin } from '@wingcall/backend/src/services/database.js';
import pg from 'pg';
import { DevProblem } from './DevProblem.js';

export const DEV_DATABASE_URL = withLogin(
  process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/wingcall_dev'
);

const ELSEWHERE = 'or set DATABASE_URL=postgres://user:password@host:5432/wingcall_dev';
const NO_SUCH_DATABASE = '3D000';

export const databaseNamed = (name) =>
  Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;
const nameOf = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

function explain(error, url) {
  const { username, host } = new URL(url);
  if (error.code === '42501') {
    return `PostgreSQL does not let ${username} create databases. Run: sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'`;
  }
  if (error.code?.startsWith('28') || /password/i.test(error.message)) {
    return `PostgreSQL refused the login ${username}. Make one with "sudo -u postgres createuser --createdb --pwprompt wingcall", then set DATABASE_URL=postgres://wingcall:PASSWORD@${host}/wingcall_dev`;
  }
  return `PostgreSQL does not answer at ${host} (${error.code ?? error.message}). Start it, ${ELSEWHERE}`;
}

async function runOn(url, statement) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const administer = (verb, url, suffix = '') =>
  runOn(
    databaseNamed('postgres'),
    `${verb} DATABASE ${pg.escapeIdentifier(nameOf(url))} ${suffix}`
  );

export const ensureDatabase = (url) =>
  runOn(url, 'SELECT 1')
    .catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return administer('CREATE', url, "TEMPLATE template0 ENCODING 'UTF8'");
    })
    .catch((error) => {
      throw new DevProblem(explain(error, url));
    });

export const dropDatabase = (url) => administer('DROP', url, 'WITH (FORCE)');
