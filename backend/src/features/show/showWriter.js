import { sameValue } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { createTurns } from '../../services/turns.js';
import { readPlot } from './RunService.js';

/**
 * Returns `write(sessionId, decide, options)`, which commits and then broadcasts what
 * `decide(record)` gives: `{ show, numbers, log, refusal? }`. It decides on the room's copy, and
 * again on the database's if that turns out to be newer.
 */
export function createShowWriter({ sync }, { records, rooms }) {
  const inTurn = createTurns();

  /** Ends and handovers also reach those who are not following, so they go through sync. */
  function saveAndStamp(news, log) {
    const { id, productionId, runsheetId, show } = news.record;
    return sync.write({ productionId }, async (change) => {
      const { transaction } = change;
      if (!(await records.save(news, log, { transaction }))) return false;
      if (show.endedAt)
        await records.keepPlot(id, await readPlot(sync, runsheetId, transaction), transaction);
      await records.hearCallers([id], change.now, transaction);
      return change.update('sessions', await change.load('sessions', id), {});
    });
  }

  /** Resolves to the outcome once it is saved, or to nothing if there was no change or no success. */
  async function attempt(before, decide, { caughtUp, requiredBeatId }) {
    const { show, numbers, log, refusal } = decide(before);
    if (log.length === 0 && sameValue(numbers, before.numbers)) return null;
    const news = { record: { ...before, show, numbers, version: before.version + 1 }, caughtUp };
    const concernsEveryone = show.endedAt || log.some(({ type }) => type === 'handover');
    const isSaved = await (concernsEveryone
      ? saveAndStamp(news, log)
      : records.save(news, log, { requiredBeatId }));
    if (!isSaved) throw new Refusal('not_found', { message: 'That beat is not in this runsheet.' });
    rooms.announce(news);
    return { record: news.record, refusal };
  }

  return (sessionId, decide, options = {}) =>
    inTurn(sessionId, async () => {
      let record = rooms.get(sessionId)?.record ?? (await rooms.reload(sessionId));
      for (;;) {
        const outcome = await attempt(record, decide, options).catch((failure) => ({ failure }));
        if (outcome?.record) return outcome;
        const latest = await rooms.reload(sessionId);
        if (latest.version !== record.version) record = latest;
        else if (outcome) throw outcome.failure;
        else return { record };
      }
    });
}
