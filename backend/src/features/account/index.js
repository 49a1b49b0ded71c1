import { displayName } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createProfileService } from './ProfileService.js';

export default function createAccountFeature(context) {
  const profiles = createProfileService(context);
  return {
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
        body: z.object({ displayName }).partial(),
        handle: ({ actor, body }) => profiles.update(actor.userId, body),
      },
    ],
  };
}
