import { Logger, parseCronItems, run } from 'graphile-worker';

/** Background work, queued in PostgreSQL so that it survives restarts and runs on one process. */
export function createJobService({ database, logger }) {
  const tasks = {};
  const schedule = [];
  let runner;

  return {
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

    async start() {
      runner = await run({
        connectionString: database.url,
        concurrency: 3,
        maxPoolSize: 4,
        noHandleSignals: true,
        taskList: tasks,
        parsedCronItems: parseCronItems(schedule),
        logger: new Logger(() => (level, message) => {
          if (level === 'error' || level === 'warning') logger.warn(message);
        }),
      });
    },

    stop: () => runner.stop(),
  };
}
