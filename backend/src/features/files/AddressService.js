import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '@wingcall/rules/errors.js';
import { HOUR_MS } from '@wingcall/rules/time.js';

// Long enough to watch the recording of a whole show.
const LIFETIME_MS = 4 * HOUR_MS;

/**
 * Addresses for players and pictures, which cannot send a header. One stands in for a device's
 * token, for one file. It grants nothing itself: the file is authorised at each use.
 */
export function createAddressService({ database, identity, clock }) {
  const sign = (deviceId, fileId, expires) => identity.sign('media', deviceId, fileId, expires);

  return {
    issue({ deviceId }, fileId) {
      const expires = clock.now() + LIFETIME_MS;
      const signature = sign(deviceId, fileId, expires);
      const query = new URLSearchParams({ deviceId, expires, signature });
      return {
        fileId,
        content: `/media/${fileId}/content?${query}`,
        thumbnail: `/media/${fileId}/thumbnail?${query}`,
        expiresAt: new Date(expires).toISOString(),
      };
    },

    async actorOf(fileId, { deviceId, expires, signature = '' }) {
      const expected = Buffer.from(sign(deviceId, fileId, Number(expires)));
      const given = Buffer.from(String(signature));
      if (given.length !== expected.length || !timingSafeEqual(given, expected))
        throw new Refusal('signed_out');
      if (clock.now() > expires) throw new Refusal('address_expired');
      const device = await database.models.Device.findByPk(deviceId, { raw: true });
      if (!device) throw new Refusal('signed_out');
      return { userId: device.userId, deviceId };
    },
  };
}
