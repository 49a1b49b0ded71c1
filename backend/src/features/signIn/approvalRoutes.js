import { approvalDecision, approvalRequest } from '@wingcall/rules/account/approvals.js';
import { ACCESS, bearerToken } from '../../http/access.js';
import { createApprovalService } from './ApprovalService.js';

/** A listener on both protocols reports IPv4 addresses in their IPv6 form. */
const networkAddressOf = (request) => request.ip.replace(/^::ffff:/, '');

export function approvalRoutes(context) {
  const approvals = createApprovalService(context);
  const spendRequest = context.limits.define('approval-request', { points: 600, seconds: 600 });
  context.jobs.define('forget-approvals', approvals.forgetOld, { cron: '37 * * * *' });

  return [
    {
      method: 'POST',
      path: '/auth/approvals',
      access: ACCESS.anyone,
      status: 201,
      body: approvalRequest,
      async handle({ body, request }) {
        const networkAddress = networkAddressOf(request);
        await spendRequest(networkAddress);
        return approvals.request(body, networkAddress);
      },
    },
    {
      method: 'GET',
      path: '/auth/approvals/:id',
      access: ACCESS.anyone,
      handle: ({ params, request }) => approvals.poll(params.id, bearerToken(request)),
    },
    {
      method: 'GET',
      path: '/auth/approvals',
      access: ACCESS.signedIn,
      handle: ({ actor }) => approvals.listFor(actor),
    },
    {
      method: 'POST',
      path: '/auth/approvals/:id/decision',
      access: ACCESS.signedIn,
      body: approvalDecision,
      handle: ({ actor, params, body }) => approvals.decide(actor, params.id, body),
    },
  ];
}
