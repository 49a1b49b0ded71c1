import { exportSchema, mappingSchema, parseImport } from '@wingcall/rules/cues/schemas.js';
import { parseOrRefuse, refuseField } from '@wingcall/rules/errors.js';
import { LIMITS } from '@wingcall/rules/limits.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { readUpload } from '../../http/readUpload.js';
import { applyImport } from './applyImport.js';
import { createCueSheetService } from './CueSheetService.js';

const RUNSHEET = '/productions/:productionId/runsheets/:id';

function mappingIn({ mapping }) {
  try {
    return JSON.parse(mapping || '{}');
  } catch {
    throw refuseField('mapping', 'The mapping must be JSON.');
  }
}

export default function createCueSheetsFeature(context) {
  const cueSheets = createCueSheetService(context);

  const download = (file, make) => ({
    method: 'GET',
    path: `${RUNSHEET}/${file}`,
    access: ACCESS.member,
    query: exportSchema,
    streams: true,
    async handle({ viewer, params, query, response }) {
      const { name, content } = await make(viewer, params.id, query);
      response.attachment(name).send(content);
    },
  });

  return {
    routes: [
      {
        method: 'POST',
        path: '/productions/:productionId/cue-sheets/read',
        access: ACCESS.editor,
        async handle(call) {
          const file = await readUpload(call, {
            maxBytes: LIMITS.cueSheetBytes,
            noun: 'cue sheet',
          });
          const given = parseOrRefuse(mappingSchema, mappingIn(file.fields));
          return cueSheets.read(call.viewer, file, given);
        },
      },
      {
        method: 'POST',
        path: `${RUNSHEET}/import`,
        access: ACCESS.editor,
        body: z.unknown().transform(parseImport),
        // As JSON, the largest file's rows also carry their field names and beat titles.
        maxBytes: 2 * LIMITS.cueSheetBytes,
        handle: (call) =>
          context.sync.writeFor(call, {}, (change) =>
            applyImport(change, call.params.id, call.body)
          ),
      },
      download('cue-sheet.csv', cueSheets.cueSheetCsv),
      download('cue-sheet.pdf', cueSheets.cueSheetPdf),
      download('runsheet.pdf', cueSheets.runsheetPdf),
    ],
  };
}
