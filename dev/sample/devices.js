import { DAY_MS } from '@wingcall/rules/time.js';

const DEVICES = [
  { name: 'Prompt corner iPad', platform: 'ios', trusted: false, daysAgo: 1 },
  { name: 'Old tour phone', platform: 'android', trusted: true, daysAgo: 24 },
];

/** Imogen's other devices: one that the wings share, and one that she should revoke. */
export async function seedDevices({ context: { identity, database, clock }, people }) {
  for (const { trusted, daysAgo, ...device } of DEVICES) {
    const { deviceId } = await identity.addDevice({ userId: people.imogen.userId, ...device });
    const lastSeenAt = new Date(clock.now() - daysAgo * DAY_MS);
    await database.models.Device.update(
      { trusted, lastSeenAt, createdAt: lastSeenAt },
      { where: { id: deviceId } }
    );
  }
}
