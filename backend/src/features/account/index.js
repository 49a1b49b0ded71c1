import { devicePatch, profilePatch } from '@wingcall/rules/account/profile.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { ACCESS } from '../../http/access.js';
import { deletionRoutes } from './deletion/routes.js';
import { createDeviceService } from './DeviceService.js';
import { legalRoutes } from './legal/routes.js';
import { createProfileService } from './ProfileService.js';

export default function createAccountFeature(context) {
  const profiles = createProfileService(context);
  const devices = createDeviceService(context);

  const rollCall = setInterval(() => {
    devices
      .markConnectedAsSeen()
      .catch((err) => context.logger.warn({ err }, 'Devices could not be marked as seen'));
  }, MINUTE_MS);

  return {
    stop: () => clearInterval(rollCall),
    routes: [
      {
        method: 'GET',
        path: '/me',
        access: ACCESS.signedIn,
        handle: ({ actor }) => profiles.get(actor.userId),
      },
      {
        method: 'PATCH',
        path: '/me',
        access: ACCESS.signedIn,
        body: profilePatch,
        handle: ({ actor, body }) => profiles.update(actor.userId, body),
      },
      {
        method: 'GET',
        path: '/devices',
        access: ACCESS.signedIn,
        handle: ({ actor }) => devices.list(actor),
      },
      {
        method: 'PATCH',
        path: '/devices/:id',
        access: ACCESS.signedIn,
        body: devicePatch,
        handle: ({ actor, params, body }) => devices.update(actor, params.id, body),
      },
      {
        method: 'DELETE',
        path: '/devices/:id',
        access: ACCESS.signedIn,
        handle: ({ actor, params }) => devices.revoke(actor, params.id),
      },
      {
        method: 'POST',
        path: '/auth/sign-out',
        access: ACCESS.signedIn,
        handle: ({ actor }) => devices.revoke(actor, actor.deviceId),
      },
      ...deletionRoutes(context),
      ...legalRoutes(context),
    ],
  };
}
