import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readAnswer } from '../../app/src/services/ApiService.js';
import { createClockService } from '../../app/src/services/ClockService.js';
import { createSocketService } from '../../app/src/services/SocketService.js';
import { addressFault } from '../../app/src/utils/serverAddress.js';

/** A socket service on simulated time, whose pings are answered after `wire.roundTripMs`. */
function openOnSimulatedTime({ mock }) {
  const wire = { roundTripMs: 50, link: null, nowMs: 0 };
  // Node 20's mock timers loop forever when a timer that has fired is cleared.
  const timers = new Set();
  mock.method(globalThis, 'clearTimeout', (timer) => timers.delete(timer));
  mock.method(globalThis, 'setTimeout', (run, delayMs) => {
    const timer = { run, dueMs: wire.nowMs + delayMs };
    return timers.add(timer) && timer;
  });
  mock.method(performance, 'now', () => wire.nowMs);

  class Socket {
    constructor() {
      setTimeout(() => this.onopen?.(), 1);
    }
    send(text) {
      const data = JSON.stringify({ ...JSON.parse(text), type: 'pong', now: 0 });
      if (wire.roundTripMs) setTimeout(() => this.onmessage?.({ data }), wire.roundTripMs);
    }
    close() {}
  }
  const socket = createSocketService({
    apiUrl: 'http://localhost',
    clock: createClockService(),
    Socket,
  });
  socket.on('link', (link) => (wire.link = link));
  socket.open('token');

  wire.pass = (ms) => {
    for (const until = wire.nowMs + ms; wire.nowMs < until; wire.nowMs += 10) {
      for (const timer of [...timers])
        if (timer.dueMs <= wire.nowMs && timers.delete(timer)) timer.run();
    }
    return wire.link;
  };
  return wire;
}

it('calls a link that goes silent without closing stale within 4 s, then opens another', (test) => {
  const wire = openOnSimulatedTime(test);
  assert.equal(wire.pass(6_100), 'live');
  wire.roundTripMs = null;
  assert.equal(wire.pass(3_900), 'stale');
  assert.equal(wire.pass(9_000), 'live');
});

it('calls a link stale when answers keep coming but come late', (test) => {
  const wire = openOnSimulatedTime(test);
  wire.roundTripMs = 5_000;
  assert.equal(wire.pass(30_000), 'stale');
});

it('takes a Wi-Fi portal’s page for no connection, not for being signed out', () => {
  for (const status of [200, 401])
    assert.throws(() => readAnswer(status, '<html>'), { code: 'unreachable' });
});

it('lets a release use clear text only on loopback', () => {
  const allowed = [
    'https://show.example.com',
    'http://localhost:4000',
    'http://127.0.0.1',
    'http://[::1]:80',
  ];
  const refused = [
    undefined,
    'http://show.example.com',
    'http://localhost.example.com',
    'http://localhost@example.com',
  ];
  assert.deepEqual(
    [...allowed, ...refused].filter((address) => !addressFault(address)),
    allowed
  );
});
