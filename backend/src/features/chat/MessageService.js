import { randomUUID } from 'node:crypto';
import { assertVisible, presentMessages, withReaction } from '@wingcall/rules/chat/messages.js';
import { peopleIn, whyNotSpeak } from '@wingcall/rules/chat/rooms.js';
import { SAY_SOMETHING, saysSomething } from '@wingcall/rules/chat/schemas.js';
import { mentionIdsIn } from '@wingcall/rules/chat/textParts.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { createTurns } from '../../services/turns.js';

const EMPTIED = { text: '', replyToId: null, mentionIds: [], reactions: [] };

function assertOwn(message, { userId }) {
  if (message.authorId !== userId)
    throw new Refusal('forbidden', { message: 'Only its sender can change a message.' });
}

/** What members do with messages. Each resolves to the message as that person may see it. */
export function createMessageService({ database, sync, clock }, { log, rooms, photos, pushes }) {
  const shown = (message, { blockedIds }) => presentMessages([message], blockedIds)[0];

  // Waiting here instead of on the lock leaves the pool's connections free for a show.
  const queueFor = createTurns();
  const inTurn = ({ productionId }, work) =>
    queueFor(productionId, () =>
      database.transaction(async (transaction) =>
        work(await log.takeTurn({ productionId, transaction }))
      )
    );

  function assertMaySpeak(standing) {
    const refusal = whyNotSpeak(standing.room, standing, clock.now());
    if (refusal) throw refusal;
  }

  async function wordsOf(text, room, { productionId, transaction }) {
    const members = text.includes('@')
      ? await sync.tables.members.select({ productionId }, transaction)
      : [];
    return { text, mentionIds: mentionIdsIn(text, peopleIn(room, members)) };
  }

  /** A message in one of the viewer's rooms, with their standing there. */
  async function load(messageId, viewer, { transaction }) {
    const message = await log.find(messageId, transaction);
    if (!message) throw new Refusal('not_found');
    return { message, standing: await rooms.standingIn(message.roomId, viewer, transaction) };
  }

  /** Empties a message for good. Its photo goes too, unless a report holds it as evidence. */
  async function withdraw(change, turn, { id, fileId }, state) {
    const isEvidence = (await change.list('content-reports', { messageId: id })).length > 0;
    const message = await log.revise(turn, id, {
      ...EMPTIED,
      state,
      fileId: isEvidence ? fileId : null,
    });
    if (fileId && !isEvidence) await photos.discard(change, { id: fileId });
    return message;
  }

  return {
    load,
    withdraw,

    send: (viewer, { id = randomUUID(), roomId, text, replyToId, fileId }) =>
      inTurn(viewer, async (turn) => {
        const { transaction } = turn;
        const standing = await rooms.standingIn(roomId, viewer, transaction);
        const earlier = await log.find(id, transaction);
        if (earlier?.authorId === viewer.userId && earlier.roomId === roomId)
          return shown(earlier, standing);

        assertMaySpeak(standing);
        if (replyToId && (await log.find(replyToId, transaction))?.roomId !== roomId)
          throw refuseField('replyToId', 'The message that this answers is not in this room.');
        const message = await log.append(turn, {
          ...{ id, roomId, replyToId, authorId: viewer.userId },
          ...(fileId && (await photos.attach(fileId, viewer, transaction))),
          ...(await wordsOf(text, standing.room, turn)),
          createdAt: new Date(clock.now()),
        });
        await pushes.queue(message, transaction);
        return shown(message, standing);
      }),

    edit: (viewer, { messageId, text }) =>
      inTurn(viewer, async (turn) => {
        const { message, standing } = await load(messageId, viewer, turn);
        assertOwn(message, viewer);
        assertVisible(message);
        if (text === message.text) return shown(message, standing);
        assertMaySpeak(standing);
        if (!saysSomething({ ...message, text })) throw refuseField('text', SAY_SOMETHING);
        const words = await wordsOf(text, standing.room, turn);
        const patch = { ...words, editedAt: new Date(clock.now()) };
        return shown(await log.revise(turn, messageId, patch), standing);
      }),

    react: (viewer, { messageId, ...choice }) =>
      inTurn(viewer, async (turn) => {
        const { message, standing } = await load(messageId, viewer, turn);
        if (!shown(message, standing)) throw new Refusal('not_found');
        assertVisible(message);
        assertMaySpeak(standing);
        const reactions = withReaction(message.reactions, viewer.userId, choice);
        return shown(await log.revise(turn, messageId, { reactions }), standing);
      }),

    deleteOwn: (viewer, { messageId }) =>
      sync.write({ productionId: viewer.productionId, actor: viewer }, async (change) => {
        const turn = await log.takeTurn(change);
        const { message, standing } = await load(messageId, viewer, turn);
        assertOwn(message, viewer);
        if (message.state === 'removed') return shown(message, standing);
        return shown(await withdraw(change, turn, message, 'deleted'), standing);
      }),
  };
}
