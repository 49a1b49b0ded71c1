import { presentMessages } from '@wingcall/rules/chat/messages.js';
import { isInRoom } from '@wingcall/rules/chat/rooms.js';

const byId = (rows, field) => new Map(rows.map((row) => [row[field], row]));

/**
 * Sends new and changed messages to a production's watchers, in order. Membership and blocks are
 * read afresh each time, so a change to either holds from the very next message, on every process.
 */
export function startMessageFeed({ bus, hub, sync }, { log, rooms }) {
  const feeds = new Map();
  const watchersOf = (productionId) => hub.inChannel(`production:${productionId}`);

  function tell(type, message, room, listeners) {
    function frameFor(blockedIds) {
      const [shown] = presentMessages([message], blockedIds);
      return shown && hub.encode({ type, ...shown });
    }
    const common = frameFor([]);
    for (const connection of watchersOf(message.productionId)) {
      const listener = listeners.get(connection.userId);
      if (!listener || !isInRoom(listener, room)) continue;
      const frame = listener.blockedIds.length > 0 ? frameFor(listener.blockedIds) : common;
      if (frame) connection.send(frame);
    }
  }

  /** A feed has told of every revision above `from`, up to `to`. */
  async function advance(productionId, feed, revision) {
    const isTold = (number) => number > feed.from && number <= feed.to;
    if (isTold(revision)) return;
    const since = Math.min(feed.to, revision - 1);
    const changed = await log.changedSince(productionId, since);
    const untold = changed.filter((message) => !isTold(message.revision));
    const [inRooms, members] = await Promise.all([
      sync.tables.rooms.select({ id: untold.map(({ roomId }) => roomId) }),
      rooms.listeners(productionId),
    ]);
    const [roomsById, listeners] = [byId(inRooms, 'id'), byId(members, 'userId')];
    for (const message of untold.sort((a, b) => a.position - b.position)) {
      const isNew = message.position > since && !isTold(message.position);
      tell(
        isNew ? 'message' : 'message-changed',
        message,
        roomsById.get(message.roomId),
        listeners
      );
    }
    feed.from = Math.min(feed.from, since);
    feed.to = Math.max(feed.to, revision, changed.at(-1)?.revision ?? 0);
  }

  bus.subscribe('chat-changed', ({ productionId, revision }) => {
    if (watchersOf(productionId).size === 0) return feeds.delete(productionId);
    const start = revision - 1;
    const feed = feeds.get(productionId) ?? { from: start, to: start, turn: Promise.resolve() };
    feeds.set(productionId, feed);
    const step = feed.turn.then(() => advance(productionId, feed, revision));
    // A watcher must never miss a message unawares: closing makes it reconnect and catch up.
    feed.turn = step.catch(() => watchersOf(productionId).forEach(({ socket }) => socket.close()));
    return step;
  });

  bus.subscribe('chat-reset', ({ productionId }) =>
    hub.broadcast(`production:${productionId}`, { type: 'chat-reset', productionId })
  );
  bus.subscribe('deaf', () => feeds.clear());
}
