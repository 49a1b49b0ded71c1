import { groupBy } from '../collections.js';

// Scripts name their speakers in many ways, so a doubtful name is judged by the rest of its scene.
const CAPS_WORD = "[\\p{Lu}\\d][\\p{Lu}\\d'’.ªº#-]*";
const CAPS_NAME = `(?:Ma?c)?${CAPS_WORD}(?:(?:,? (?:and|et|und|[&ey]) |, | ?/ ?| )${CAPS_WORD}){0,7}`;
const TITLE_WORD = "[\\p{Lu}\\d][\\p{L}'’-]*";
const TITLE_NAME = `(?:(?:Mrs?|Ms|Dr|St|\\d)\\. ?)?${TITLE_WORD}(?: ${TITLE_WORD}){0,2}`;
const MANNER = '(?: ?[([][^)\\]]*[)\\]])?';

const FORMS = Object.entries({
  alone: `(${CAPS_NAME})(?=${MANNER}[.:^ ]*$)`,
  stopped: `(${CAPS_NAME})(?:(?<=[.ª])(?= )|(?=${MANNER}[.:]|\\t|  | ?[([]))`,
  bare: `((?:\\p{Lu}{2,} (?:& )?){0,3}\\p{Lu}{2,})(?= [¿¡"“‘']?\\p{Lu}.*\\p{Ll})`,
  titled: `(${TITLE_NAME})(?=\\.?${MANNER}(?::|\\.\\s))`,
}).map(([form, pattern]) => [form, new RegExp(`^@?${pattern}[.:^\\s]*`, 'u')]);

const NOT_A_NAME =
  /^(INT|EXT|ENTER|EXIT|EXEUNT|ACT|SCENE|NO\. \d|END OF|THE END|CURTAIN|BLACKOUT|FADE)\b| TO$/i;
const ENDS_A_THOUGHT = /[\d.!?…)\]_"”»—–-]$/;
const LONGEST_NAME = 60;

export const isInCapitals = (words) => /\p{Lu}/u.test(words) && !/\p{Ll}/u.test(words);

function candidateIn({ words }) {
  for (const [form, pattern] of FORMS) {
    const [whole, name] = pattern.exec(words.slice(0, 200)) ?? [];
    if (!name || name.length > LONGEST_NAME || NOT_A_NAME.test(name)) continue;
    if (form !== 'titled' && !/\p{Lu}/u.test(name)) continue;
    const shown = name.replace(/\.+$/, '');
    const from = whole.indexOf(name);
    return { form, name: shown.toUpperCase(), from, to: from + shown.length, rest: whole.length };
  }
  return null;
}

/**
 * For each line, the speaker that it starts with, or null: `{ name, from, to, rest }`, where the
 * last three count from the line's first word.
 */
export function findSpeakers(lines) {
  const margin = lines.reduce((least, line) => Math.min(least, line.indent), Infinity);
  const candidates = lines.map(candidateIn);
  const followsAThought = (index) =>
    lines[index].opens || ENDS_A_THOUGHT.test(lines[index - 1].words);

  const uses = groupBy(candidates.filter(Boolean), ({ name }) => name);

  function isLikely({ form, name, to, rest }, index) {
    const { opens, indent, words } = lines[index];
    const next = lines[index + 1];
    const isSetOff = /:|\t| {3}/.test(words.slice(to, rest));
    if (form === 'titled') {
      const looksNamed = isSetOff || uses.get(name).length > 2;
      return opens || (looksNamed && followsAThought(index)) || (!isSetOff && indent > margin);
    }
    if (form !== 'alone') return isSetOff || followsAThought(index);
    if (!next) return false;
    if (next.opens) return isSetOff || rest < words.length;
    return opens || (followsAThought(index) && !isInCapitals(next.words));
  }

  const likely = candidates.filter((candidate, index) => candidate && isLikely(candidate, index));
  const titledCount = likely.filter(({ form }) => form === 'titled').length;
  const usesTitleCase = titledCount > 1 && titledCount > likely.length / 3;
  const fitsScene = ({ form }) => form !== 'titled' || usesTitleCase;
  const sure = new Set(likely.filter(fitsScene));
  const known = new Set([...sure].map(({ name }) => name));

  // With a blank line after every line, only repetition tells a name from a heading.
  const standing = new Set();
  candidates.forEach((candidate, index) => {
    if (candidate?.form === 'alone' && lines[index].opens)
      (standing.has(candidate.name) ? known : standing).add(candidate.name);
  });

  let isAwaitingSpeech = false;
  return candidates.map((candidate, index) => {
    const isSpeaker =
      candidate &&
      known.has(candidate.name) &&
      fitsScene(candidate) &&
      (lines[index].opens || !isAwaitingSpeech) &&
      (sure.has(candidate) || candidate.form !== 'titled' || followsAThought(index));
    isAwaitingSpeech = isSpeaker && candidate.rest === lines[index].words.length;
    return isSpeaker ? candidate : null;
  });
}
