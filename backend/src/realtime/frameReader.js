import { parseOrRefuse, Refusal } from '@wingcall/rules/errors.js';
import { z } from 'zod';
import { admit, assertHasPolicy } from '../http/access.js';
import { toRefusal } from '../http/toRefusal.js';

const MOST_QUEUED_FRAMES = 64;
const REMEMBERED_OPERATIONS = 256;

const envelope = z.looseObject({
  type: z.string().max(40),
  opId: z.union([z.string().max(100), z.number()]).optional(),
});

function decode(data) {
  try {
    return envelope.parse(JSON.parse(data));
  } catch {
    return { type: null };
  }
}

/**
 * Runs each socket's frames in order, through definitions of the form
 * `{ type, access, schema?, productionOf?, handle }`. Whatever
 * `handle({ frame, opId, connection, viewer })` returns is added to the `ack`.
 */
export function createFrameReader({ clock, logger }, frames) {
  for (const frame of frames) assertHasPolicy(`The ${frame.type} frame`, frame);
  const definitions = new Map(frames.map((frame) => [frame.type, frame]));
  const unfinished = new Set();

  async function run(connection, { type, opId, ...fields }) {
    const definition = definitions.get(type);
    if (!definition)
      throw new Refusal('invalid', { message: 'A frame is a JSON object with a known type.' });
    const {
      access,
      schema,
      handle,
      productionOf = ({ productionId }) => productionId,
    } = definition;
    const frame = schema ? parseOrRefuse(schema, fields) : {};
    const productionId = access.allows && (await productionOf(frame, connection));
    const viewer = access.allows && admit(access, await connection.viewerOf(productionId ?? null));
    return handle({ frame, opId, connection, viewer });
  }

  function attach(connection) {
    const { socket, send } = connection;
    const acks = new Map();
    let queue = Promise.resolve();
    let queued = 0;

    async function answer(message) {
      const { opId } = message;
      try {
        const ack = acks.get(opId) ?? { ...(await run(connection, message)), type: 'ack', opId };
        if (opId === undefined) return;
        acks.set(opId, ack);
        if (acks.size > REMEMBERED_OPERATIONS) acks.delete(acks.keys().next().value);
        send(ack);
      } catch (error) {
        send({ ...toRefusal(error, logger).toJSON(), type: 'error', opId });
      }
    }

    socket.on('message', (data) => {
      if (socket.readyState !== socket.OPEN) return;
      const message = decode(data);
      // The heartbeat measures the link, so it does not wait behind slower frames.
      if (message.type === 'ping')
        return send({
          type: 'pong',
          at: Number.isFinite(message.at) ? message.at : null,
          now: clock.now(),
        });

      queued += 1;
      if (queued === MOST_QUEUED_FRAMES) socket.pause();
      const turn = queue.then(async () => {
        await answer(message);
        unfinished.delete(turn);
        queued -= 1;
        if (queued === 0 && socket.isPaused) socket.resume();
      });
      unfinished.add(turn);
      queue = turn;
    });
  }

  return { attach, idle: () => Promise.all(unfinished) };
}
