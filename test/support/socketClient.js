import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { eventually } from './eventually.js';

/** Keeps every frame that a transport hears. It needs `send(text)`, `close()` and `message` events. */
export function recordFrames(socket) {
  const frames = [];
  const taken = new WeakSet();
  socket.on('message', (data) => frames.push(JSON.parse(data)));

  const client = {
    socket,
    frames,
    send: (frame) => socket.send(JSON.stringify(frame)),

    /** The first frame of this type, heard already or yet to come, that no earlier call took. */
    async next(type, matches = () => true) {
      const frame = await eventually(() =>
        frames.find((heard) => heard.type === type && !taken.has(heard) && matches(heard))
      );
      taken.add(frame);
      return frame;
    },

    /** Resolves with the frame's `ack` or `error`. */
    ask({ opId = randomUUID(), ...frame }) {
      const heardBefore = frames.length;
      client.send({ ...frame, opId });
      return eventually(() => frames.slice(heardBefore).find((heard) => heard.opId === opId));
    },

    close: () => socket.close(),
  };
  return client;
}

export async function connectSocket(url, token, options) {
  const headers = { Authorization: `Bearer ${token}` };
  const socket = new WebSocket(`${url.replace('http', 'ws')}/realtime`, { headers, ...options });
  const client = recordFrames(socket);
  await once(socket, 'open');
  socket.on('error', () => {});
  return client;
}
