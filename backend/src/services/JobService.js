import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';

const RESTART_MS = 2_000;
const FREE_ABANDONED = `
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
  FROM graphile_worker.jobs WHERE locked_at < now() - interval '15 minutes'`;
const FORGET_FAILED = `
  SELECT 1 FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
  ))`;

/** Background work, queued in PostgreSQL so that it survives restarts and runs on one process. */
export function createJobService({ database, logger }) {
  const tasks = {};
  const schedule = [];
  let runner;
  let isWanted = true;

  async function start() {
    runner = await run({
      connectionString: database.url,
      concurrency: 3,
      maxPoolSize: 4,
      noHandleSignals: true,
      taskList: tasks,
      parsedCronItems: parseCronItems(schedule),
      // Batched outcomes are retried if the database is away, and awaited at shutdown.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new Logger(() => (level, message) => {
        if (level === 'error' || level === 'warning')
          logger.warn(message.replace(/[^\s<]+@[^\s>]+/g, '[address]'));
      }),
    });
    runner.promise.then(startAgain, startAgain);
  }

  async function startAgain() {
    await sleep(RESTART_MS, undefined, { ref: false });
    if (isWanted) await start().catch(startAgain);
  }

  const jobs = {
    /** `cron` also runs it on that schedule. A task that throws is retried with backoff. */
    define(name, task, { cron } = {}) {
      tasks[name] = task;
      if (cron) schedule.push({ task: name, match: cron, options: { jobKey: name } });
    },

    /** Queues inside the caller's transaction. A waiting job with the same `key` is replaced. */
    add: (name, payload, { transaction, delayMs = 0, key = null, maxAttempts = 25 } = {}) =>
      database.sql(
        `SELECT 1 FROM graphile_worker.add_job($1, $2::json, job_key := $3, max_attempts := $4,
           run_at := now() + $5 * interval '1 millisecond')`,
        [name, JSON.stringify(payload), key, maxAttempts, delayMs],
        transaction
      ),

    runNow: (name, payload = {}) => tasks[name](payload),

    start,

    async stop() {
      isWanted = false;
      await runner.stop().catch(() => {});
    },
  };

  // Left alone, the jobs of a process that was killed would stay locked for four hours.
  jobs.define('free-abandoned-jobs', () => database.sql(FREE_ABANDONED), { cron: '* * * * *' });
  jobs.define('forget-failed-jobs', async () => void (await database.sql(FORGET_FAILED)), {
    cron: '47 4 * * *',
  });
  return jobs;
}
