import { invitation } from '@wingcall/rules/productions/resources.js';
import { ACCESS } from '../../http/access.js';
import { createProductionService } from '../productions/ProductionService.js';
import { createInvitationService } from './InvitationService.js';
import { createMemberService } from './MemberService.js';

export default function createMembersFeature(context) {
  const { sync } = context;
  const members = createMemberService(context);
  const invitations = createInvitationService(context);
  const productions = createProductionService(context);

  sync.hook('members', { prepare: members.prepare, written: members.onWritten });
  sync.hook('productions', { written: members.onProductionWritten });

  return {
    routes: [
      {
        method: 'POST',
        path: '/productions/:productionId/members',
        access: ACCESS.admin,
        status: 201,
        body: invitation,
        async handle(call) {
          await invitations.spend(call.viewer, call.body.email);
          return sync.writeFor(call, { kind: 'members' }, (change) =>
            invitations.invite(change, call.body)
          );
        },
      },
      {
        method: 'DELETE',
        path: '/productions/:productionId/members/:id',
        access: ACCESS.member,
        handle: (call) =>
          sync.writeFor(call, { evenIfArchived: call.params.id === call.viewer.userId }, (change) =>
            members.remove(change, call.params.id)
          ),
      },
      {
        method: 'GET',
        path: '/invitations',
        access: ACCESS.signedIn,
        handle: ({ actor }) => invitations.addressedTo(actor),
      },
      {
        method: 'POST',
        path: '/invitations/:id/accept',
        access: ACCESS.signedIn,
        handle: async ({ actor, params }) =>
          productions.findFor(actor, await invitations.accept(actor, params.id)),
      },
      {
        method: 'POST',
        path: '/invitations/:id/decline',
        access: ACCESS.signedIn,
        handle: ({ actor, params }) => invitations.decline(actor, params.id),
      },
    ],
  };
}
