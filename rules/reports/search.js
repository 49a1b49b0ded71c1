import { groupBy } from '../collections.js';
import { fold } from '../runsheets/search.js';

/** The reports with every word somewhere in their title, body, or `parts`. */
export function searchReports(reports, query, parts) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return reports;
  const partsByReport = groupBy(parts, (part) => part.reportId);

  return reports.filter(({ id, title, body }) => {
    const texts = (partsByReport.get(id) ?? []).map(({ text }) => text);
    const prose = fold([title, body, ...texts].join('\n'));
    return words.every((word) => prose.includes(word));
  });
}
