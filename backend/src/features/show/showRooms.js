import { Refusal } from '@wingcall/rules/errors.js';
import { beatFrame } from '@wingcall/rules/show/showState.js';

/**
 * The shows that this process has sockets in. A room holds the last `record` that its `seats` were
 * told, so that a GO reads nothing and its frame is built once.
 */
export function createShowRooms({ hub, bus }, records) {
  const rooms = new Map();
  const roomOfConnection = new WeakMap();

  function announce({ record, caughtUp }) {
    const room = rooms.get(record.id);
    const before = room?.record;
    if (!room || record.version <= before?.version) return;
    room.record = record;
    if (!before || record.show.revision === before.show.revision) return;
    const skipped = caughtUp || record.version > before.version + 1;
    const frame = hub.encode({
      ...beatFrame(record.id, record.show, before.show),
      ...(skipped && { caughtUp: true }),
    });
    for (const connection of room.seats.keys()) connection.send(frame);
  }

  function leave(connection) {
    roomOfConnection.get(connection)?.seats.delete(connection);
    roomOfConnection.delete(connection);
  }

  async function reload(id) {
    const record = await records.load(id);
    if (!record) throw new Refusal('not_found');
    announce({ record, caughtUp: true });
    return record;
  }

  bus.subscribe('show', announce);
  bus.subscribe('deaf', () => rooms.clear());
  hub.onClose(leave);

  return {
    all: () => [...rooms.values()].filter(({ record }) => record),
    get: (id) => rooms.get(id),
    of: (connection) => roomOfConnection.get(connection),
    announce,
    reload,
    leave,

    /** The room exists before its record is read, so that no move slips between the two. */
    async open(id) {
      if (!rooms.has(id))
        rooms.set(id, { id, record: null, seats: new Map(), elsewhere: new Map() });
      const room = rooms.get(id);
      room.isWanted = true;
      await (room.loaded ??= reload(id)).catch((error) => {
        rooms.delete(id);
        throw error;
      });
      return room;
    },

    seat(connection, room, seat) {
      leave(connection);
      if (!hub.connections.has(connection)) return;
      room.seats.set(connection, seat);
      roomOfConnection.set(connection, room);
    },

    /** Forgets rooms that have stood empty since the last time. */
    tidy() {
      for (const room of rooms.values()) {
        if (room.record && room.seats.size === 0 && !room.isWanted) rooms.delete(room.id);
        room.isWanted = !room.record;
      }
    },
  };
}
