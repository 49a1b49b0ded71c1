import { layOutReport } from '@wingcall/rules/reports/layout.js';

/** A report laid out for mail or paper. Both get passed on, so they omit what is confidential. */
export async function loadDocument({ tables }, report, { withConfidential = false } = {}) {
  const { productionId, id: reportId, authorId } = report;
  const select = (kind, where) => tables[kind].select({ ...where, productionId });
  const [[production], [author], sections, incidents] = await Promise.all([
    select('productions'),
    select('members', { id: authorId }),
    select('report-sections', { reportId }),
    select('incidents', { reportId, ...(!withConfidential && { isConfidential: false }) }),
  ]);
  return {
    ...layOutReport({ production, report, sections, incidents }),
    productionName: production.name,
    authorName: author?.displayName,
    isDraft: !report.publishedAt,
  };
}
