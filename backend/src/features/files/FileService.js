import { randomUUID } from 'node:crypto';
import { Refusal } from '@wingcall/rules/errors.js';
import { canSeeFile, canUpload } from '@wingcall/rules/files/access.js';
import { mediaKindOf } from '@wingcall/rules/files/media.js';
import { files } from '@wingcall/rules/files/resources.js';
import { inspectFile } from './inspectFile.js';
import { receiveUpload } from './receiveUpload.js';

export const thumbnailKey = (storageKey) => `${storageKey}.thumbnail`;

const isDiskFull = (error) => ['ENOSPC', 'EDQUOT'].includes(error.code);

export function createFileService({ database, sync, identity, fileStore }) {
  const write = async (key, bytes) => fileStore.move((await fileStore.receive(bytes)).key, key);
  const free = (storageKey) =>
    Promise.all([storageKey, thumbnailKey(storageKey)].map(fileStore.remove));

  async function admit(actor, fields) {
    const viewer = await identity.viewerOf(actor, fields.productionId);
    if (!canUpload(viewer, fields)) throw new Refusal('forbidden');
    if (viewer.archived) throw new Refusal('archived');
    return viewer;
  }

  /**
   * Moves received bytes to their place, then has `record(values)` write the row. Unless that row
   * points to them, they are freed.
   */
  async function keep(productionId, key, { thumbnail, ...values }, record) {
    const storageKey = `${productionId}/${randomUUID()}`;
    let row;
    try {
      await fileStore.move(key, storageKey);
      if (thumbnail) await write(thumbnailKey(storageKey), thumbnail);
      row = await record(files.build({ ...values, storageKey, hasThumbnail: Boolean(thumbnail) }));
      return row;
    } finally {
      if (row?.storageKey !== storageKey) await free(storageKey);
    }
  }

  /** Sending an upload again with the same `id` answers with the first one's row. */
  async function insertOnce(change, values) {
    const earlier = values.id && (await change.find('files', values.id));
    return earlier?.uploadedBy === values.uploadedBy ? earlier : change.insert('files', values);
  }

  async function upload(call) {
    const { actor } = call;
    const { key, sizeBytes, declaredMime, fields } = await receiveUpload(call, fileStore, (early) =>
      admit(actor, early)
    );
    try {
      const viewer = await admit(actor, fields);
      const { cleaned, ...facts } = await inspectFile(fileStore.pathOf(key), {
        declaredMime,
        isPersonal: fields.purpose === 'chat',
      });
      if (cleaned) await write(key, cleaned);
      if (fields.purpose === 'track' && mediaKindOf(facts) !== 'audio')
        throw new Refusal('unplayable');
      // Whoever cancelled while the file was being read expects nothing to be kept.
      if (call.response.destroyed) throw new Refusal('upload_broken');
      const described = {
        ...fields,
        ...facts,
        sizeBytes: cleaned?.length ?? sizeBytes,
        uploadedBy: actor.userId,
      };
      return await keep(fields.productionId, key, described, (values) =>
        sync.writeFor({ ...call, viewer }, { kind: 'files' }, (change) =>
          insertOnce(change, values)
        )
      );
    } finally {
      await fileStore.remove(key);
    }
  }

  async function isGranted(viewer, file) {
    for (const grants of sync.hooksOf('files', 'grants')) {
      if (await grants(viewer, file)) return true;
    }
    return false;
  }

  return {
    keep,
    free,

    upload: (call) =>
      upload(call).catch((error) => {
        throw isDiskFull(error) ? new Refusal('server_full') : error;
      }),

    /** The file, if this person may have its content now. */
    async findFor(actor, id) {
      const [file] = await sync.tables.files.select({ id });
      if (!file) throw new Refusal('not_found');
      const viewer = await identity.viewerOf(actor, file.productionId);
      const mayHave = file.purpose === 'chat' ? isGranted : canSeeFile;
      if (await mayHave(viewer, file)) return file;
      throw new Refusal('not_found');
    },

    /** A person's chat photos are theirs. What they put in Files is the company's. */
    async erasePerson(change, userId) {
      const { productionId, transaction } = change;
      const own = { purpose: 'chat', uploadedBy: userId };
      await change.remove('files', await change.list('files', own), { keepInHistory: false });
      await database.models.HistoryEntry.destroy({
        where: { productionId, kind: 'files', audience: own },
        transaction,
      });
    },
  };
}
