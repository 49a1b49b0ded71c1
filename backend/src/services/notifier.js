import { randomUUID } from 'node:crypto';
import { wantsNotification } from '@wingcall/rules/PushGateway.js';
import { retryUnlessFinal } from './SmtpMailSender.js';

// With the queue's backoff this is about half an hour, after which a push is no longer news.
const PUSH_ATTEMPTS = 8;
const LONGEST_JOB_KEY = 512;

/** A queued notice's key tags the people that it is about, so that it can be withdrawn. Fifty fit. */
const tagOf = (userId) => `@${userId.slice(0, 8)}`;
function keyFor(...userIds) {
  const tags = new Set(userIds.flat().filter(Boolean).map(tagOf));
  return ['notice/', randomUUID(), ...tags].join('').slice(0, LONGEST_JOB_KEY);
}

const REMOVE_NOTICES_SQL = `SELECT graphile_worker.remove_job(key) IS NULL
  FROM graphile_worker.jobs WHERE key LIKE 'notice/%' AND strpos(key, $1) > 0`;

const ownerOf = ({ id, userId }) => ({ userId, deviceId: id });

/**
 * Queues mail and pushes inside the transaction that causes them, honouring people's settings.
 * A notice that holds someone's name or words gives their id, or a list of ids, as `senderId`.
 */
export function createNotifier({ database, jobs, clock, settings, mailSender, pushGateway }) {
  const mailDomain = () => new URL(settings.publicUrl).hostname;

  async function willing(userIds, kind, channel) {
    const users = await database.models.User.findAll({ where: { id: userIds }, raw: true });
    return users.filter((user) => wantsNotification(user.notificationSettings, kind, channel));
  }

  jobs.define('send-push', async ({ userIds, payload }) => {
    const willingIds = (await willing(userIds, payload.kind, 'push')).map(({ id }) => id);
    if (willingIds.length > 0) await pushGateway?.send(willingIds, payload);
  });

  jobs.define('send-mail', async ({ userId, kind, mail }) => {
    const [user] = await willing([userId], kind, 'email');
    if (user) await mailSender.send({ ...mail, to: user.email }).catch(retryUnlessFinal);
  });

  jobs.define('unregister-push', async ({ token, owner }) => {
    await pushGateway?.unregister?.(token, owner);
  });

  return {
    /** `notice` is `{ kind, title, body, link, senderId? }`. */
    async push(userIds, { senderId, ...notice }, transaction) {
      if (!pushGateway || userIds.length === 0) return;
      const payload = { id: randomUUID(), sentAt: new Date(clock.now()).toISOString(), ...notice };
      const options = { transaction, key: keyFor(senderId), maxAttempts: PUSH_ATTEMPTS };
      await jobs.add('send-push', { userIds, payload }, options);
    },

    /** One mail to one person, so that no address is shown to another. */
    email(userId, { kind, senderId, ...content }, transaction) {
      const mail = { messageId: `<${randomUUID()}@${mailDomain()}>`, ...content };
      const options = { transaction, key: keyFor(userId, senderId) };
      return jobs.add('send-mail', { userId, kind, mail }, options);
    },

    /** Drops the waiting mail to a person, and every waiting notice from them. */
    withdraw: (userId) => database.sql(REMOVE_NOTICES_SQL, [tagOf(userId)]),

    register: async (device) => pushGateway?.register(device.pushToken, ownerOf(device)),

    async unregister(device, transaction) {
      if (!pushGateway || !device.pushToken) return;
      const payload = { token: device.pushToken, owner: ownerOf(device) };
      await jobs.add('unregister-push', payload, { transaction });
    },
  };
}
