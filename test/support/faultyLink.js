import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of one of our own servers, whose link can be cut, silenced or slowed. */
export async function startFaultyLink(targetUrl) {
  const sockets = new Set();
  let mode = 'up';
  let delayMs = 0;
  let targetPort = new URL(targetUrl).port;

  function relay(from, to, isReply) {
    sockets.add(from);
    const later = (action) => (delayMs ? setTimeout(action, delayMs) : action());
    from.on('data', (chunk) => {
      if (mode === 'up' || (mode === 'losing replies' && !isReply)) later(() => to.write(chunk));
      else if (mode === 'losing replies') to.destroy();
    });
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      if (mode !== 'silent') later(() => to.destroy());
    });
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    if (mode === 'cut') return client.destroy();
    const upstream = connect({ port: targetPort, host: '127.0.0.1', noDelay: true });
    relay(client, upstream, false);
    relay(upstream, client, true);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const dropAll = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: `http://localhost:${proxy.address().port}`,
    /** Connections close and new ones are refused. */
    cut() {
      mode = 'cut';
      dropAll();
    },
    /** Nothing arrives and nothing closes, as in airplane mode. */
    silence: () => void (mode = 'silent'),
    /** Requests arrive, and their connections break before the answer. */
    loseReplies: () => void (mode = 'losing replies'),
    delay: (eachWayMs) => void (delayMs = eachWayMs),
    pointAt: (url) => void (targetPort = new URL(url).port),
    restore() {
      if (mode === 'silent') dropAll();
      mode = 'up';
    },
    close() {
      proxy.close();
      dropAll();
    },
  };
}
