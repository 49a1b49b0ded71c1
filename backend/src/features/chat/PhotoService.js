import { assertIsPhoto, isVisible } from '@wingcall/rules/chat/messages.js';
import { isInRoom } from '@wingcall/rules/chat/rooms.js';
import { groupBy } from '@wingcall/rules/collections.js';
import { Refusal, refuseField } from '@wingcall/rules/errors.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import { DAY_MS } from '@wingcall/rules/time.js';

const UNSENT_LIFE_MS = 30 * DAY_MS;

/** A photo is a `chat` file. It belongs to one message, and is seen by whoever may see that. */
export function createPhotoService({ database, sync, clock }, { blocks }) {
  const { ChatRoom, ContentReport, Message } = database.models;

  const discard = async (change, where) =>
    change.remove('files', await change.list('files', { ...where, purpose: 'chat' }), {
      keepInHistory: false,
    });

  return {
    discard,

    /** What a message stores of a photo, if this person may send it. */
    async attach(fileId, { userId, productionId }, transaction) {
      const where = { id: fileId, productionId, uploadedBy: userId, purpose: 'chat' };
      const [file] = await sync.tables.files.select(where, transaction);
      if (!file || (await Message.count({ where: { fileId }, transaction })))
        throw refuseField('fileId', 'That photo cannot be sent. Add it again.');
      assertIsPhoto(file);
      return { fileId, fileMime: file.mime };
    },

    async grants(viewer, file) {
      const message = await Message.findOne({ where: { fileId: file.id }, raw: true });
      if (!message) return file.uploadedBy === viewer.userId;
      if (isAdmin(viewer) && (await ContentReport.count({ where: { messageId: message.id } })))
        return true;
      return (
        isVisible(message) &&
        isInRoom(viewer, await ChatRoom.findByPk(message.roomId, { raw: true })) &&
        !(await blocks.idsFor(viewer)).includes(message.authorId)
      );
    },

    /** Deleting the file itself would be a way to destroy evidence. */
    async onFilesRemoving({ viewer, transaction }, files) {
      const fileId = files.filter(({ purpose }) => purpose === 'chat').map(({ id }) => id);
      if (viewer && fileId.length > 0 && (await Message.count({ where: { fileId }, transaction })))
        throw new Refusal('photo_in_chat');
    },

    async discardUnsent() {
      const unsent = await database.sql(
        `SELECT id, "productionId" FROM ${sync.tables.files.name} file
         WHERE purpose = 'chat' AND "createdAt" < $1
           AND NOT EXISTS (SELECT FROM messages WHERE "fileId" = file.id)`,
        [new Date(clock.now() - UNSENT_LIFE_MS)]
      );
      for (const [productionId, files] of groupBy(unsent, (file) => file.productionId)) {
        const id = files.map((file) => file.id);
        await sync.write({ productionId }, (change) => discard(change, { id }));
      }
    },
  };
}
