import { CHAT_FRAMES, newMessage, pageQuery, searchQuery } from '@wingcall/rules/chat/schemas.js';
import { id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';

export const chatRoutes = ({ sync }, { rooms, messages, reading, blocks }, pace) => [
  {
    method: 'GET',
    path: '/productions/:productionId/chat',
    access: ACCESS.member,
    query: z.object({ since: z.string().max(100).optional() }),
    handle: ({ viewer, query }) => reading.catchUp(viewer, query.since),
  },
  {
    method: 'POST',
    path: '/productions/:productionId/rooms',
    access: ACCESS.member,
    status: 201,
    body: z.object({
      userId: z.string('Only a direct room can be made. Say who it is with.').pipe(id),
    }),
    handle: (call) =>
      sync.writeFor(call, { kind: 'rooms' }, (change) =>
        rooms.openDirect(change, call.body.userId)
      ),
  },
  {
    method: 'GET',
    path: '/productions/:productionId/rooms/:id/messages',
    access: ACCESS.member,
    query: pageQuery,
    handle: ({ viewer, params, query }) => reading.page(viewer, params.id, query),
  },
  {
    method: 'POST',
    path: '/productions/:productionId/rooms/:id/messages',
    access: ACCESS.member,
    status: 201,
    body: newMessage,
    handle: pace(({ viewer, params, body }) =>
      messages.send(viewer, { ...body, roomId: params.id })
    ),
  },
  {
    method: 'GET',
    path: '/productions/:productionId/messages',
    access: ACCESS.member,
    query: searchQuery,
    handle: ({ viewer, query }) => reading.search(viewer, query),
  },
  {
    method: 'GET',
    path: '/blocks',
    access: ACCESS.signedIn,
    handle: ({ actor }) => blocks.list(actor),
  },
  {
    method: 'POST',
    path: '/blocks',
    access: ACCESS.signedIn,
    status: 201,
    body: CHAT_FRAMES.block,
    handle: async ({ actor, body: { blockedId } }) =>
      (await blocks.add(actor, blockedId)).find((block) => block.blockedId === blockedId),
  },
  {
    method: 'DELETE',
    path: '/blocks/:blockedId',
    access: ACCESS.signedIn,
    handle: async ({ actor, params }) => void (await blocks.remove(actor, params.blockedId)),
  },
];
