import { omit } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';

/** A person's signed-in devices, and their registration with the push gateway. */
export function createDeviceService({ database, bus, hub, notifier, clock }) {
  const { Device } = database.models;

  const present = (device, { deviceId }) => ({
    ...omit(device, ['tokenHash']),
    current: device.id === deviceId,
  });

  async function changePushToken(device, pushToken, transaction) {
    if (device.pushToken === pushToken) return;
    await notifier.unregister(device, transaction);
    if (!pushToken) return;
    // A phone that was signed out while offline left its token on a device that is still listed.
    await Device.update({ pushToken: null }, { where: { pushToken }, transaction });
  }

  /** Signs out the devices that match, closes their sockets, and resolves to their number. */
  const revokeWhere = (where) =>
    database.transaction(async (transaction) => {
      const devices = await Device.findAll({ where, lock: true, transaction, raw: true });
      await Device.destroy({ where, transaction });
      for (const device of devices) {
        await notifier.unregister(device, transaction);
        await bus.publish('device-revoked', { deviceId: device.id }, transaction);
      }
      return devices.length;
    });

  return {
    async list(actor) {
      const devices = await Device.findAll({
        where: { userId: actor.userId },
        order: [['lastSeenAt', 'DESC']],
        raw: true,
      });
      return devices.map((device) => present(device, actor));
    },

    async update(actor, id, patch) {
      if (patch.trusted && !(await Device.findByPk(actor.deviceId))?.trusted) {
        throw new Refusal('untrusted_device', {
          message: 'Switch this on from a trusted device, or sign in again on this one.',
        });
      }
      const updated = await database.transaction(async (transaction) => {
        const where = { id, userId: actor.userId };
        const device = await Device.findOne({ where, lock: true, transaction, raw: true });
        if (!device) throw new Refusal('not_found');
        if ('pushToken' in patch) await changePushToken(device, patch.pushToken, transaction);
        await Device.update(patch, { where, transaction });
        return { ...device, ...patch };
      });
      if (patch.pushToken) await notifier.register(updated);
      return present(updated, actor);
    },

    async revoke({ userId }, id) {
      if ((await revokeWhere({ id, userId })) === 0) throw new Refusal('not_found');
    },

    revokeAll: (userId) => revokeWhere({ userId }),

    /** A device that only follows a show makes no requests, yet is in use. */
    async markConnectedAsSeen() {
      const id = [...hub.connections].map(({ deviceId }) => deviceId);
      if (id.length > 0)
        await Device.update({ lastSeenAt: new Date(clock.now()) }, { where: { id } });
    },
  };
}
