import { id, setOf } from '@wingcall/rules/schemas.js';
import { HOUR_MS } from '@wingcall/rules/time.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createAddressService } from './AddressService.js';
import { createFileService } from './FileService.js';
import { FILE_PARTS } from './sendFile.js';

const ABANDONED_AFTER_MS = 3 * HOUR_MS;

export default function createFilesFeature(context) {
  const { sync, jobs, fileStore, clock } = context;
  const files = createFileService(context);
  const addresses = createAddressService(context);

  jobs.define('free-files', async ({ storageKeys }) => {
    for (const storageKey of storageKeys) await files.free(storageKey);
  });
  jobs.define('remove-production-files', ({ productionId }) =>
    fileStore.remove(id.parse(productionId))
  );
  jobs.define(
    'remove-abandoned-uploads',
    () => fileStore.removeAbandoned(clock.now() - ABANDONED_AFTER_MS),
    { cron: '37 * * * *' }
  );

  sync.hook('files', {
    removing: ({ transaction }, rows) =>
      jobs.add('free-files', { storageKeys: rows.map((row) => row.storageKey) }, { transaction }),
  });
  sync.hook('members', { erasing: files.erasePerson });

  const partRoutes = Object.entries(FILE_PARTS).flatMap(([part, send]) => {
    const sendTo = async (actor, { params, response }) =>
      send(response, fileStore, await files.findFor(actor, params.id));
    return [
      {
        method: 'GET',
        path: `/files/:id/${part}`,
        access: ACCESS.signedIn,
        streams: true,
        handle: (call) => sendTo(call.actor, call),
      },
      {
        method: 'GET',
        path: `/media/:id/${part}`,
        access: ACCESS.anyone,
        streams: true,
        handle: async (call) =>
          sendTo(await addresses.actorOf(call.params.id, call.request.query), call),
      },
    ];
  });

  return {
    routes: [
      {
        method: 'POST',
        path: '/files',
        access: ACCESS.signedIn,
        status: 201,
        handle: files.upload,
      },
      {
        method: 'POST',
        path: '/files/addresses',
        access: ACCESS.signedIn,
        body: z.object({ fileIds: setOf(id, 500) }),
        handle: ({ actor, body }) => body.fileIds.map((fileId) => addresses.issue(actor, fileId)),
      },
      ...partRoutes,
    ],
  };
}
