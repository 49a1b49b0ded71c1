import { departmentName } from '../departments.js';
import { fold, namesCue } from '../runsheets/search.js';

/** The notes on a cue such as "lx47", or with every word in their text, line, people or departments. */
export function searchNotes(notes, query, { cards, members, departments }) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return notes;

  return notes.filter((note) => {
    const card = cards.get(note.cardId);
    if (card && namesCue(query, card, departments)) return true;
    const prose = fold(
      [
        note.text,
        note.quote,
        ...[note.authorId, ...note.toUserIds].map((id) => members.get(id)?.displayName),
        ...note.toDepartments.map((key) => departmentName(departments, key)),
      ].join('\n')
    );
    return words.every((word) => prose.includes(word));
  });
}
