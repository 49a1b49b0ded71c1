import { assertMayBlock } from '@wingcall/rules/chat/moderation.js';
import { Refusal } from '@wingcall/rules/errors.js';

/** A SQL array of the people blocked by the user in the given column or parameter. */
export const blockedBySql = (user) =>
  `ARRAY(SELECT "blockedId" FROM blocks WHERE "blockerId" = ${user} ORDER BY 1)`;

/** A block holds in every production, and only the blocker's own devices hear of it. */
export function createBlockService({ database, hub, clock }) {
  const { Block } = database.models;

  const list = ({ userId }) =>
    database.sql(
      `SELECT blocks.*, users."displayName" FROM blocks JOIN users ON users.id = "blockedId"
       WHERE "blockerId" = $1 ORDER BY blocks."createdAt"`,
      [userId]
    );

  async function announce(actor) {
    const blocks = await list(actor);
    await hub.sendToUsers([actor.userId], { type: 'blocks', blocks });
    return blocks;
  }

  async function assertHaveMet(userId, otherId) {
    const shared = await database.sql(
      `SELECT 1 FROM memberships own JOIN memberships other USING ("productionId")
       JOIN users ON users.id = other.id WHERE own.id = $1 AND other.id = $2 LIMIT 1`,
      [userId, otherId]
    );
    if (shared.length === 0) throw new Refusal('not_found');
  }

  return {
    list,

    idsFor: async ({ userId }) =>
      (await database.sql(`SELECT ${blockedBySql('$1')} AS ids`, [userId]))[0].ids,

    /** This and `remove` resolve to the whole list. */
    async add(actor, blockedId) {
      assertMayBlock(actor, blockedId);
      await assertHaveMet(actor.userId, blockedId);
      const block = { blockerId: actor.userId, blockedId, createdAt: new Date(clock.now()) };
      await Block.bulkCreate([block], { ignoreDuplicates: true });
      return announce(actor);
    },

    async remove(actor, blockedId) {
      await Block.destroy({ where: { blockerId: actor.userId, blockedId } });
      return announce(actor);
    },
  };
}
