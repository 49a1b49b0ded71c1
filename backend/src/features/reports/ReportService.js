import { refuseField } from '@wingcall/rules/errors.js';
import { pdfName } from '@wingcall/rules/reports/layout.js';
import { addressedMembers, reportTitle, TEMPLATES } from '@wingcall/rules/reports/templates.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { runIsolated } from '../../services/isolation/runIsolated.js';
import { prepareReport } from './hooks.js';
import { loadDocument } from './loadDocument.js';

const DRAW_REPORT = new URL('./drawReport.js', import.meta.url);

export function createReportService({ sync, notifier }, deliveries) {
  return {
    /** The production's lock makes a second publish find the first, and send nothing. */
    async publish(change, draft, addressing) {
      if (draft.publishedAt) return draft;
      await prepareReport(change, { row: draft, values: addressing });
      const readers = addressedMembers({ ...draft, ...addressing }, await change.list('members'));
      if (readers.length === 0)
        throw refuseField('recipientIds', 'Nobody would get this report. Choose who it goes to.');

      const readerIds = readers.map(({ userId }) => userId);
      const { id, name } = await change.find('productions', change.productionId);
      const notice = {
        kind: 'reports',
        title: `${TEMPLATES[draft.template].name} report`,
        body: `${name}: ${reportTitle(draft)}`,
        link: `/p/${id}/reports/${draft.id}`,
      };
      await notifier.push(readerIds, notice, change.transaction);
      return change.update('reports', draft, {
        ...addressing,
        status: 'published',
        publishedAt: change.now,
        readerIds,
        delivery: await deliveries.begin(change, draft.id, readerIds),
      });
    },

    async pdf(viewer, id, { confidential, paper }) {
      const report = await sync.get(viewer, 'reports', id);
      const withConfidential = confidential && isEditor(viewer);
      const document = await loadDocument(sync, report, { withConfidential });
      return { name: pdfName(report), bytes: await runIsolated(DRAW_REPORT, { document, paper }) };
    },
  };
}
