import { groupBy } from '../collections.js';
import { fold } from '../runsheets/search.js';

const LINK_OR_AT = /\b(?:https?:\/\/|www\.)[^\s<>"\u202a-\u202e\u2066-\u2069]+|@/gi;
const LETTER = /[\p{L}\p{N}]/u;

export const firstName = (name) => name.split(' ')[0];

/** Everyone answers to their full name, and to a first name that nobody shares. Longest first. */
function namesOf(people) {
  const named = people.filter(({ displayName }) => displayName);
  const byFirstName = groupBy(named, ({ displayName }) => firstName(displayName).toLowerCase());
  const unshared = [...byFirstName.values()].filter((group) => group.length === 1).flat();
  return [
    ...named.map(({ userId, displayName }) => ({ userId, name: displayName })),
    ...unshared.map(({ userId, displayName }) => ({ userId, name: firstName(displayName) })),
  ].sort((a, b) => b.name.length - a.name.length);
}

function mentionAt(text, at, names) {
  if (LETTER.test(text.charAt(at - 1))) return null;
  const spelled = ({ name }) => text.slice(at, at + name.length + 1);
  const match = names.find(
    (entry) =>
      spelled(entry).toLowerCase() === `@${entry.name.toLowerCase()}` &&
      !LETTER.test(text.charAt(at + entry.name.length + 1))
  );
  return match && { text: spelled(match), userId: match.userId };
}

/** A sentence's closing punctuation is not part of the address, nor is a bracket opened before it. */
function linkFrom(candidate) {
  const trailing = candidate.includes('(') ? ".,;:!?'’”]" : ".,;:!?'’”])";
  let end = candidate.length;
  while (trailing.includes(candidate[end - 1])) end -= 1;
  const text = candidate.slice(0, end);
  if (/^(www|https?:\/*)$/i.test(text)) return null;
  return { text, url: /^www/i.test(text) ? `https://${text}` : text };
}

/** Splits a message into `{ text }` parts. A web link also has its `url`, and a mention its `userId`. */
export function textParts(text, people) {
  const names = text.includes('@') ? namesOf(people) : [];
  const parts = [];
  let done = 0;
  for (const { 0: found, index } of text.matchAll(LINK_OR_AT)) {
    const part = index >= done && (found === '@' ? mentionAt(text, index, names) : linkFrom(found));
    if (!part) continue;
    parts.push({ text: text.slice(done, index) }, part);
    done = index + part.text.length;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}

export const mentionIdsIn = (text, people) => [
  ...new Set(textParts(text, people).flatMap(({ userId }) => userId ?? [])),
];

/** The people whom the "@…" just before the caret may mean, and where it starts. */
export function mentionBeingTyped(text, caret, people) {
  const typed = /(?:^|\s)@((?:[^@\s][^@\n]{0,40})?)$/.exec(text.slice(0, caret))?.[1];
  if (typed === undefined) return { start: caret, matches: [] };
  const fits = ({ displayName }) =>
    displayName && ` ${fold(displayName)}`.includes(` ${fold(typed)}`);
  return { start: caret - typed.length - 1, matches: people.filter(fits) };
}
