import { Refusal } from '@wingcall/rules/errors.js';
import {
  BEARER_PROTOCOL_PREFIX,
  CLOSE_SIGNED_OUT,
  HEARTBEAT,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
} from '@wingcall/rules/link.js';
import { backoffMs } from '../utils/backoff.js';
import { createEmitter } from '../utils/emitter.js';

const LONGEST_RETRY_MS = 3_000;

/** Android ignores `close` while a socket is connecting, so one that opens late is closed again. */
function discard(socket) {
  Object.assign(socket, { onopen: () => socket.close(), onmessage: null, onclose: null }).close();
}

/**
 * The socket, kept open. Besides the server's frame types, `on` takes `open` (join things again),
 * `link` (`live`, `stale` or `down`), `refused` (an attempt failed) and `signedOut`.
 */
export function createSocketService({ apiUrl, clock, Socket = globalThis.WebSocket }) {
  const url = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '') + SOCKET_PATH;
  const events = createEmitter();
  const unanswered = new Map();
  const timers = {};
  let token = null;
  let socket = null;
  let link = 'down';
  let failures = 0;
  let lastOpId = 0;

  function after(name, delayMs, action) {
    clearTimeout(timers[name]);
    timers[name] = setTimeout(action, delayMs);
  }

  function setLink(next) {
    if (link === next) return;
    link = next;
    events.emit('link', link);
  }

  function send(frame) {
    if (link !== 'down') socket.send(JSON.stringify(frame));
    return link !== 'down';
  }

  function ping() {
    send({ type: 'ping', at: Math.round(performance.now()) });
    after('ping', HEARTBEAT.everyMs, ping);
  }

  function trustLinkFor(durationMs) {
    setLink(durationMs > 0 ? 'live' : 'stale');
    after('stale', durationMs, () => setLink('stale'));
  }

  function receive({ data }) {
    after('dead', HEARTBEAT.deadAfterMs, reconnect);
    const { type, opId, ...frame } = JSON.parse(data);
    const waiting = unanswered.get(opId);
    unanswered.delete(opId);
    if (type === 'pong') {
      const roundTripMs = Math.max(0, performance.now() - frame.at);
      clock.observe({ serverNow: frame.now, roundTripMs });
      trustLinkFor(HEARTBEAT.staleAfterMs - roundTripMs);
    }
    if (!waiting) events.emit(type, frame);
    else if (type === 'error') waiting.reject(new Refusal(frame.code, frame));
    else waiting.resolve(frame);
  }

  function abandon() {
    Object.values(timers).forEach(clearTimeout);
    if (socket) discard(socket);
    socket = null;
    setLink('down');
    for (const { reject } of unanswered.values()) reject(new Refusal('unreachable'));
    unanswered.clear();
  }

  function reconnect() {
    const neverOpened = link === 'down';
    abandon();
    after('retry', backoffMs(failures++, LONGEST_RETRY_MS), connect);
    if (neverOpened) events.emit('refused');
  }

  function connect() {
    abandon();
    socket = new Socket(url, [SOCKET_PROTOCOL, BEARER_PROTOCOL_PREFIX + token]);
    after('dead', HEARTBEAT.deadAfterMs, reconnect);
    socket.onmessage = receive;
    // Every error is followed by a close.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      reconnect();
      if (code === CLOSE_SIGNED_OUT) events.emit('signedOut');
    };
    socket.onopen = () => {
      failures = 0;
      trustLinkFor(HEARTBEAT.staleAfterMs);
      ping();
      events.emit('open');
    };
  }

  return {
    on: events.on,
    /** Returns whether the frame could be handed to an open socket. */
    send,
    /** Resolves with the `ack`, or rejects with the refusal or the loss of the socket. */
    request: (frame) =>
      new Promise((resolve, reject) => {
        const opId = ++lastOpId;
        if (send({ ...frame, opId })) unanswered.set(opId, { resolve, reject });
        else reject(new Refusal('unreachable'));
      }),
    open(sessionToken) {
      token = sessionToken;
      connect();
    },
    /** Tries afresh at once, on a hint that the network is back. */
    nudge() {
      if (token && link !== 'live') connect();
    },
    close() {
      token = null;
      abandon();
    },
  };
}
