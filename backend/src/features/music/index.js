import { DAY_MS } from '@wingcall/rules/time.js';
import { ACCESS } from '../../http/access.js';
import {
  followFiles,
  followReplacedAudio,
  noteLeaving,
  prepareTrack,
  removeForGood,
  removeUnusedAudio,
} from './TrackService.js';

// A device that lost its connection just after the upload still has the track in its outbox.
const WAIT_FOR_TRACK_MS = 7 * DAY_MS;

const idsOf = (rows) => rows.map(({ id }) => id);

const forgetChoices = (change, userId) => removeForGood(change, 'download-choices', { userId });

/** Numbers, tracks and download choices use the common routes. These are their consequences. */
export default function createMusicFeature({ sync, jobs }) {
  jobs.define('remove-unused-audio', async ({ fileId }) => {
    const [file] = await sync.tables.files.select({ id: fileId });
    if (!file) return;
    await sync.write({ productionId: file.productionId }, (change) =>
      removeUnusedAudio(change, [fileId])
    );
  });

  sync.hook('files', {
    async written(change, pairs) {
      const later = { transaction: change.transaction, delayMs: WAIT_FOR_TRACK_MS };
      for (const { before, row } of pairs) {
        if (!before && row.purpose === 'track')
          await jobs.add('remove-unused-audio', { fileId: row.id }, later);
      }
      await followFiles(
        change,
        pairs.filter(({ before }) => before).map(({ row }) => row)
      );
    },
    removing(change, files) {
      noteLeaving(change, 'files', files);
      return removeForGood(change, 'tracks', { fileId: idsOf(files) });
    },
  });

  sync.hook('tracks', {
    prepare: prepareTrack,
    written: followReplacedAudio,
    removing(change, tracks) {
      noteLeaving(change, 'tracks', tracks);
      return removeUnusedAudio(
        change,
        tracks.map(({ fileId }) => fileId)
      );
    },
  });

  sync.hook('numbers', {
    async removing(change, numbers) {
      await removeForGood(change, 'tracks', { numberId: idsOf(numbers) });
      await removeForGood(change, 'download-choices', { numberId: idsOf(numbers) });
    },
  });

  sync.hook('download-choices', {
    async prepare(change, { values }) {
      const { userId, numberId } = values;
      if (numberId) await change.load('numbers', numberId);
      await removeForGood(change, 'download-choices', { userId, ...(numberId && { numberId }) });
      return values;
    },
  });

  sync.hook('members', { erasing: forgetChoices });

  // It works in an archived production too, since that is when people want their space back.
  const removeDownloads = {
    method: 'DELETE',
    path: '/productions/:productionId/download-choices',
    access: ACCESS.member,
    handle: (call) =>
      sync.writeFor(call, { evenIfArchived: true }, (change) =>
        forgetChoices(change, call.viewer.userId)
      ),
  };
  return { routes: [removeDownloads] };
}
