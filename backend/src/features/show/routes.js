import { MB } from '@wingcall/rules/limits.js';
import { id } from '@wingcall/rules/schemas.js';
import { numberedCall } from '@wingcall/rules/show/calls.js';
import { sessions } from '@wingcall/rules/show/resources.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';

const SESSIONS = '/productions/:productionId/sessions';

export const showRoutes = ({ sync, shows, runs, presence }) => [
  {
    method: 'POST',
    path: SESSIONS,
    access: ACCESS.editor,
    status: 201,
    body: sessions.createSchema.extend({ id: id.optional() }),
    handle: (call) =>
      sync.writeFor(call, { kind: 'sessions' }, (change) => shows.start(change, call.body)),
  },
  {
    method: 'PATCH',
    path: `${SESSIONS}/:id`,
    access: ACCESS.editor,
    body: z.object({ callerId: id, state: z.literal('ended') }).partial(),
    async handle({ viewer, params, body: { callerId, state } }) {
      await sync.get(viewer, 'sessions', params.id);
      if (callerId)
        await shows.handOver(
          viewer,
          params.id,
          callerId,
          await presence.deviceOf(params.id, callerId)
        );
      if (state) await shows.close(viewer, params.id);
      return sync.get(viewer, 'sessions', params.id);
    },
  },
  {
    method: 'POST',
    path: `${SESSIONS}/:id/calls`,
    access: ACCESS.editor,
    maxBytes: 4 * MB,
    body: z.object({ start: sessions.createSchema.optional(), calls: z.array(numberedCall) }),
    handle: ({ viewer, params, body }) => shows.catchUp(viewer, params.id, body),
  },
  {
    method: 'GET',
    path: `${SESSIONS}/:id/log`,
    access: ACCESS.member,
    handle: ({ viewer, params }) => runs.log(viewer, params.id),
  },
  {
    method: 'GET',
    path: `${SESSIONS}/:id/summary`,
    access: ACCESS.member,
    handle: ({ viewer, params }) => runs.summary(viewer, params.id),
  },
];
