export const SOCKET_PATH = '/realtime';
export const SOCKET_PROTOCOL = 'wingcall.v1';
export const BEARER_PROTOCOL_PREFIX = 'bearer.';

/** The close code that tells a device that it was signed out or revoked. */
export const CLOSE_SIGNED_OUT = 4401;

export const HEARTBEAT = {
  everyMs: 1_200,
  /** Measured from when the last answered ping was sent, so a slow link counts as stale too. */
  staleAfterMs: 3_500,
  /** After this much silence the socket is given up. */
  deadAfterMs: 12_000,
};

/** Clear text is allowed only where it never leaves the machine. */
export const isLoopback = (host) => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
