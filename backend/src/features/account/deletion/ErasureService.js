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

  /** Each feature's `erasing` hook removes its own part, and then the member's row goes. */
  async function eraseMember(change, userId) {
    for (const erase of sync.hooksOf('members', 'erasing')) await erase(change, userId);
    for (const kind of ['conflicts', 'members'])
      await change.remove(kind, await change.list(kind, { userId }), { keepInHistory: false });
  }

  async function erase({ id, email }) {
    await devices.revokeAll(id);
    // By address, which also finds the invitations that they never took up.
    for (const { productionId, userId } of await Membership.findAll({ where: { email } }))
      await sync.write({ productionId }, (change) => eraseMember(change, userId));
    await HistoryEntry.destroy({
      where: { kind: 'members', [Op.or]: [{ rowId: id }, { values: { email } }] },
    });
    await notifier.withdraw(id);
    await User.destroy({ where: { id } });
  }

  return {
    async eraseDue() {
      const deletionRequestedAt = { [Op.lte]: new Date(clock.now() - GRACE_MS) };
      for (const user of await User.findAll({ where: { deletionRequestedAt }, raw: true }))
        await erase(user).catch((err) => logger.error({ err }, 'An account could not be erased'));
    },
  };
}
