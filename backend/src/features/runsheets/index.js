import { runsheets } from '@wingcall/rules/runsheets/resources.js';
import { id } from '@wingcall/rules/schemas.js';
import { ACCESS } from '../../http/access.js';
import { duplicateRunsheet } from './duplicateRunsheet.js';

export default function createRunsheetsFeature({ sync }) {
  return {
    routes: [
      {
        method: 'POST',
        path: '/productions/:productionId/runsheets/:id/duplicate',
        access: ACCESS.editor,
        status: 201,
        body: runsheets.patchSchema.extend({ id: id.optional() }),
        handle: (call) =>
          sync.writeFor(call, { kind: 'runsheets' }, (change) =>
            duplicateRunsheet(sync, change, call.params.id, call.body)
          ),
      },
    ],
  };
}
