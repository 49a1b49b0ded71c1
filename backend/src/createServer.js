import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { FEATURES } from './features/index.js';
import { createApp } from './http/createApp.js';
import { createBus } from './realtime/bus.js';
import { createHub } from './realtime/hub.js';
import { serveSockets } from './realtime/serveSockets.js';
import { createIdentityService } from './services/IdentityService.js';
import { createJobService } from './services/JobService.js';
import { createNotifier } from './services/notifier.js';
import { createRateLimitService } from './services/RateLimitService.js';
import { createSync } from './sync/createSync.js';

const FINISH_REQUESTS_MS = 5_000;
const SLOWEST_UPLOAD_MS = 2 * 60 * 60 * 1000;

/**
 * Builds the server from `{ settings, logger, database, clock, mailSender, fileStore }`, with an
 * optional `pushGateway`, `webRoot` and `extraFeatures`. Closing it closes them.
 */
export async function createServer({ extraFeatures = [], ...handedIn }) {
  const context = { pushGateway: null, ...handedIn };
  context.bus = await createBus(context);
  context.jobs = createJobService(context);
  context.limits = createRateLimitService(context);
  context.identity = createIdentityService(context);
  context.notifier = createNotifier(context);
  context.sync = createSync(context);
  context.hub = createHub(context);

  const features = [...FEATURES, ...extraFeatures].map((createFeature) => createFeature(context));
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const frames = features.flatMap((feature) => feature.frames ?? []);
  await context.jobs.start();

  const app = createApp(context, routes);
  const { tls } = context.settings;
  const listener = tls ? https.createServer(tls, app) : http.createServer(app);
  listener.requestTimeout = SLOWEST_UPLOAD_MS;
  const sockets = serveSockets(context, listener, frames);

  async function shutDown() {
    const cutOff = setTimeout(() => listener.closeAllConnections(), FINISH_REQUESTS_MS);
    await Promise.all([new Promise((resolve) => listener.close(resolve)), sockets.close()]);
    clearTimeout(cutOff);
    await Promise.all(features.map((feature) => feature.stop?.()));
    await context.jobs.stop();
    await context.bus.close();
    context.mailSender.close();
    await context.database.close();
  }

  let closing;
  return {
    context,
    routes,
    frames,
    /** Resolves to the port, which matters when 0 asked for any free one. */
    async listen(port, host) {
      await once(listener.listen(port, host), 'listening');
      return listener.address().port;
    },
    close: () => (closing ??= shutDown()),
  };
}
