import { isLoopback } from '@wingcall/rules/link.js';

/** Why a release must not talk to this address, or null if it may. */
export function addressFault(address) {
  const [, scheme, host] =
    /^(https?):\/\/(\[[^\]]+\]|[^/:@]+)(?::\d+)?\/?$/.exec(address ?? '') ?? [];
  if (!scheme)
    return 'This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.';
  if (scheme === 'https' || isLoopback(host)) return null;
  return 'Wingcall only talks to its server over https://, so that nobody on the network can listen in.';
}
