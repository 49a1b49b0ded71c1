import { notifySql } from '../../realtime/bus.js';

// One statement moves the show, logs it and tells the other processes, without the production's lock.
const SAVE = `
  WITH saved AS (
    UPDATE sessions SET version = version + 1, show = $3, numbers = $4,
      "currentBeatId" = ($3::jsonb ->> 'currentBeatId')::uuid,
      "callerId" = ($3::jsonb ->> 'callerId')::uuid,
      state = $3::jsonb ->> 'state',
      revision = ($3::jsonb ->> 'revision')::int,
      "startedAt" = ($3::jsonb ->> 'startedAt')::timestamptz,
      "endedAt" = ($3::jsonb ->> 'endedAt')::timestamptz
    WHERE id = $1 AND version = $2 AND ($6::uuid IS NULL
      OR "runsheetId" = (SELECT "runsheetId" FROM beats WHERE id = $6)
      OR "runsheetId" = (SELECT "parentId" FROM vacancies WHERE id = $6))
    RETURNING id, version
  ), logged AS (
    INSERT INTO session_log SELECT id, version, $5 FROM saved
  )
  SELECT ${notifySql('$7')} FROM saved`;

/** A session's working state in PostgreSQL: `{ id, productionId, runsheetId, version, show, numbers }`. */
export const createSessionRecords = ({ database, bus }) => ({
  async load(id, transaction) {
    const statement =
      'SELECT id, "productionId", "runsheetId", version, show, numbers FROM sessions WHERE id = $1';
    return (await database.sql(statement, [id], transaction))[0];
  },

  /** False if another process saved first, or if `requiredBeatId` is not in the runsheet. */
  async save(news, log, { requiredBeatId = null, transaction }) {
    const { id, version, show, numbers } = news.record;
    const json = [show, numbers, log].map((value) => JSON.stringify(value));
    const values = [id, version - 1, ...json, requiredBeatId, bus.pack('show', news)];
    const saved = await (transaction
      ? database.sql(SAVE, values, transaction)
      : database.urgently('save-show', SAVE, values));
    return saved.length > 0;
  },

  async log(id) {
    const saves = await database.sql(
      'SELECT events FROM session_log WHERE "sessionId" = $1 ORDER BY version',
      [id]
    );
    return saves.flatMap(({ events }) => events);
  },

  plot: async (id) => (await database.sql('SELECT plot FROM sessions WHERE id = $1', [id]))[0].plot,

  /** Adds to the plot that a run has kept, and changes none of it. */
  keepPlot: (id, plot, transaction) =>
    database.sql(
      `UPDATE sessions SET plot = $2::jsonb || coalesce(plot, '{}') WHERE id = $1`,
      [id, JSON.stringify(plot)],
      transaction
    ),

  begin: (id, show, transaction) =>
    database.sql(
      'UPDATE sessions SET show = $2 WHERE id = $1',
      [id, JSON.stringify(show)],
      transaction
    ),

  rememberJoin: ({ deviceId }, id) =>
    database.sql(
      'INSERT INTO last_joins VALUES ($1, $2) ON CONFLICT ("deviceId") DO UPDATE SET "sessionId" = $2',
      [deviceId, id]
    ),

  lastJoinedBy: async ({ deviceId }) =>
    (await database.sql('SELECT * FROM last_joins WHERE "deviceId" = $1', [deviceId]))[0]
      ?.sessionId,

  hearCallers: (ids, heardAt, transaction) =>
    database.sql(
      `INSERT INTO caller_heartbeats SELECT id, $2 FROM sessions WHERE id = ANY($1) ORDER BY id
       ON CONFLICT ("sessionId") DO UPDATE SET "heardAt" = excluded."heardAt"`,
      [ids, new Date(heardAt)],
      transaction
    ),

  async withCallerSilentSince(instant) {
    const silent = await database.sql(
      `SELECT id FROM sessions JOIN caller_heartbeats ON "sessionId" = id
       WHERE "endedAt" IS NULL AND "heardAt" <= $1 AND NOT (show -> 'linkLost')::boolean`,
      [new Date(instant)]
    );
    return silent.map(({ id }) => id);
  },
});
