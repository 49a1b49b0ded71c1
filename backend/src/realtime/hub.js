import { MB } from '@wingcall/rules/limits.js';
import { CLOSE_SIGNED_OUT } from '@wingcall/rules/link.js';
import { Sender } from 'ws';

const CLOSE_RESTART = 1012;
const MOST_UNREAD_BYTES = 32 * MB;
const NOBODY = new Set();
const WHOLE_TEXT = { fin: true, opcode: 1, mask: false };

/** A frame as its bytes on the wire, so that a thousand sockets cost one encoding. */
const encode = (frame) =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(frame)), WHOLE_TEXT));

/** This process's sockets, in named channels. Each is in `user:<id>` and `device:<id>`. */
export function createHub({ bus, identity }) {
  const connections = new Set();
  const channels = new Map();
  const closeListeners = [];
  const inChannel = (channel) => channels.get(channel) ?? NOBODY;

  function connect(socket, stream, actor) {
    const joined = new Set();
    const viewers = new Map();
    const connection = {
      ...actor,
      socket,
      // Both on the monotonic clock. `answeredAt` is when the last answered ping was sent.
      heardAt: performance.now(),
      answeredAt: null,
      /** From now on the socket is pinged every round. Returns `answeredAt`. */
      watchClosely: () => (connection.answeredAt ??= connection.heardAt),
      /** Takes a frame, or one that `encode` prepared for many sockets. */
      send(frame) {
        if (socket.readyState !== socket.OPEN) return;
        // A peer that talks but does not read would have every frame kept for it in memory.
        if (stream.writableLength > MOST_UNREAD_BYTES) socket.terminate();
        else stream.write(Buffer.isBuffer(frame) ? frame : encode(frame));
      },
      join(channel) {
        if (!connections.has(connection)) return;
        if (!channels.has(channel)) channels.set(channel, new Set());
        channels.get(channel).add(connection);
        joined.add(channel);
      },
      leave(channel) {
        joined.delete(channel);
        channels.get(channel)?.delete(connection);
        if (inChannel(channel).size === 0) channels.delete(channel);
      },
      /** Cached until the person's membership changes, so that most frames cost no query. */
      viewerOf(productionId) {
        if (!viewers.has(productionId)) {
          viewers.set(productionId, identity.viewerOf(actor, productionId));
          viewers.get(productionId).catch(() => viewers.delete(productionId));
        }
        return viewers.get(productionId);
      },
      forgetViewer: (productionId) => viewers.delete(productionId),
    };

    connections.add(connection);
    connection.join(`user:${actor.userId}`);
    connection.join(`device:${actor.deviceId}`);
    socket.once('close', () => {
      connections.delete(connection);
      for (const channel of joined) connection.leave(channel);
      for (const listener of closeListeners) listener(connection);
    });
    return connection;
  }

  function broadcast(channel, frame) {
    const encoded = encode(frame);
    for (const connection of inChannel(channel)) connection.send(encoded);
  }

  function dismiss(deviceId) {
    for (const { socket } of inChannel(`device:${deviceId}`)) socket.close(CLOSE_SIGNED_OUT);
  }

  bus.subscribe('to-users', ({ userIds, frame }) => {
    const encoded = encode(frame);
    for (const userId of userIds) {
      for (const connection of inChannel(`user:${userId}`)) connection.send(encoded);
    }
  });
  bus.subscribe('access-changed', ({ productionId, userId }) => {
    for (const connection of inChannel(`user:${userId}`)) connection.forgetViewer(productionId);
  });
  bus.subscribe('device-revoked', ({ deviceId }) => dismiss(deviceId));
  bus.subscribe('deaf', () => {
    for (const { socket } of connections) socket.close(CLOSE_RESTART);
  });

  return {
    connections,
    connect,
    inChannel,
    encode,
    /** To this process's sockets in a channel. */
    broadcast,
    /** To these people's sockets on every process. */
    sendToUsers: (userIds, frame, transaction) =>
      bus.publish('to-users', { userIds, frame }, transaction),
    /** Finds the devices that no event told of: revoked while connecting, or by the operator. */
    async dismissSignedOut() {
      const deviceIds = [...connections].map(({ deviceId }) => deviceId);
      if (deviceIds.length > 0) (await identity.signedOutAmong(deviceIds)).forEach(dismiss);
    },
    onClose: (listener) => closeListeners.push(listener),
  };
}
