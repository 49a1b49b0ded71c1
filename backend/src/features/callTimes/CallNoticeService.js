import { groupBy } from '@wingcall/rules/collections.js';
import { detailsFor, isOver, newsFor } from '@wingcall/rules/company/calls.js';
import { isActive } from '@wingcall/rules/company/members.js';
import { HOUR_MS, MINUTE_MS } from '@wingcall/rules/time.js';
import { callMail, callPush } from './callMessages.js';

/** A channel sends once changes have stopped for `quietMs`, and after `longestMs` at the latest. */
const CHANNELS = {
  push: { quietMs: 1_000, longestMs: 15_000 },
  email: { quietMs: 2 * MINUTE_MS, longestMs: 10 * MINUTE_MS },
};
const IMMINENT = { withinMs: 3 * HOUR_MS, longestMs: 30_000 };

const unchanged = (row) => ({ before: row, row });
const startOf = ({ now, was }) => (now ?? was).at;

/**
 * Tells people of their calls. `call_notices` holds what each last knew of a call that has changed
 * since, so a run of changes makes one message, and a change that was undone makes none.
 */
export function createCallNoticeService({ database, sync, jobs, notifier, clock, settings }) {
  const senders = {
    async push(production, newsByUser, transaction) {
      const pushes = newsByUser.map(([userId, news]) => [userId, callPush(production, news)]);
      for (const alike of groupBy(pushes, ([, push]) => JSON.stringify(push)).values()) {
        const userIds = alike.map(([userId]) => userId);
        await notifier.push(userIds, { kind: 'callTimes', ...alike[0][1] }, transaction);
      }
    },
    async email(production, newsByUser, transaction) {
      for (const [userId, news] of newsByUser) {
        const mail = callMail(production, news, { appUrl: settings.appUrl, asOf: clock.now() });
        await notifier.email(userId, { kind: 'callTimes', ...mail }, transaction);
      }
    },
  };

  async function send({ productionId, channel }, transaction) {
    const notices = await database.sql(
      'DELETE FROM call_notices WHERE "productionId" = $1 AND channel = $2 RETURNING *',
      [productionId, channel],
      transaction
    );
    const select = (kind, where) =>
      sync.tables[kind].select({ ...where, productionId }, transaction);
    const [production] = await select('productions');
    const rows = await select('call-times', { id: [...new Set(notices.map((n) => n.callId))] });
    const calls = new Map(rows.map((call) => [call.id, call]));
    const noticesByUser = groupBy(notices, ({ userId }) => userId);

    const newsOf = (member) =>
      (noticesByUser.get(member.userId) ?? [])
        .map(({ callId, was }) => ({ callId, ...newsFor(member, was, calls.get(callId)) }))
        .filter(({ kind }) => kind)
        .sort((a, b) => Date.parse(startOf(a)) - Date.parse(startOf(b)));
    const newsByUser = (await select('members', { status: 'active' }))
      .map((member) => [member.userId, newsOf(member)])
      .filter(([, news]) => news.length > 0);
    await senders[channel](production, newsByUser, transaction);
  }
  jobs.define('send-call-notices', (payload) =>
    database.transaction((transaction) => send(payload, transaction))
  );

  function noticesOf({ before, row }, memberPairs, now) {
    const versions = [before, row].filter((call) => call && !isOver(call, now));
    if (versions.length === 0) return [];
    const isImminent = versions.some(({ at }) => Date.parse(at) - now < IMMINENT.withinMs);
    return memberPairs.flatMap((member) => {
      const was = detailsFor(member.before, before);
      if (!newsFor(member.row, was, row)) return [];
      return { userId: member.row.userId, callId: versions[0].id, was, isImminent };
    });
  }

  async function hold({ productionId, transaction }, channel, notices, now) {
    const { quietMs, longestMs } = CHANNELS[channel];
    const records = notices.map(({ isImminent, ...notice }) => {
      const waitMs = isImminent ? Math.min(longestMs, IMMINENT.longestMs) : longestMs;
      return { ...notice, productionId, channel, dueBy: new Date(now + waitMs) };
    });
    // Updating locks an earlier notice, so that a job sending it now waits for this change.
    await database.sql(
      `INSERT INTO call_notices SELECT * FROM jsonb_populate_recordset(NULL::call_notices, $1)
       ON CONFLICT ("productionId", channel, "userId", "callId")
       DO UPDATE SET "dueBy" = least(call_notices."dueBy", excluded."dueBy")`,
      [JSON.stringify(records)],
      transaction
    );
    const [{ dueBy }] = await database.sql(
      'SELECT min("dueBy") AS "dueBy" FROM call_notices WHERE "productionId" = $1 AND channel = $2',
      [productionId, channel],
      transaction
    );
    await jobs.add(
      'send-call-notices',
      { productionId, channel },
      {
        transaction,
        key: `call-notices:${channel}:${productionId}`,
        delayMs: Math.max(0, Math.min(quietMs, dueBy - now)),
      }
    );
  }

  /** Nobody is told of their own change, or of a call that is over. */
  async function queue(change, callPairs, memberPairs) {
    if (!change.viewer) return;
    const now = clock.now();
    const others = memberPairs.filter(
      ({ row }) => isActive(row) && row.userId !== change.viewer.userId
    );
    const notices = callPairs.flatMap((pair) => noticesOf(pair, others, now));
    if (notices.length === 0) return;
    for (const channel of Object.keys(CHANNELS)) await hold(change, channel, notices, now);
  }

  // Whichever side changed comes as `{ before, row }` pairs.
  return {
    queue: (change, callPairs, members) => queue(change, callPairs, members.map(unchanged)),
    queueMoves: (change, memberPairs, calls) => queue(change, calls.map(unchanged), memberPairs),
  };
}
