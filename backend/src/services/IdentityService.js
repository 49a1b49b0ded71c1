import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '@wingcall/rules/errors.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';

export const newSecret = () => randomBytes(32).toString('base64url');
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

/** Turns a token into a device, and a device into a member of a production. */
export function createIdentityService({ database, clock, settings }) {
  const { Device } = database.models;

  return {
    /** A keyed hash, for values that are short enough to guess or must not be forged. */
    sign: (...parts) =>
      createHmac('sha256', settings.appSecret).update(JSON.stringify(parts)).digest('base64url'),

    /** Signs a device in. Resolves to `{ token, deviceId }`; the token is stored only as a hash. */
    async addDevice({ userId, name, platform }, transaction) {
      const token = newSecret();
      const deviceId = randomUUID();
      const now = new Date(clock.now());
      await Device.create(
        {
          id: deviceId,
          userId,
          name,
          platform,
          tokenHash: hashSecret(token),
          createdAt: now,
          lastSeenAt: now,
        },
        { transaction }
      );
      return { token, deviceId };
    },

    /** Resolves to the actor: `{ userId, deviceId }`. */
    async authenticate(token = '') {
      const [device] = await database.prepared(
        'SELECT id, "userId", "lastSeenAt" FROM devices WHERE "tokenHash" = $1',
        [hashSecret(token)]
      );
      if (!device) throw new Refusal('signed_out');
      if (clock.now() - device.lastSeenAt > MINUTE_MS) {
        await Device.update({ lastSeenAt: new Date(clock.now()) }, { where: { id: device.id } });
      }
      return { userId: device.userId, deviceId: device.id };
    },

    async signedOutAmong(deviceIds) {
      const statement = `SELECT id FROM unnest($1::uuid[]) AS given (id)
        WHERE NOT EXISTS (SELECT FROM devices WHERE devices.id = given.id)`;
      return (await database.sql(statement, [deviceIds])).map(({ id }) => id);
    },

    /** Resolves to the viewer: the actor with `productionId`, `role`, `departments` and `archived`. */
    async viewerOf({ userId, deviceId }, productionId, transaction) {
      const [membership] = await database.prepared(
        `SELECT role, departments, "accessSeq", (SELECT archived FROM productions WHERE id = $1)
         FROM memberships
         WHERE "productionId" = $1 AND id = $2 AND status = 'active'`,
        [productionId, userId],
        transaction
      );
      if (!membership) throw new Refusal('not_found');
      return { userId, deviceId, productionId, ...membership };
    },
  };
}
