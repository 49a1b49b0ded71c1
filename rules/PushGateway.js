/**
 * How notifications leave Wingcall. An entry point hands in an implementation, or none.
 *
 * @typedef {object} PushGateway
 * @property {(token: string, owner: { userId: string, deviceId: string }) => Promise<void>} register
 *   Makes a device reachable under its token.
 * @property {(userIds: string[], payload: PushPayload) => Promise<void>} send
 *   Notifies every registered device of these people. A rejection is retried.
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
  approvals: { name: 'Sign-in approvals', channels: ['push'] },
  showCalls: { name: 'Calls during a show', channels: ['push'] },
  callTimes: { name: 'Call times', channels: ['push', 'email'] },
  reports: { name: 'Reports', channels: ['push', 'email'] },
  notes: { name: 'Notes', channels: ['push', 'email'] },
  chat: { name: 'Chat', channels: ['push'] },
  moderation: { name: 'Moderation', channels: ['push'] },
};

/** Settings hold only what a person changed, as `{ [kind]: { [channel]: boolean } }`. */
export const wantsNotification = (settings, kind, channel) => settings[kind]?.[channel] !== false;
