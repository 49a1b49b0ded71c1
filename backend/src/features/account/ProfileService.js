import { mergeNotificationSettings } from '@wingcall/rules/account/profile.js';

export function createProfileService({ database, sync, hub }) {
  const { User, Membership } = database.models;

  const get = (userId, options) => User.findByPk(userId, { ...options, raw: true });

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

  /** Stores the patch that `patchFor(user, transaction)` gives, and tells the person's devices. */
  const change = (userId, patchFor) =>
    database.transaction(async (transaction) => {
      // The weaker lock lets the person's other writes, which may hold a production's lock, go on.
      const before = await get(userId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
      const patch = await patchFor(before, transaction);
      await User.update(patch, { where: { id: userId }, transaction });
      const user = { ...before, ...patch };
      await hub.sendToUsers([userId], { type: 'me', user }, transaction);
      return user;
    });

  return {
    get,
    change,
    update: (userId, { displayName, notificationSettings: switched = {} }) =>
      change(userId, async (user, transaction) => {
        if (displayName) await renameMember(userId, displayName, transaction);
        return {
          displayName: displayName ?? user.displayName,
          notificationSettings: mergeNotificationSettings(user.notificationSettings, switched),
        };
      }),
  };
}
