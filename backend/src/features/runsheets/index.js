import { withDepartmentKey } from '@wingcall/rules/departments.js';
import { runsheets } from '@wingcall/rules/runsheets/resources.js';
import { id } from '@wingcall/rules/schemas.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { duplicateRunsheet } from './duplicateRunsheet.js';
import { mergeBeats, passOnHeading } from './mergeBeats.js';

async function prepareCard(change, { values }) {
  if (!values.department) return values;
  const { departments } = await change.find('productions', change.productionId);
  return withDepartmentKey(departments, values);
}

export default function createRunsheetsFeature({ sync }) {
  sync.hook('beats', { removing: passOnHeading });
  sync.hook('cards', { prepare: prepareCard });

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
      {
        method: 'POST',
        path: '/productions/:productionId/beats/:id/merge',
        access: ACCESS.editor,
        body: z.object({ intoId: id }),
        handle: (call) =>
          sync.writeFor(call, { kind: 'beats' }, (change) =>
            mergeBeats(change, call.params.id, call.body.intoId)
          ),
      },
    ],
  };
}
