/**
 * How notifications leave Wingcall. An entry point hands in an implementation, or none.
 *
 * @typedef {object} PushGateway
 * @property {(token: string, owner: { userId: string, deviceId: string }) => Promise<void>} register
 *   Makes a device reachable under its token, in place of whoever had that token before.
 * @property {(userIds: string[], payload: PushPayload) => Promise<void>} send
 *   Notifies every registered device of these people. A rejection is retried.
 * @property {(token: string, owner: { userId: string, deviceId: string }) => Promise<void>} [unregister]
 *   Stops notifying a device that was signed out or has a new token. A rejection is retried.
 *
 * @typedef {object} PushReceiver A gateway's half on the device: the app's `pushGateway` service.
 * @property {(deviceId: string) => Promise<string>} getToken The token to `register`.
 * @property {(show: (payload: PushPayload) => void) => () => void} listen
 *   Hands over each push that the system does not show by itself. Returns the function that stops.
 *
 * @typedef {object} PushPayload
 * @property {string} id The same on each retry.
 * @property {string} kind A key of `NOTIFICATION_KINDS`.
 * @property {string} title
 * @property {string} body
 * @property {string} link The app path that a tap opens.
 * @property {string} sentAt An ISO 8601 instant.
 */

export const NOTIFICATION_KINDS = {
  approvals: {
    name: 'Sign-in approvals',
    hint: 'A new device asks to sign in',
    channels: ['push'],
  },
  showCalls: {
    name: 'Calls during a show',
    hint: 'The half, beginners and places',
    channels: ['push'],
  },
  callTimes: {
    name: 'Call times',
    hint: 'A call is set, moved or cancelled',
    channels: ['push', 'email'],
  },
  reports: { name: 'Reports', hint: 'A report is published to you', channels: ['push', 'email'] },
  notes: { name: 'Notes', hint: 'A note for you or your department', channels: ['push', 'email'] },
  chat: { name: 'Chat', hint: 'Messages and mentions', channels: ['push'] },
  moderation: { name: 'Moderation', hint: 'Reported messages, for admins', channels: ['push'] },
};

/** Settings hold only what a person changed, as `{ [kind]: { [channel]: boolean } }`. */
export const wantsNotification = (settings, kind, channel) => settings[kind]?.[channel] !== false;
