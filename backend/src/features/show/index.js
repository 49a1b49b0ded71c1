import { Refusal } from '@wingcall/rules/errors.js';
import { companyCallHooks } from './companyCalls.js';
import { showFrames } from './frames.js';
import { createPresence } from './presence.js';
import { showRoutes } from './routes.js';
import { createRunService } from './RunService.js';
import { createSessionRecords } from './sessionRecords.js';
import { createShowRooms } from './showRooms.js';
import { createShowService } from './ShowService.js';

export default function createShowFeature(context) {
  const { sync, bus, hub } = context;
  const records = createSessionRecords(context);
  const rooms = createShowRooms(context, records);
  const shows = createShowService(context, { records, rooms });
  const presence = createPresence(context, { rooms, records, shows });

  sync.hook('company-calls', companyCallHooks(context));
  sync.hook('runsheets', {
    async removing(change, runsheets) {
      const live = await change.list('sessions', {
        runsheetId: runsheets.map(({ id }) => id),
        endedAt: null,
      });
      if (live.length > 0) throw new Refusal('show_is_live');
    },
  });

  bus.subscribe('access-changed', async ({ productionId, userId }) => {
    for (const connection of hub.inChannel(`user:${userId}`)) {
      const seat = rooms.of(connection)?.seats.get(connection);
      if (seat?.viewer.productionId !== productionId) continue;
      await connection.viewerOf(productionId).then(
        (viewer) => (seat.viewer = viewer),
        () => rooms.leave(connection)
      );
    }
  });

  return {
    routes: showRoutes({ sync, shows, presence, runs: createRunService(context, records) }),
    frames: showFrames({ rooms, records, shows, presence }),
    stop: presence.stop,
  };
}
