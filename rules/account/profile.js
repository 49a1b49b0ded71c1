import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { NOTIFICATION_KINDS } from '../PushGateway.js';
import { displayName, line } from '../schemas.js';

const PUSH_TOKEN_CHARS = 2_000;

const someOf = (entries) => z.strictObject(Object.fromEntries(entries)).partial();

const notificationSettings = someOf(
  Object.entries(NOTIFICATION_KINDS).map(([kind, { channels }]) => [
    kind,
    someOf(channels.map((channel) => [channel, z.boolean()])),
  ])
);

export const profilePatch = z.object({ displayName, notificationSettings }).partial();

export const devicePatch = z
  .object({
    name: line(LIMITS.nameChars, { required: true }),
    trusted: z.boolean(),
    pushToken: line(PUSH_TOKEN_CHARS, { required: true }).nullable(),
  })
  .partial();

/** A patch names only the switches that changed, so that two devices do not undo each other. */
export function mergeNotificationSettings(settings, patch) {
  const merged = { ...settings };
  for (const [kind, channels] of Object.entries(patch))
    merged[kind] = { ...settings[kind], ...channels };
  return merged;
}
