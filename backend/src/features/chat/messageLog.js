import { quoteOf } from '@wingcall/rules/chat/messages.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { fold } from '@wingcall/rules/runsheets/search.js';

const COLUMNS = `
  id, "productionId", "roomId", "authorId", position, revision, state, text, "fileId", "fileMime",
  "mentionIds", reactions, "createdAt", "editedAt",
  (SELECT to_json(quoted) FROM messages quoted WHERE quoted.id = messages."replyToId") AS quote`;

const LAST_POSITION = 2 ** 31 - 1;

const withSearchText = (values) =>
  'text' in values ? { ...values, searchText: fold(values.text) } : values;

const containing = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/**
 * Stores and reads messages. It does not authorise, and what it returns must pass through
 * `presentMessages` before it reaches anyone.
 */
export function createMessageLog({ database, bus }) {
  const { Message } = database.models;

  async function read(statement, bind, transaction) {
    const rows = await database.sql(statement, bind, transaction);
    return rows.map((row) => ({ ...row, quote: row.quote && quoteOf(row.quote) }));
  }

  const where = (condition, bind, transaction) =>
    read(`SELECT ${COLUMNS} FROM messages WHERE ${condition}`, bind, transaction);

  const find = async (id, transaction) => (await where('id = $1', [id], transaction))[0];

  return {
    find,

    /**
     * Locks a production's chat until the transaction ends, so that revisions are in commit order.
     * Whoever also needs the production's own lock takes that first.
     */
    async takeTurn({ productionId, transaction }) {
      const [counter] = await database.sql(
        'UPDATE chat_counters SET revision = revision + 1 WHERE id = $1 RETURNING revision',
        [productionId],
        transaction
      );
      if (!counter) throw new Refusal('not_found');
      await bus.publish('chat-changed', { productionId, ...counter }, transaction);
      return { productionId, transaction, ...counter };
    },

    async append({ productionId, revision, transaction }, values) {
      const row = { ...withSearchText(values), productionId, revision, position: revision };
      await Message.create(row, { transaction, returning: false });
      return find(row.id, transaction);
    },

    /** Replies quote a message, so they count as changed when its words or state do. */
    async revise({ revision, transaction }, id, patch) {
      await Message.update({ ...withSearchText(patch), revision }, { where: { id }, transaction });
      if ('text' in patch || 'state' in patch)
        await Message.update({ revision }, { where: { replyToId: id }, transaction });
      return find(id, transaction);
    },

    /** The last `limit` of each room, oldest first. */
    latest: (roomIds, { blockedIds, limit, before = LAST_POSITION }) =>
      read(
        `SELECT found.* FROM unnest($1::uuid[]) AS room, LATERAL (
           SELECT ${COLUMNS} FROM messages
           WHERE "roomId" = room AND position < $2 AND "authorId" <> ALL ($3::uuid[])
           ORDER BY position DESC LIMIT $4
         ) AS found ORDER BY position`,
        [roomIds, before, blockedIds, limit]
      ),

    /** Visible messages that hold all the words, newest first. */
    matching: (productionId, words, { roomIds, blockedIds, limit, before = LAST_POSITION }) =>
      where(
        `"productionId" = $1 AND position < $2 AND "roomId" = ANY ($3::uuid[]) AND state = 'visible'
         AND "authorId" <> ALL ($4::uuid[]) AND "searchText" LIKE ALL ($5::text[])
         ORDER BY position DESC LIMIT $6`,
        [productionId, before, roomIds, blockedIds, words.map(containing), limit]
      ),

    following: (roomId, { blockedIds, limit, after, before = LAST_POSITION }) =>
      where(
        `"roomId" = $1 AND position > $2 AND position < $3 AND "authorId" <> ALL ($4::uuid[])
         ORDER BY position LIMIT $5`,
        [roomId, after, before, blockedIds, limit]
      ),

    changedSince: (productionId, revision, { roomIds = null, limit = null } = {}) =>
      where(
        `"productionId" = $1 AND revision > $2 AND ($3::uuid[] IS NULL OR "roomId" = ANY ($3))
         ORDER BY revision LIMIT $4`,
        [productionId, revision, roomIds, limit]
      ),
  };
}
