import { isVisible, previewOf } from '@wingcall/rules/chat/messages.js';
import { isInRoom } from '@wingcall/rules/chat/rooms.js';
import { groupBy } from '@wingcall/rules/collections.js';
import { Op } from 'sequelize';

const JOB = 'push-message';
// With the queue's backoff this is about ten minutes, after which a message is old news.
const ATTEMPTS = 7;

/**
 * A queued push holds only the message's id. Its words and audience are worked out at each attempt,
 * so a retry cannot deliver what has since been hidden, erased, blocked or muted.
 */
export function createMessagePushes({ database, sync, jobs, pushGateway }, { log, rooms }) {
  async function audienceOf({ productionId, authorId, position }, room) {
    const marks = await database.models.RoomMark.findAll({
      where: { roomId: room.id, [Op.or]: { isMuted: true, readPosition: { [Op.gte]: position } } },
      raw: true,
    });
    const spared = new Set([authorId, ...marks.map(({ userId }) => userId)]);
    return (await rooms.listeners(productionId))
      .filter((member) => isInRoom(member, room) && !member.blockedIds.includes(authorId))
      .map(({ userId }) => userId)
      .filter((userId) => !spared.has(userId));
  }

  jobs.define(JOB, async ({ messageId }) => {
    const message = await log.find(messageId);
    if (!message || !isVisible(message)) return;
    const { productionId, roomId, authorId, mentionIds } = message;
    const [room] = await sync.tables.rooms.select({ id: roomId });
    const [author] = await sync.tables.members.select({ id: authorId, productionId });
    const name = author?.displayName || 'Someone';

    function titleFor(userId) {
      if (room.kind === 'direct') return name;
      return `${name}${mentionIds.includes(userId) ? ' mentioned you' : ''} in ${room.name}`;
    }
    const notice = {
      id: messageId,
      kind: 'chat',
      body: previewOf(message),
      link: `/p/${productionId}/chat/${roomId}`,
      sentAt: message.createdAt.toISOString(),
    };
    for (const [title, userIds] of groupBy(await audienceOf(message, room), titleFor))
      await jobs.runNow('send-push', { userIds, payload: { ...notice, title } });
  });

  return {
    queue: ({ id }, transaction) =>
      pushGateway && jobs.add(JOB, { messageId: id }, { transaction, maxAttempts: ATTEMPTS }),
  };
}
