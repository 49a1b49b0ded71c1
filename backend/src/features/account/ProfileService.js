export function createProfileService({ database, sync, hub }) {
  const { User, Membership } = database.models;

  const get = (userId, transaction) => User.findByPk(userId, { transaction, raw: true });

  async function renameMember(userId, displayName, transaction) {
    // Locks are taken in one order, so that two renames cannot deadlock.
    const memberships = await Membership.findAll({
      where: { id: userId },
      order: ['productionId'],
      transaction,
      raw: true,
    });
    for (const { productionId } of memberships) {
      await sync.write({ productionId, transaction }, async (change) =>
        change.update('members', await change.load('members', userId), { displayName })
      );
    }
  }

  return {
    get,
    update: (userId, patch) =>
      database.transaction(async (transaction) => {
        await User.update(patch, { where: { id: userId }, transaction });
        if (patch.displayName) await renameMember(userId, patch.displayName, transaction);
        const user = await get(userId, transaction);
        await hub.sendToUsers([userId], { type: 'me', user }, transaction);
        return user;
      }),
  };
}
