import dayjs from 'dayjs';
import { groupBy } from '../collections.js';
import { departmentName } from '../departments.js';
import { formatDuration } from '../time.js';
import { INCIDENT_TYPE_NAMES, reportTitle, TEMPLATES } from './templates.js';
import { placeInDay, totalsOf, withLengths } from './timings.js';

const sortKey = ({ time }) => placeInDay(time);

export const inTimeOrder = (incidents) =>
  [...incidents].sort((a, b) => Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b)));

export const incidentCaption = ({ time, type }) =>
  [time, INCIDENT_TYPE_NAMES[type]].filter(Boolean).join(' · ');

/** Every timing as `{ kind, label, span, length }` in words, blank where it was not filled in. */
export const timingLines = (report, zone) =>
  withLengths(report, zone).map(({ kind, label, start, end, lengthSec }) => ({
    kind,
    label,
    span: start && end ? `${start} – ${end}` : start || (end && `Until ${end}`),
    length: lengthSec === null ? '' : formatDuration(lengthSec, { withHours: true }),
  }));

/** The totals that are known, as `{ label, value }`. */
export function totalLines(report, zone) {
  const { up, down, playingSec, totalSec } = totalsOf(withLengths(report, zone));
  const length = (seconds) => seconds > 0 && formatDuration(seconds, { withHours: true });
  const values = { up, down, playing: length(playingSec), total: length(totalSec) };
  return Object.entries(TEMPLATES[report.template].totalNames)
    .map(([key, label]) => ({ label, value: values[key] }))
    .filter(({ value }) => value);
}

/** Each department with its section rows, then any removed department that still has one. */
export function byDepartment(sections, departments) {
  const rows = groupBy(sections, (section) => section.department);
  const keys = new Set([...departments.map(({ key }) => key), ...rows.keys()]);
  return [...keys].map((key) => ({
    key,
    name: departmentName(departments, key),
    rows: rows.get(key) ?? [],
  }));
}

/** A report as it is read, with what is blank left out. It shows every incident that it is given. */
export function layOutReport({ production, report, sections, incidents }) {
  const { name, bodyTitle } = TEMPLATES[report.template];
  const general = { key: '', name: bodyTitle, text: report.body };
  const departmentNotes = byDepartment(sections, production.departments).map(
    ({ rows, ...department }) => ({
      ...department,
      text: rows.map(({ text }) => text).join('\n\n'),
    })
  );
  return {
    title: reportTitle(report),
    kind: `${name} report`,
    day: dayjs(report.date).format('dddd D MMMM YYYY'),
    totals: totalLines(report, production.timeZone),
    timings: timingLines(report, production.timeZone).filter(({ span, length }) => span || length),
    incidents: inTimeOrder(incidents),
    sections: [general, ...departmentNotes].filter(({ text }) => text.trim()),
  };
}

export const pdfName = (report) =>
  `${report.date} ${reportTitle(report).replace(/[\s"*/:<>?\\|%#]+/g, ' ')}`.trim() + '.pdf';
