import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'wingcall';
// NOTIFY carries under 8,000 bytes. The parts of one statement arrive together and in order.
const PART_CHARS = 7_800;
const RETRY_MS = 250;
const PROBE_MS = 5_000;

/** A SQL expression that sends the parts from `bus.pack`, given as the named text[] parameter. */
export const notifySql = (parameter) =>
  `(SELECT count(pg_notify('${CHANNEL}', part)) FROM unnest(${parameter}::text[]) AS part)`;

/**
 * Carries events to every server process: straight to this one, and by NOTIFY to the others.
 * The local topic `deaf` fires when the listening connection is lost, as events may be missed.
 */
export async function createBus({ database, logger }) {
  const origin = randomUUID();
  const subscribers = new Map();
  let unfinished = '';
  let client = null;
  let closed = false;

  function deliver(topic, payload) {
    for (const subscriber of subscribers.get(topic) ?? []) {
      (async () => subscriber(payload))().catch((err) => {
        if (!closed) logger.error({ err, topic }, 'An event could not be handled');
      });
    }
  }

  function pack(topic, payload) {
    const encoded = Buffer.from(JSON.stringify([topic, payload])).toString('base64');
    const parts = [];
    for (let at = 0; at < encoded.length; at += PART_CHARS) {
      const mark = at + PART_CHARS < encoded.length ? 'more' : 'end';
      // PostgreSQL folds a transaction's identical payloads into one, so each has its own id.
      parts.push(`${origin} ${randomUUID()} ${mark} ${encoded.slice(at, at + PART_CHARS)}`);
    }
    return parts;
  }

  function receive({ payload }) {
    const [sender, , mark, part] = payload.split(' ');
    // Anyone with a login to the database can notify this channel.
    if (sender === origin || !['more', 'end'].includes(mark)) return;
    unfinished += part;
    if (mark === 'more') return;
    const whole = unfinished;
    unfinished = '';
    try {
      deliver(...JSON.parse(Buffer.from(whole, 'base64')));
    } catch {
      logger.warn('A notification could not be read');
    }
  }

  async function listen() {
    const next = new pg.Client({
      connectionString: database.url,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    next.on('notification', receive);
    next.on('error', () => recover(next));
    try {
      await next.connect();
      await next.query(`LISTEN ${CHANNEL}`);
      if (!closed) client = next;
    } finally {
      if (client !== next) await next.end();
    }
  }

  async function recover(lost) {
    if (client !== lost) return;
    client = null;
    unfinished = '';
    lost.end();
    logger.warn('Lost the listening connection to PostgreSQL');
    deliver('deaf');
    while (!client && !closed) await listen().catch(() => sleep(RETRY_MS));
  }

  await listen();
  // A connection that dies silently raises no error until it is used.
  const probe = setInterval(() => {
    const probed = client;
    probed?.query('SELECT 1').catch(() => recover(probed));
  }, PROBE_MS * 2);

  return {
    isListening: () => client !== null,
    subscribe: (topic, subscriber) =>
      subscribers.set(topic, [...(subscribers.get(topic) ?? []), subscriber]),
    /** With a transaction, nobody hears unless it commits. */
    async publish(topic, payload, transaction) {
      const deliverHere = () => deliver(topic, payload);
      if (transaction) database.afterCommit(transaction, deliverHere);
      else deliverHere();
      await database.sql(`SELECT ${notifySql('$1')}`, [pack(topic, payload)], transaction);
    },
    // The halves of `publish`, for a statement that notifies by itself.
    pack,
    deliver,
    async close() {
      closed = true;
      clearInterval(probe);
      await client?.end();
    },
  };
}
