import { plainLetters } from '../carry/words.js';
import { NUMBER, valueOf, wordsFor } from './languages.js';
import { lineOf, readHeading, undecorated } from './readHeading.js';

const RUNS_ON = new RegExp(` ${wordsFor('link')}$`);
const ACT_WORD = new RegExp(wordsFor('act'), 'i');
const SLUG_LINE = /^\s*(?:\d+[A-Z]?\.?\s+)?(?:INT|EXT|INT\.?\/EXT|I\/E)[. ]\s*\S/;
const BARE_NUMBER = new RegExp(`^(${NUMBER})\\.?$`, 'u');
const LONGEST_SYNOPSIS = 1_000;

const namesMatter = lineOf('castList', 'contents', 'end');
const namesAnAct = ({ actLabel = '' }) => ACT_WORD.test(actLabel);
export const isBlank = (line = '') => line.trim() === '';

/** Whether a heading has the next number, which the one after it does not claim. */
function fillsCount(headings, index) {
  const part = 'scene' in headings[index] ? 'scene' : 'act';
  const [previous, own, next] = [-1, 0, 1].map((step) => headings[index + step]?.[part]);
  return (
    own === (previous ?? 0) + 1 && own !== next && (part === 'scene' || index === 0 || own > 1)
  );
}

/** Headings that name an act or scene, less the speeches and directions that only begin like one. */
function wordedHeadings(lines) {
  const found = lines.flatMap((line, at) => {
    const heading = isBlank(line) ? null : readHeading(line);
    return heading ? { ...heading, at, written: undecorated(line) } : [];
  });
  const standsApart = ({ at }, index) => isBlank(lines[at - 1]) || found[index - 1]?.at === at - 1;
  const mostStandApart = found.filter(standsApart).length * 2 > found.length;
  const hasActs = found.some(namesAnAct);

  return found.filter((heading, index) => {
    const { written, label, at } = heading;
    // Beside acts, "Part 1" is a part of a song.
    if (hasActs && 'act' in heading && !namesAnAct(heading)) return false;
    if (standsApart(heading, index) || !/\p{Ll}/u.test(label)) return true;
    if (/^\p{Ll}/u.test(label) || RUNS_ON.test(lines[at - 1].trimEnd().slice(-12))) return false;
    return !mostStandApart || !/[.!?]$/.test(written) || fillsCount(found, index);
  });
}

/** Lines holding only "1", "2", "3" or "ONE", "TWO", as many modern plays have. */
function countedLines(lines) {
  const counted = [];
  lines.forEach((line, at) => {
    if (line.length > 80 || isBlank(line) || !isBlank(lines[at - 1])) return;
    const number = BARE_NUMBER.exec(plainLetters(undecorated(line)))?.[1];
    if (number && isBlank(lines[at + 1]) && valueOf(number) === counted.length + 1)
      counted.push(at);
  });
  return counted.length > 1 ? counted : [];
}

/** Where words head no acts or no scenes, the document's outline or a screenplay's slugs do. */
function unwordedHeadings(lines, outline, worded) {
  const taken = new Set(worded.map(({ at }) => at));
  const isFree = (at) => !taken.has(at) && !isBlank(lines[at]) && !namesMatter(lines[at]);
  const lacks = (part) => !worded.some((heading) => part in heading);
  const slugs = () => [...lines.keys()].filter((at) => SLUG_LINE.test(lines[at].slice(0, 80)));

  const acts = lacks('act') ? outline.acts.filter(isFree) : [];
  const scenes = lacks('scene') ? [...new Set([...outline.scenes, ...slugs()])].filter(isFree) : [];
  const isBare = worded.length + acts.length + scenes.length === 0;
  const headingAt = (at) => ({
    at,
    written: undecorated(lines[at]),
    label: undecorated(lines[at]),
  });
  return [
    ...acts.map((at) => ({ ...headingAt(at), act: null, actLabel: undecorated(lines[at]) })),
    ...(isBare ? countedLines(lines) : scenes).map((at) => ({ ...headingAt(at), scene: null })),
  ];
}

/** Joins each act's heading to its first scene's, and tells every scene its act. */
function toOpenings(headings, lengthBetween) {
  const openings = [];
  let inAct = {};
  let lastScene = 0;
  for (const heading of headings) {
    const previous = openings.at(-1);
    if ('act' in heading) inAct = { act: heading.act, actLabel: heading.actLabel };
    const followsAct = previous && !previous.frame && !('scene' in previous);
    const opensAct =
      followsAct &&
      'scene' in heading &&
      !('act' in heading) &&
      (heading.scene <= 1 ||
        heading.scene === lastScene + 1 ||
        lengthBetween(previous.at + 1, heading.at) === 0);
    if (opensAct) openings.pop();
    lastScene = heading.scene ?? lastScene;
    openings.push({
      ...(!heading.frame && inAct),
      ...heading,
      namesAct: 'act' in heading,
      actHeading: opensAct ? previous : null,
      from: opensAct ? previous.at : heading.at,
    });
  }
  return openings;
}

const FRAME_RANKS = { prologue: -1, epilogue: Infinity };
const rankOf = ({ frame, act, scene }) => FRAME_RANKS[frame] ?? (act ?? 0) * 1e4 + (scene ?? 0);
const isNumbered = ({ act, scene }) => act !== null && scene !== null;

/**
 * A contents list or synopsis is a run of headings with little under each, which come again
 * elsewhere with much more.
 */
function withoutContents(openings, lengthBetween) {
  const runs = [];
  openings.forEach((opening, index) => {
    const length = lengthBetween(opening.at + 1, openings[index + 1]?.from);
    const previous = openings[index - 1];
    const isInsert = opening.label !== previous?.label && /\d[a-z]$/i.test(opening.label);
    const countsOn =
      previous && (!isNumbered(opening) || isInsert || rankOf(opening) > rankOf(previous));
    if (!countsOn) runs.push([]);
    runs.at(-1).push({ ...opening, length });
  });

  // What follows a list's last entry is the rest of the front matter, so it does not count.
  const weights = runs.map((run) => {
    const counted = run.length > 1 ? run.slice(0, -1) : run;
    return counted.reduce((sum, { length }) => sum + length, 0) / counted.length;
  });
  const heaviest = new Map();
  runs.forEach((run, index) => {
    for (const rank of run.map(rankOf))
      heaviest.set(rank, Math.max(heaviest.get(rank) ?? 0, weights[index]));
  });
  const fullest = ({ frame, act, scene }) =>
    Math.max(
      ...[scene, scene ?? 1].map((n) => heaviest.get(rankOf({ frame, act, scene: n })) ?? 0)
    );
  const isList = (run, weight) =>
    weight < LONGEST_SYNOPSIS &&
    run.filter((opening) => fullest(opening) > 2 * weight).length * 2 > run.length;
  return runs.filter((run, index) => !isList(run, weights[index])).flat();
}

/** Drops running heads, "(continued)" and speakers called Prologue or Epilogue. */
function withoutEchoes(openings) {
  const lastNumbered = openings.findLastIndex(({ frame }) => !frame);
  const kept = [];
  openings.forEach((opening, index) => {
    const previous = kept.at(-1);
    const { frame, act, scene, label } = opening;
    const isEcho = frame
      ? previous && (frame === 'prologue' || previous.frame === frame || index < lastNumbered)
      : isNumbered(opening) &&
        act === previous?.act &&
        (scene === undefined || previous?.label.toLowerCase().endsWith(label.toLowerCase()));
    if (!isEcho) kept.push(opening);
  });
  return kept;
}

/**
 * Where each scene opens: `from` is its first line and `at` its heading, which differ when it takes
 * in an `actHeading`. `outline` lists the lines that the document itself sets as headings.
 */
export function findHeadings(lines, outline, lengthBetween) {
  const worded = wordedHeadings(lines);
  const headings = [...worded, ...unwordedHeadings(lines, outline, worded)];
  headings.sort((a, b) => a.at - b.at);
  return withoutEchoes(withoutContents(toOpenings(headings, lengthBetween), lengthBetween));
}
