import { pick, sameValue } from '@wingcall/rules/collections.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { PART_KINDS, startsConfidential } from '@wingcall/rules/reports/resources.js';
import { nextTitle } from '@wingcall/rules/reports/templates.js';
import { dateInZone } from '@wingcall/rules/zones.js';
import { checkDepartments, checkPeople } from '../members/checkRecipients.js';

const ADDRESSING = ['recipientIds', 'toDepartments'];
const REPORT_CONTENT = ['template', 'title', 'date', 'body', 'timings'];
const PART_CONTENT = ['text', 'type', 'time', 'isConfidential'];

const differsIn = (fields, before, row) => !sameValue(pick(before, fields), pick(row, fields));

const markCorrected = (change, reports) =>
  change.updateMany(
    'reports',
    reports.map((report) => [report, { correctedAt: change.now }])
  );

export async function prepareReport(change, edit) {
  const { row, values } = edit;
  if (row?.publishedAt && differsIn(ADDRESSING, row, { ...row, ...values }))
    throw new Refusal('already_published');
  await checkPeople(change, 'recipientIds', edit);
  await checkDepartments(change, 'toDepartments', edit);
  if (row || (values.title && values.date)) return values;

  const { template } = values;
  const { timeZone } = await change.find('productions', change.productionId);
  return {
    ...values,
    title: values.title || nextTitle(template, await change.list('reports', { template })),
    date: values.date ?? dateInZone(change.now, timeZone),
  };
}

export async function prepareSection(change, edit) {
  await checkDepartments(change, 'department', edit);
  return edit.values;
}

async function wasHiddenMeanwhile({ tables }, { viewer, edit, transaction }, incident) {
  const { stamps } = await tables.incidents.find(incident, transaction, { withStamps: true });
  const stamp = stamps.isConfidential;
  return stamp?.seq > edit.baseSeq && stamp.deviceId !== viewer.deviceId;
}

/** When two edits cross, the incident is confidential if either says so, whichever was later. */
export const prepareIncident = (sync) => async (change, edit) => {
  const { row } = edit;
  const turnsSensitive = startsConfidential(edit.values.type) && edit.values.type !== row?.type;
  const values = turnsSensitive ? { isConfidential: true, ...edit.values } : edit.values;
  if (!row || (values.isConfidential ?? row.isConfidential) === row.isConfidential) return values;
  if (row.isConfidential)
    return { ...values, isConfidential: await wasHiddenMeanwhile(sync, change, row) };
  await change.update('incidents', row, { isConfidential: true });
  return values;
};

/** Hands new readers down to a report's parts, and dates a change made after publishing. */
export async function onReportsWritten(change, pairs) {
  const corrected = [];
  for (const { before, row } of pairs.filter((pair) => pair.before)) {
    if (before.publishedAt && differsIn(REPORT_CONTENT, before, row)) corrected.push(row);
    if (!differsIn(['readerIds'], before, row)) continue;
    for (const kind of PART_KINDS) {
      const parts = await change.list(kind, { reportId: row.id });
      await change.updateMany(
        kind,
        parts.map((part) => [part, { readerIds: row.readerIds }])
      );
    }
  }
  await markCorrected(change, corrected);
}

/** A new or restored part takes its report's readers. A change that they can see is a correction. */
export const followReport = (kind) => async (change, pairs) => {
  const ids = [...new Set(pairs.map(({ row }) => row.reportId))];
  const reports = new Map((await change.list('reports', { id: ids })).map((row) => [row.id, row]));
  const reportOf = ({ row }) => reports.get(row.reportId);

  const behind = pairs.filter((pair) => differsIn(['readerIds'], pair.row, reportOf(pair)));
  await change.updateMany(
    kind,
    behind.map((pair) => [pair.row, { readerIds: reportOf(pair).readerIds }])
  );

  const isNews = ({ before, row }) =>
    !row.isConfidential && (!before || differsIn(PART_CONTENT, before, row));
  const wasOut = (report) => report.publishedAt && report.seq < change.seq;
  await markCorrected(change, [...new Set(pairs.filter(isNews).map(reportOf))].filter(wasOut));
};

/** Deleting a part that readers could see is a correction too. */
export async function onPartsRemoving(change, parts) {
  const id = parts.filter((part) => !part.isConfidential).map(({ reportId }) => reportId);
  await markCorrected(change, await change.list('reports', { id, status: 'published' }));
}
