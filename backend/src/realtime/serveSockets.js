import { STATUS_CODES } from 'node:http';
import { Refusal } from '@wingcall/rules/errors.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import {
  BEARER_PROTOCOL_PREFIX,
  HEARTBEAT,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
} from '@wingcall/rules/link.js';
import { WebSocketServer } from 'ws';
import { bearerToken } from '../http/access.js';
import { toRefusal } from '../http/toRefusal.js';
import { createFrameReader } from './frameReader.js';

const CLOSE_GOING_AWAY = 1001;
const PING_EVERY_MS = 1_000;
const CHECK_DEVICES_EVERY_MS = 5_000;
const MOST_SILENT_ROUNDS = (2 * HEARTBEAT.deadAfterMs) / PING_EVERY_MS;

function tokenOf(request) {
  const protocols = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  const bearer = protocols.find((protocol) => protocol.startsWith(BEARER_PROTOCOL_PREFIX));
  return bearerToken(request) ?? bearer?.slice(BEARER_PROTOCOL_PREFIX.length);
}

function refuseUpgrade(stream, refusal) {
  const head = `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`;
  // No timeout watches an upgrade, so a peer that has vanished would keep it open for ever.
  stream.once('finish', () => stream.destroy());
  stream.end(
    `${head}\r\nConnection: close\r\nContent-Type: application/json\r\n\r\n${JSON.stringify(refusal)}`
  );
}

/** Accepts signed-in sockets on the HTTP listener and drops those that fall silent or are signed out. */
export function serveSockets(context, listener, frames) {
  const { hub, bus, identity, logger } = context;
  const reader = createFrameReader(context, frames);
  const silentRounds = new WeakMap();
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    closeTimeout: 1_000,
    maxPayload: LIMITS.frameBytes,
    handleProtocols: (offered) => offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
  });

  function accept(socket, stream, actor) {
    const connection = hub.connect(socket, stream, actor);
    function markHeard() {
      connection.heardAt = performance.now();
      silentRounds.set(socket, 0);
    }
    socket.on('pong', markHeard).on('message', markHeard);
    socket.on('pong', (sentAt) => {
      connection.answeredAt &&= Math.min(Number(sentAt) || Infinity, performance.now());
    });
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on('error', (err) => logger.debug({ err }, 'A socket failed'));
    reader.attach(connection);
  }

  listener.on('upgrade', async (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    try {
      if (request.url.split('?')[0] !== SOCKET_PATH) throw new Refusal('not_found');
      const actor = await identity.authenticate(tokenOf(request));
      if (!bus.isListening()) throw new Refusal('unreachable');
      if (hub.inChannel(`device:${actor.deviceId}`).size >= LIMITS.socketsPerDevice) {
        throw new Refusal('too_fast', {
          message: `A device may hold ${LIMITS.socketsPerDevice} sockets at most.`,
        });
      }
      server.handleUpgrade(request, stream, head, (socket) => accept(socket, stream, actor));
    } catch (error) {
      refuseUpgrade(stream, toRefusal(error, logger));
    }
  });

  const heartbeat = setInterval(() => {
    for (const { socket, answeredAt } of hub.connections) {
      const rounds = silentRounds.get(socket) ?? 0;
      silentRounds.set(socket, rounds + 1);
      if (rounds > MOST_SILENT_ROUNDS) socket.terminate();
      else if (answeredAt || rounds > 1) socket.ping(String(Math.floor(performance.now())));
    }
  }, PING_EVERY_MS);

  const deviceCheck = setInterval(() => {
    hub.dismissSignedOut().catch((err) => logger.warn({ err }, 'Devices could not be checked'));
  }, CHECK_DEVICES_EVERY_MS);

  return {
    async close() {
      [heartbeat, deviceCheck].forEach(clearInterval);
      server.close();
      for (const { socket } of hub.connections) socket.close(CLOSE_GOING_AWAY);
      await reader.idle();
    },
  };
}
