import { searchWords } from '@wingcall/rules/searchWords.js';
import { createHash } from 'node:crypto';
import { CHAT_LIMITS } from '@wingcall/rules/chat/limits.js';
import { presentMessages } from '@wingcall/rules/chat/messages.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { formatCursor, parseCursor } from '@wingcall/rules/sync/cursor.js';

const { pageSize, keptPerRoom, catchUpChanges } = CHAT_LIMITS;
const CONTEXT_EACH_SIDE = 3;

/** Every way to ask for messages. */
export function createReadingService({ database, sync }, { log, rooms, blocks }) {
  const { ChatCounter, RoomMark } = database.models;

  const roomIdsOf = async (viewer, where) =>
    (await sync.list(viewer, 'rooms', where)).map(({ id }) => id);

  async function positionOf(place, roomId) {
    if (typeof place !== 'string') return place;
    const message = await log.find(place);
    if (message?.roomId !== roomId) throw new Refusal('not_found');
    return message.position;
  }

  /** The epoch changes with anything that alters which of the older messages a person may see. */
  async function cursorFor({ productionId, accessSeq }, blockedIds) {
    const { epoch } = await sync.positionOf(productionId);
    const { revision, erasures } = await ChatCounter.findByPk(productionId, { raw: true });
    const sight = JSON.stringify([epoch, erasures, accessSeq, blockedIds]);
    return { epoch: createHash('sha256').update(sight).digest('hex').slice(0, 16), seq: revision };
  }

  return {
    async page(viewer, roomId, query) {
      const { blockedIds } = await rooms.standingIn(roomId, viewer);
      const before = await positionOf(query.before, roomId);
      const after = await positionOf(query.after, roomId);
      const range = { blockedIds, before, after, limit: pageSize };
      const found =
        after === undefined ? log.latest([roomId], range) : log.following(roomId, range);
      return presentMessages(await found, blockedIds);
    },

    async search(viewer, { q, roomId, before }) {
      const words = searchWords(q);
      const roomIds = await roomIdsOf(viewer, roomId && { id: roomId });
      if (roomIds.length === 0) throw new Refusal('not_found');
      if (words.length === 0) return [];
      const blockedIds = await blocks.idsFor(viewer);
      const range = { roomIds, blockedIds, before, limit: pageSize };
      return presentMessages(await log.matching(viewer.productionId, words, range), blockedIds);
    },

    /** What changed since a cursor, or with `reset` the latest of every room. */
    async catchUp(viewer, cursor) {
      const [roomIds, blockedIds] = await Promise.all([roomIdsOf(viewer), blocks.idsFor(viewer)]);
      // Read before the messages, so that one sent meanwhile comes twice instead of never.
      const now = await cursorFor(viewer, blockedIds);
      const since = parseCursor(cursor);
      const changed =
        since?.epoch === now.epoch &&
        since.seq <= now.seq &&
        (await log.changedSince(viewer.productionId, since.seq, {
          roomIds,
          limit: catchUpChanges + 1,
        }));
      const reset = !changed || changed.length > catchUpChanges;
      const [messages, marks] = await Promise.all([
        reset ? log.latest(roomIds, { blockedIds, limit: keptPerRoom }) : changed,
        RoomMark.findAll({
          where: { roomId: roomIds, userId: viewer.userId },
          attributes: { exclude: ['userId'] },
          raw: true,
        }),
      ]);
      return {
        cursor: formatCursor(now),
        reset,
        messages: presentMessages(messages, blockedIds),
        marks,
      };
    },

    /** What surrounds a reported message. A direct conversation gives up nothing more. */
    async contextOf(viewer, reportId) {
      const { messageId, roomId } = await sync.get(viewer, 'content-reports', reportId);
      const { state, position, editedAt } = await log.find(messageId);
      const [room] = await sync.tables.rooms.select({ id: roomId });
      const range = { blockedIds: [], limit: room.kind === 'direct' ? 0 : CONTEXT_EACH_SIDE };
      const before = await log.latest([roomId], { ...range, before: position });
      const after = await log.following(roomId, { ...range, after: position });
      return {
        state,
        editedAt,
        before: presentMessages(before, []),
        after: presentMessages(after, []),
      };
    },
  };
}
