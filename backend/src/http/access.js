import { Refusal } from '@wingcall/rules/errors.js';
import { everyone, isAdmin, isEditor } from '@wingcall/rules/roles.js';

/**
 * Every route and socket frame names one of these. The last three find the production in
 * `productionId`, or ask the route's own `productionOf`, and hand the handler a `viewer`.
 */
export const ACCESS = {
  anyone: { name: 'anyone' },
  signedIn: { name: 'signedIn', needsDevice: true },
  member: { name: 'member', needsDevice: true, allows: everyone },
  editor: { name: 'editor', needsDevice: true, allows: isEditor },
  admin: { name: 'admin', needsDevice: true, allows: isAdmin },
};

export function assertHasPolicy(label, { access }) {
  if (!Object.values(ACCESS).includes(access)) throw new Error(`${label} has no access policy`);
}

export function admit(access, viewer) {
  if (!access.allows(viewer)) throw new Refusal('forbidden');
  return viewer;
}

export const bearerToken = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
