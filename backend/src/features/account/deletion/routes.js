import { oneTimeCode } from '@wingcall/rules/signIn.js';
import { z } from 'zod';
import { ACCESS } from '../../../http/access.js';
import { createDeletionService } from './DeletionService.js';
import { createErasureService } from './ErasureService.js';
import { guardSuccession } from './guardSuccession.js';

export function deletionRoutes(context) {
  const deletion = createDeletionService(context);
  const { eraseDue } = createErasureService(context);
  context.jobs.define('erase-accounts', eraseDue, { cron: '*/10 * * * *' });
  guardSuccession(context);

  return [
    {
      method: 'GET',
      path: '/me/deletion',
      access: ACCESS.signedIn,
      handle: ({ actor }) => deletion.describe(actor.userId),
    },
    {
      method: 'POST',
      path: '/me/deletion/code',
      access: ACCESS.signedIn,
      handle: ({ actor }) => deletion.sendCode(actor.userId),
    },
    {
      method: 'POST',
      path: '/me/deletion',
      access: ACCESS.signedIn,
      body: z.object({ code: oneTimeCode }),
      handle: ({ actor, body }) => deletion.request(actor.userId, body.code),
    },
    {
      method: 'DELETE',
      path: '/me/deletion',
      access: ACCESS.signedIn,
      handle: ({ actor }) => deletion.cancel(actor.userId),
    },
  ];
}
