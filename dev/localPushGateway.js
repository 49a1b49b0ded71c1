import { ACCESS } from '@wingcall/backend/src/http/access.js';

const MOST_WAITING = 50;

/** A `PushGateway` with no vendor: it fills an inbox for each device, which the dev app polls. */
export function createLocalPushGateway({ onSend } = {}) {
  const inboxes = new Map();

  const gateway = {
    async register(token, { userId, deviceId }) {
      inboxes.set(deviceId, { waiting: [], ...inboxes.get(deviceId), userId, token });
    },
    async unregister(token, { deviceId }) {
      if (inboxes.get(deviceId)?.token === token) inboxes.delete(deviceId);
    },
    async send(userIds, payload) {
      for (const inbox of inboxes.values()) {
        if (userIds.includes(inbox.userId))
          inbox.waiting = [...inbox.waiting, payload].slice(-MOST_WAITING);
      }
      onSend?.(userIds, payload);
    },
  };

  const collect = {
    method: 'POST',
    path: '/dev/push-inbox',
    access: ACCESS.signedIn,
    async handle({ actor }) {
      // Inboxes are lost when the dev server restarts, so polling registers again.
      if (!inboxes.has(actor.deviceId)) await gateway.register(actor.deviceId, actor);
      return inboxes.get(actor.deviceId).waiting.splice(0);
    },
  };
  return { pushGateway: gateway, extraFeatures: [() => ({ routes: [collect] })] };
}
