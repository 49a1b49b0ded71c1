import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { createAccountServices } from './account/index.js';
import { createApiService } from './ApiService.js';
import { createClockService } from './ClockService.js';
import { device } from './DeviceService';
import { createFileServices } from './files/index.js';
import { keyValueStore } from './KeyValueService';
import { createLinkService } from './LinkService';
import { createNetworkService } from './NetworkService';
import { createPresenterService } from './PresenterService.js';
import { createShowServices } from './show/index.js';
import { createSocketService } from './SocketService.js';
import { storageLock } from './StorageLockService';
import { createStorageService } from './StorageService.js';
import { createTouchFeedbackService } from './TouchFeedbackService.js';
import { vault } from './VaultService';

/** The real services. An import without `.js` has a `.web.js` counterpart for browsers. */
export function createServices({ apiUrl }) {
  const clock = createClockService();
  const api = createApiService({ apiUrl });
  const core = {
    api,
    clock,
    device,
    vault,
    storageLock,
    newId: randomUUID,
    copyText: setStringAsync,
    socket: createSocketService({ apiUrl, clock }),
    storage: createStorageService(keyValueStore),
    network: createNetworkService(),
    links: createLinkService({ apiUrl: api.baseUrl }),
    haptics: createTouchFeedbackService(),
    presenter: createPresenterService(),
    pushGateway: null,
  };
  return {
    ...core,
    ...createShowServices(core),
    ...createFileServices(core),
    ...createAccountServices(core),
  };
}
