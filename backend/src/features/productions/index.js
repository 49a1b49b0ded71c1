import { inviteCode } from '@wingcall/rules/productions/inviteCode.js';
import { productions as resource } from '@wingcall/rules/productions/resources.js';
import { id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createProductionService } from './ProductionService.js';

export default function createProductionsFeature(context) {
  const { sync } = context;
  const productions = createProductionService(context);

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
    ],
  };
}
