import { inviteCode } from '@wingcall/rules/productions/inviteCode.js';
import { productions as resource } from '@wingcall/rules/productions/resources.js';
import { id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { renewInviteCode } from './inviteCodes.js';
import { createOwnershipService } from './OwnershipService.js';
import { createProductionService } from './ProductionService.js';

export default function createProductionsFeature(context) {
  const { sync } = context;
  const productions = createProductionService(context);
  const ownership = createOwnershipService(context);
  sync.hook('productions', {
    prepare: productions.prepare,
    written: productions.announceReopening,
  });

  return {
    routes: [
      {
        method: 'GET',
        path: '/productions',
        access: ACCESS.signedIn,
        handle: ({ actor }) => productions.listFor(actor),
      },
      {
        method: 'POST',
        path: '/productions',
        access: ACCESS.signedIn,
        status: 201,
        body: resource.createSchema.extend({ id: id.optional() }),
        handle: ({ actor, body }) => productions.create(actor, body),
      },
      {
        method: 'POST',
        path: '/productions/join',
        access: ACCESS.signedIn,
        body: z.object({ inviteCode }),
        handle: ({ actor, body }) => productions.join(actor, body.inviteCode),
      },
      {
        method: 'GET',
        path: '/productions/:productionId',
        access: ACCESS.member,
        handle: ({ viewer }) => sync.get(viewer, 'productions', viewer.productionId),
      },
      {
        method: 'PATCH',
        path: '/productions/:productionId',
        access: ACCESS.admin,
        body: resource.patchSchema,
        handle: (call) =>
          sync.writeFor(
            call,
            { kind: 'productions', evenIfArchived: call.body.archived === false },
            (change) => sync.edits.update(change, 'productions', change.productionId, call.body)
          ),
      },
      {
        method: 'DELETE',
        path: '/productions/:productionId',
        access: ACCESS.admin,
        handle: ({ viewer }) => ownership.destroy(viewer),
      },
      {
        method: 'POST',
        path: '/productions/:productionId/transfer',
        access: ACCESS.admin,
        body: z.object({ userId: id }),
        handle: (call) =>
          sync.writeFor(call, { kind: 'productions', evenIfArchived: true }, (change) =>
            ownership.transfer(change, call.body.userId)
          ),
      },
      {
        method: 'POST',
        path: '/productions/:productionId/invite-code',
        access: ACCESS.admin,
        handle: (call) => sync.writeFor(call, { kind: 'productions' }, renewInviteCode),
      },
    ],
  };
}
