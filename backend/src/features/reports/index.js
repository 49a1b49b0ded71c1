import { PAPERS } from '@wingcall/rules/cues/schemas.js';
import { PART_KINDS, reports } from '@wingcall/rules/reports/resources.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { createDeliveryService } from './DeliveryService.js';
import {
  followReport,
  onPartsRemoving,
  onReportsWritten,
  prepareIncident,
  prepareReport,
  prepareSection,
} from './hooks.js';
import { createReportService } from './ReportService.js';

const REPORT = '/productions/:productionId/reports/:id';

export default function createReportsFeature(context) {
  const { sync } = context;
  const deliveries = createDeliveryService(context);
  const service = createReportService(context, deliveries);

  sync.hook('reports', { prepare: prepareReport, written: onReportsWritten });
  sync.hook('reports', { written: deliveries.resumeRestored });
  sync.hook('report-sections', { prepare: prepareSection });
  sync.hook('incidents', { prepare: prepareIncident(sync) });
  for (const kind of PART_KINDS)
    sync.hook(kind, { written: followReport(kind), removing: onPartsRemoving });

  const writing = (work) => (call) =>
    sync.writeFor(call, { kind: 'reports' }, async (change) =>
      work(change, await change.load('reports', call.params.id), call.body)
    );

  return {
    routes: [
      {
        method: 'POST',
        path: `${REPORT}/publish`,
        access: ACCESS.editor,
        body: reports.patchSchema.pick({ recipientIds: true, toDepartments: true }),
        handle: writing(service.publish),
      },
      {
        method: 'POST',
        path: `${REPORT}/retry-mail`,
        access: ACCESS.editor,
        handle: writing(deliveries.retryFailed),
      },
      {
        method: 'GET',
        path: `${REPORT}/report.pdf`,
        access: ACCESS.member,
        streams: true,
        query: z.object({
          confidential: z.stringbool().default(false),
          paper: z.enum(PAPERS, 'Choose A4 or Letter.').optional(),
        }),
        async handle({ viewer, params, query, response }) {
          const { name, bytes } = await service.pdf(viewer, params.id, query);
          response.attachment(name).set('Cache-Control', 'no-store').send(Buffer.from(bytes));
        },
      },
    ],
  };
}
