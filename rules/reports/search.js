import { groupBy } from '../collections.js';
import { holdsWords, searchWords } from '../searchWords.js';

/** The reports with every word somewhere in their title, body, or `parts`. */
export function searchReports(reports, query, parts) {
  const words = searchWords(query);
  if (words.length === 0) return reports;
  const partsByReport = groupBy(parts, (part) => part.reportId);

  return reports.filter(({ id, title, body }) => {
    const texts = (partsByReport.get(id) ?? []).map(({ text }) => text);
    return holdsWords([title, body, ...texts], words);
  });
}
