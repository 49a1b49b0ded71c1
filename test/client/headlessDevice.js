import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { createApiService } from '../../app/src/services/ApiService.js';
import { createClockService } from '../../app/src/services/ClockService.js';
import { createSocketService } from '../../app/src/services/SocketService.js';
import { createStorageService } from '../../app/src/services/StorageService.js';
import { assemble } from '../../app/src/stores/assemble.js';
import { createFeedbackStore } from '../../app/src/stores/feedbackStore.js';
import { createKeptStore } from '../../app/src/stores/keptStore.js';
import { showStores } from '../../app/src/stores/show/index.js';
import { createEditor } from '../../app/src/stores/sync/createEditor.js';
import { syncStores } from '../../app/src/stores/sync/index.js';
import { eventually } from '../support/eventually.js';
import { startFaultyLink } from '../support/faultyLink.js';
import { createMemoryStore } from '../support/memoryStore.js';

const kept =
  (name) =>
  ({ storage }) =>
    createKeptStore(storage.within(name));

/** The app's own services and stores without its screens, on a link that a test can break. */
export async function startDevice(server, person, productionId, { clockErrorMs = 0 } = {}) {
  const link = await startFaultyLink(server.url);
  const disk = createMemoryStore();
  const { userId, token } = person;
  let stop;

  async function launch() {
    const clock = createClockService({ deviceNow: () => Date.now() + clockErrorMs });
    const services = {
      clock,
      newId: randomUUID,
      api: createApiService({ apiUrl: link.url }),
      socket: createSocketService({ apiUrl: link.url, clock, Socket: WebSocket }),
      network: { onMaybeBack() {} },
    };
    services.api.setToken(token);
    const { stores, load, start } = assemble(
      {
        feedback: createFeedbackStore,
        preferences: kept('preferences'),
        drafts: kept('drafts'),
        ...syncStores,
        ...showStores,
      },
      {
        services,
        userId,
        storage: createStorageService(disk),
        stores: { auth: { getState: () => person } },
      }
    );
    Object.assign(device, {
      services,
      state: (name) => stores[name].getState(),
      editor: createEditor({ services, stores, productionId, userId }),
    });
    await load();
    stop = start();
    await eventually(() => device.view()?.cursor);
  }

  const device = {
    link,
    disk,
    view: () => device.state('views')[productionId],
    rows: (kind) => [...device.view().tables[kind].values()],
    run: (sessionId) => device.state('runs').runs[sessionId],

    restart() {
      stop();
      return launch();
    },

    async reconnect() {
      link.restore();
      device.services.socket.nudge();
      device.state('outbox').retryNow();
      await eventually(
        () => device.state('link').isLive && device.state('outbox').waiting.length === 0
      );
    },

    async sit(session, departments = []) {
      device.state('seat').wish(session, { departments });
      await eventually(() => device.state('seat').sessionId === session.id);
    },

    close() {
      stop();
      link.close();
    },
  };

  await launch();
  await eventually(() => device.state('link').lastHeardAt());
  return device;
}
