import { isActive } from '../company/members.js';

export const TIMING_KIND_NAMES = {
  act: 'Act',
  work: 'Rehearsing',
  interval: 'Interval or break',
  hold: 'Hold',
};

export const INCIDENT_TYPE_NAMES = {
  technical: 'Technical',
  injury: 'Injury',
  absence: 'Late or absent',
  audience: 'Front of house',
  mark: 'Caller’s mark',
  other: 'Other',
};

export const blankTiming = (kind, label) => ({
  kind,
  label,
  start: '',
  end: '',
  durationSec: null,
});

export const TEMPLATES = {
  rehearsal: {
    name: 'Rehearsal',
    bodyTitle: 'Work covered',
    totalNames: { up: 'Started', down: 'Finished', playing: 'Working time', total: 'In all' },
    timings: [
      blankTiming('work', 'First session'),
      blankTiming('interval', 'Break'),
      blankTiming('work', 'Second session'),
    ],
  },
  performance: {
    name: 'Performance',
    bodyTitle: 'General notes',
    totalNames: {
      up: 'Curtain up',
      down: 'Curtain down',
      playing: 'Playing time',
      total: 'Running time',
    },
    timings: [
      blankTiming('act', 'Act 1'),
      blankTiming('interval', 'Interval'),
      blankTiming('act', 'Act 2'),
    ],
  },
};

export const reportTitle = ({ title, template }) => title || `${TEMPLATES[template].name} report`;

/** "Performance 7" follows "Performance 6", however many others were renamed or deleted. */
export function nextTitle(template, reports) {
  const { name } = TEMPLATES[template];
  const numbered = new RegExp(`^${name} (\\d{1,6})\\b`, 'i');
  const numberOf = ({ title }) => Number(numbered.exec(title)?.[1] ?? 0);
  return `${name} ${reports.reduce((most, report) => Math.max(most, numberOf(report)), 0) + 1}`;
}

/** The people that a report would go to now. */
export const addressedMembers = ({ recipientIds, toDepartments }, members) =>
  members.filter(
    (member) =>
      isActive(member) &&
      (recipientIds.includes(member.userId) ||
        member.departments.some((key) => toDepartments.includes(key)))
  );

/** Who the last report of this template went to, or the last of any. The first goes to its `sections`. */
export function lastRecipients(template, reports, sections = []) {
  const published = reports
    .filter((report) => report.publishedAt)
    .sort((a, b) => (a.publishedAt < b.publishedAt ? 1 : -1));
  const last = published.find((report) => report.template === template) ?? published[0];
  if (last) return { recipientIds: last.recipientIds, toDepartments: last.toDepartments };
  const written = sections.filter(({ text }) => text.trim());
  return { recipientIds: [], toDepartments: written.map(({ department }) => department) };
}

/** Recipients without the people and departments that have gone since they were chosen. */
export const stillPresent = ({ recipientIds, toDepartments }, { members, departments }) => ({
  recipientIds: addressedMembers({ recipientIds, toDepartments: [] }, members).map(
    ({ userId }) => userId
  ),
  toDepartments: departments.map(({ key }) => key).filter((key) => toDepartments.includes(key)),
});
