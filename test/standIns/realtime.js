import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { parseOrRefuse, Refusal } from '../../rules/errors.js';
import { recordFrames } from '../support/socketClient.js';
import { createTestClock } from '../support/testClock.js';

/**
 * The socket's stand-in: an in-process event emitter for one production. Each part takes
 * `{ clock, connections }` and returns its `handlers` by frame type, with whatever else it offers.
 * A handler is `{ schema?, handle(frame, connection) }`; a connection has its `viewer` and `send`.
 */
export function createRealtimeStandIn(...parts) {
  const shared = { clock: createTestClock(), connections: new Set() };
  const made = parts.map((part) => part(shared));
  const handlers = Object.assign({}, ...made.map((part) => part.handlers));

  function answer(connection, { type, opId, ...fields }) {
    try {
      if (!handlers[type]) throw new Refusal('invalid');
      const { schema, handle } = handlers[type];
      const result = handle(schema ? parseOrRefuse(schema, fields) : fields, connection);
      if (opId) connection.send({ ...result, type: 'ack', opId });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      connection.send({ ...error.toJSON(), type: 'error', opId });
    }
  }

  function connect(viewer) {
    const socket = new EventEmitter();
    const connection = {
      viewer,
      send: (frame) => void socket.emit('message', JSON.stringify(frame)),
    };
    shared.connections.add(connection);
    socket.send = (text) => answer(connection, JSON.parse(text));
    socket.close = () => shared.connections.delete(connection);
    return recordFrames(socket);
  }

  return Object.assign({}, ...made, {
    clock: shared.clock,
    /** A member on one device, shaped like a person from `signIn`. */
    person(role, departments = []) {
      const viewer = { userId: randomUUID(), deviceId: randomUUID(), role, departments };
      return { ...viewer, connect: async () => connect(viewer) };
    },
  });
}
