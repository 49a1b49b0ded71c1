import { OUTCOMES } from '@wingcall/rules/chat/moderation.js';
import { CHAT_FRAMES, newSilence } from '@wingcall/rules/chat/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';

export function moderationRoutes({ sync }, { moderation, reading }, pace) {
  const writing = (kind, work) => (call) =>
    sync.writeFor(call, { kind }, (change) => work(change, call));
  const onReport = (work) => writing('content-reports', work);

  return [
    {
      method: 'POST',
      path: '/productions/:productionId/content-reports',
      access: ACCESS.member,
      status: 201,
      body: CHAT_FRAMES.report,
      handle: pace(onReport((change, { body }) => moderation.report(change, body))),
    },
    {
      method: 'PATCH',
      path: '/productions/:productionId/content-reports/:id',
      access: ACCESS.admin,
      body: z.object({ status: z.enum(Object.keys(OUTCOMES), 'Choose upheld or dismissed.') }),
      handle: onReport((change, { params, body }) =>
        moderation.decide(change, params.id, body.status)
      ),
    },
    {
      method: 'GET',
      path: '/productions/:productionId/content-reports/:id/context',
      access: ACCESS.admin,
      handle: ({ viewer, params }) => reading.contextOf(viewer, params.id),
    },
    {
      method: 'POST',
      path: '/productions/:productionId/content-reports/:id/seen',
      access: ACCESS.member,
      handle: onReport((change, { params }) => moderation.acknowledge(change, params.id)),
    },
    {
      method: 'POST',
      path: '/productions/:productionId/messages/:id/remove',
      access: ACCESS.admin,
      handle: writing(undefined, (change, { params }) => moderation.remove(change, params.id)),
    },
    {
      method: 'POST',
      path: '/productions/:productionId/silences',
      access: ACCESS.admin,
      status: 201,
      body: newSilence,
      handle: writing('silences', (change, { body }) => moderation.silence(change, body)),
    },
    {
      method: 'DELETE',
      path: '/productions/:productionId/silences/:id',
      access: ACCESS.admin,
      handle: writing(undefined, (change, { params }) => moderation.lift(change, params.id)),
    },
  ];
}
