import { GRACE_MS } from '@wingcall/rules/account/deletion.js';
import { Op } from 'sequelize';
import { createDeviceService } from '../DeviceService.js';

/**
 * Erases people whose days of grace are up. Every step can be repeated, and the user's row goes
 * last, so the next run finishes an erasure that was cut short.
 */
export function createErasureService(context) {
  const { database, sync, notifier, clock, logger } = context;
  const { User, Membership, HistoryEntry } = database.models;
  const devices = createDeviceService(context);

  /** Each feature's `erasing` hook removes its own part. What sync itself keeps is removed here. */
  async function eraseFromProduction(change, userId) {
    const { productionId, transaction } = change;
    for (const erase of sync.hooksOf('members', 'erasing')) await erase(change, userId);
    for (const kind of ['conflicts', 'members'])
      await change.remove(kind, await change.list(kind, { userId }), { keepInHistory: false });
    await HistoryEntry.destroy({
      where: { productionId, kind: 'members', rowId: userId },
      transaction,
    });
  }

  async function erase({ id: userId }) {
    await devices.revokeAll(userId);
    for (const { productionId } of await Membership.findAll({ where: { id: userId }, raw: true }))
      await sync.write({ productionId }, (change) => eraseFromProduction(change, userId));
    await notifier.withdraw(userId);
    await User.destroy({ where: { id: userId } });
  }

  return {
    async eraseDue() {
      const deletionRequestedAt = { [Op.lte]: new Date(clock.now() - GRACE_MS) };
      for (const user of await User.findAll({ where: { deletionRequestedAt }, raw: true }))
        await erase(user).catch((err) => logger.error({ err }, 'An account could not be erased'));
    },
  };
}
