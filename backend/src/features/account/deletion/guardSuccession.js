import { Refusal } from '@wingcall/rules/errors.js';
import { isAdmin } from '@wingcall/rules/roles.js';

const stepsDown = ({ before, row }) =>
  before && isAdmin(before) && (before.role !== row.role || before.status !== row.status);

/** Keeps a production from coming to depend on someone whose data is about to be deleted. */
export function guardSuccession({ database, sync }) {
  async function areAllLeaving(userIds, { transaction }) {
    const where = { id: userIds, deletionRequestedAt: null };
    return userIds.length > 0 && (await database.models.User.count({ where, transaction })) === 0;
  }

  sync.hook('productions', {
    // The owner's foreign key has by now waited for any deletion request that was being made.
    async written(change, [{ before, row }]) {
      if (before?.ownerId === row.ownerId || !(await areAllLeaving([row.ownerId], change))) return;
      throw new Refusal('deletion_pending', {
        message: before
          ? undefined
          : 'Your data is about to be deleted. Cancel that in Account to create a production.',
      });
    },
  });

  sync.hook('members', {
    async written(change, pairs) {
      if (!pairs.some(stepsDown)) return;
      const admins = await change.list('members', { role: 'admin', status: 'active' });
      const adminIds = admins.map(({ userId }) => userId);
      if (await areAllLeaving(adminIds, change)) throw new Refusal('last_admin');
    },
  });
}
