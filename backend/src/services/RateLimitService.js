import { createHash } from 'node:crypto';
import { Refusal } from '@wingcall/rules/errors.js';
import { secondsUntil } from '@wingcall/rules/time.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** Counters in PostgreSQL, so that every server process shares them. */
export function createRateLimitService({ database, clock, jobs }) {
  jobs.define(
    'forget-rate-limits',
    () => database.sql('DELETE FROM rate_limits WHERE expire < $1', [clock.now()]),
    { cron: '7 * * * *' }
  );

  return {
    /** Returns `spend(key)`, which refuses once a key has used its points within the period. */
    define(name, { points, seconds, message }) {
      const limiter = new RateLimiterPostgres({
        storeClient: database.sequelize,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: seconds,
      });
      // Keys are hashed because they are addresses and user ids.
      return (key) =>
        limiter.consume(createHash('sha256').update(key).digest('base64url')).catch((result) => {
          if (result instanceof Error) throw result;
          throw new Refusal('too_fast', {
            message,
            retryAfterSec: secondsUntil(result.msBeforeNext, 0),
          });
        });
    },
  };
}
