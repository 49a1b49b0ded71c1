import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServer } from '../../backend/src/createServer.js';
import { openDatabase } from '../../backend/src/services/database.js';
import { createDiskFileStore } from '../../backend/src/services/DiskFileStore.js';
import { createLogger } from '../../backend/src/services/logger.js';
import { createSmtpMailSender } from '../../backend/src/services/SmtpMailSender.js';
import { createLocalPushGateway } from '../../dev/localPushGateway.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { databaseNamed, dropDatabase, ensureDatabase } from '../../dev/postgres.js';
import { eventually } from './eventually.js';
import { createTestClock } from './testClock.js';

const WEB_ROOT = path.join(import.meta.dirname, '../../app/dist');

/** What server processes share: a new database, a real SMTP server and a folder. */
export async function prepareSite() {
  const databaseUrl = databaseNamed(`wingcall_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  const mail = await startMailCatcher();
  const storageDir = await mkdtemp(path.join(tmpdir(), 'wingcall-'));
  return {
    ...{ databaseUrl, mail, storageDir },
    appSecret: randomBytes(32).toString('hex'),
    clock: createTestClock(),
    /** Every push sent, as `{ userId, ...payload }`. */
    pushes: [],
    close: () =>
      Promise.all([
        mail.close(),
        dropDatabase(databaseUrl),
        rm(storageDir, { recursive: true, force: true }),
      ]),
  };
}

/** One real server on a site, on a free loopback port unless one is given. */
export async function startServerOn(site, { port = 0, ...handedIn } = {}) {
  const logs = [];
  const settings = { appSecret: site.appSecret, operatorContact: 'office@wingcall.test' };
  const destination = {
    write(line) {
      logs.push(JSON.parse(line));
      if (logs.at(-1).level >= 50 && logs.at(-1).err) console.error(logs.at(-1));
    },
  };
  const onSend = (userIds, payload) =>
    site.pushes.push(...userIds.map((userId) => ({ userId, ...payload })));

  const server = await createServer({
    settings,
    clock: site.clock,
    logger: createLogger({ destination }),
    database: await openDatabase(site.databaseUrl, { maxConnections: 6 }),
    mailSender: createSmtpMailSender({
      url: site.mail.url,
      from: 'Wingcall <office@wingcall.test>',
    }),
    fileStore: await createDiskFileStore(site.storageDir),
    webRoot: WEB_ROOT,
    ...createLocalPushGateway({ onSend }),
    ...handedIn,
  });
  const url = `http://localhost:${await server.listen(port, '127.0.0.1')}`;
  Object.assign(settings, { publicUrl: url, appUrl: url });

  const dueJobs = () =>
    server.context.database.sql(
      'SELECT 1 FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)'
    );

  return {
    ...site,
    ...server,
    url,
    logs,
    /** Resolves once every job that is due has run, so that a test can assert what was not sent. */
    jobsDone: () => eventually(async () => (await dueJobs()).length === 0),
    /** Runs delayed and retrying jobs now. */
    async hurryJobs() {
      const waiting = 'SELECT array_agg(id) FROM graphile_worker.jobs';
      await server.context.database.sql(
        `SELECT 1 FROM graphile_worker.reschedule_jobs((${waiting}), run_at := now())`
      );
      // Adding a job wakes the workers, which would otherwise wait for their next poll.
      await server.context.jobs.add('free-abandoned-jobs', {});
      await this.jobsDone();
    },
  };
}

/** A server with a site of its own. `close` removes both. */
export async function startTestServer(handedIn) {
  const site = await prepareSite();
  const server = await startServerOn(site, handedIn);
  return { ...server, site, close: () => server.close().then(site.close) };
}
