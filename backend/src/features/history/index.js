import { id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createHistoryService } from './HistoryService.js';

export default function createHistoryFeature(context) {
  const history = createHistoryService(context);
  return {
    routes: [
      {
        method: 'GET',
        path: '/productions/:productionId/history',
        access: ACCESS.member,
        query: z
          .object({ rowId: id, parentId: id, beforeSeq: z.coerce.number().pipe(z.int32()) })
          .partial(),
        handle: ({ viewer, query }) => history.list(viewer, query),
      },
      {
        method: 'POST',
        path: '/productions/:productionId/history/:id/restore',
        access: ACCESS.member,
        handle: (call) =>
          context.sync.writeFor(call, {}, (change) => history.restore(change, call.params.id)),
      },
    ],
  };
}
