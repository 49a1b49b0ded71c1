import { randomUUID } from 'node:crypto';
import { wantsNotification } from '@wingcall/rules/PushGateway.js';

/** Queues mail and pushes inside the transaction that causes them, honouring people's settings. */
export function createNotifier({ database, jobs, clock, settings, mailSender, pushGateway }) {
  const mailDomain = () => new URL(settings.publicUrl).hostname;

  async function willing(userIds, kind, channel) {
    const users = await database.models.User.findAll({ where: { id: userIds }, raw: true });
    return users.filter((user) => wantsNotification(user.notificationSettings, kind, channel));
  }

  jobs.define('send-push', async ({ userIds, payload }) => {
    const users = await willing(userIds, payload.kind, 'push');
    if (users.length > 0)
      await pushGateway?.send(
        users.map(({ id }) => id),
        payload
      );
  });

  jobs.define('send-mail', async ({ userId, kind, mail }) => {
    const [user] = await willing([userId], kind, 'email');
    if (user) await mailSender.send({ ...mail, to: user.email });
  });

  return {
    /** `notice` is `{ kind, title, body, link }`. */
    async push(userIds, notice, transaction) {
      if (!pushGateway || userIds.length === 0) return;
      const payload = { id: randomUUID(), sentAt: new Date(clock.now()).toISOString(), ...notice };
      await jobs.add('send-push', { userIds, payload }, { transaction });
    },

    /** One mail to one person, so that no address is shown to another. */
    email(userId, { kind, ...content }, transaction) {
      const mail = { messageId: `<${randomUUID()}@${mailDomain()}>`, ...content };
      return jobs.add('send-mail', { userId, kind, mail }, { transaction });
    },
  };
}
