import { departmentName } from '../departments.js';
import { namesCue } from '../runsheets/search.js';
import { holdsWords, searchWords } from '../searchWords.js';

/** The notes on a cue such as "lx47", or with every word in their text, line, people or departments. */
export function searchNotes(notes, query, { cards, members, departments }) {
  const words = searchWords(query);
  if (words.length === 0) return notes;

  return notes.filter((note) => {
    const card = cards.get(note.cardId);
    if (card && namesCue(query, card, departments)) return true;
    const texts = [
      note.text,
      note.quote,
      ...[note.authorId, ...note.toUserIds].map((id) => members.get(id)?.displayName),
      ...note.toDepartments.map((key) => departmentName(departments, key)),
    ];
    return holdsWords(texts, words);
  });
}
