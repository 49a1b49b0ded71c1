import { formatCount, LIMITS } from '../../limits.js';
import { plainLetters } from '../carry/words.js';
import { continuedTitle, fitTitle, FRONT_MATTER, trimBlankLines } from '../draft.js';
import { findHeadings, isBlank } from './findHeadings.js';
import { wordsFor } from './languages.js';
import { lineOf, undecorated } from './readHeading.js';
import { splitDirection } from './splitDirection.js';

const NO_OUTLINE = { acts: [], scenes: [] };
const LONGEST_HEADING = 140;
const LONGEST_PLAY_TITLE = 50;
const WRAPPED_FROM = 55;
const TITLE_PAGE_LINES = 40;
const SHORTEST_PLAY = 3_000;

const SETTING = new RegExp(`^[\\[(]?(?:the )?${wordsFor('scene')} ?(?:$|[-–—.:])`);
const COLOPHON = /^\W{0,10}end of .{0,30}\b(?:e-?book|e-?text|gutenberg)/i;

const isEnd = lineOf('end');
const isCurtain = lineOf('end', 'curtain');
const isCastList = lineOf('castList');

function findLine(lines, from, to, test) {
  for (let at = from; at < Math.min(to, lines.length); at += 1) if (test(lines[at], at)) return at;
  return null;
}

/** Counts the characters from one line up to another, indents aside. */
function measure(lines) {
  const totals = [0];
  for (const line of lines) totals.push(totals.at(-1) + line.trim().length);
  return (from, to = lines.length) => totals[to] - totals[from];
}

/** A play without headings begins at its setting: "SCENE: a kitchen". */
const findSetting = (lines, from, to) =>
  findLine(
    lines,
    from,
    to,
    (line, at) =>
      isBlank(lines[at - 1]) && SETTING.test(plainLetters(undecorated(line.slice(0, 120))))
  );

/** In a collection, a further play begins where a cast list follows a curtain. */
function findFurtherPlays(lines, from) {
  const plays = [];
  let curtainAt = -Infinity;
  for (let at = from; at < lines.length; at += 1) {
    if (isCurtain(lines[at])) curtainAt = at;
    if (at - curtainAt > TITLE_PAGE_LINES || !isCastList(lines[at])) continue;
    const titleAt = findLine(lines, curtainAt + 1, at, (line) => !isBlank(line));
    curtainAt = -Infinity;
    if (titleAt === null) continue;
    const title = fitTitle(undecorated(lines[titleAt]), LONGEST_PLAY_TITLE);
    plays.push({ from: titleAt, castAt: at, title });
  }
  return plays;
}

/** A heading becomes a title. Whatever the title leaves out stays in the text. */
function sectionAt(lines, { from, at, written, label, namesAct, actLabel, actHeading }) {
  const isWrapped =
    lines[at].length >= WRAPPED_FROM &&
    /[\p{Ll},]$/u.test(written) &&
    !isBlank(lines[at + 1]) &&
    isBlank(lines[at + 2]);
  const whole = isWrapped ? `${written} ${undecorated(lines[at + 1])}` : written;
  const { title, direction } = splitDirection(whole, label);
  const prefix = !namesAct && actLabel ? `${actLabel} · ` : '';
  const fits = prefix.length + title.length <= LONGEST_HEADING;
  const actIsInTitle = fits && actHeading?.written.length <= actLabel?.length + 1;
  return {
    from,
    scene: prefix + (fits ? title : label).replace(/(?<!\.) ?[.:]$/, ''),
    leftOfLines: new Map([
      [fits && at, direction || []],
      [fits && isWrapped && at + 1, []],
      [actIsInTitle && actHeading.at, []],
    ]),
  };
}

/** A further play's title page opens its first scene, and its name leads each of their titles. */
function withFurtherPlays(lines, sections, lengthBetween) {
  const plays = findFurtherPlays(lines, sections[0].from);
  const starts = [...sections, ...plays].sort((a, b) => a.from - b.from);
  const result = [];
  let play = null;
  starts.forEach((start, index) => {
    const [previous, next] = [starts[index - 1], starts[index + 1]];
    if (!start.castAt) {
      const from = previous === play && result.at(-1).from < play.from ? play.from : start.from;
      result.push(play ? { ...start, from, scene: `${play.title} · ${start.scene}` } : start);
      return;
    }
    // A scene may list its own characters, straight after the last one's curtain.
    if (previous.from === start.from || next?.from < start.castAt) return;
    const settingAt = findSetting(lines, start.castAt, next?.from ?? Infinity);
    const isOneAct = settingAt !== null && lengthBetween(settingAt, next?.from) > SHORTEST_PLAY;
    if (isOneAct) result.push({ from: start.from, scene: start.title });
    play = start;
  });
  return result;
}

function findBackMatter(lines, from) {
  const colophon = findLine(lines, from, Infinity, (line) => COLOPHON.test(line)) ?? lines.length;
  // "Fine." under a speaker's name is a speech.
  const closes = (line, at) => isEnd(line) && (isBlank(lines[at - 1]) || !/[a-z.]/.test(line));
  const end = findLine(lines, from, colophon, closes);
  return end === null ? colophon : end + 1;
}

/** Cuts a scene that is over the limit, between paragraphs where it can. */
function inParts({ scene, text }) {
  const parts = [];
  let rest = text;
  while (rest.length > LIMITS.sceneChars) {
    const head = rest.slice(0, LIMITS.sceneChars).replace(/[\ud800-\udbff]$/, '');
    const breaks = ['\n\n', '\n', ' '].map((gap) => head.lastIndexOf(gap));
    const cut = breaks.find((at) => at > head.length / 2) ?? head.length;
    parts.push(rest.slice(0, cut));
    rest = rest.slice(cut);
  }
  return [...parts, rest].map((part, index) => ({
    scene: index === 0 ? fitTitle(scene) : continuedTitle(scene),
    text: trimBlankLines(part),
  }));
}

/**
 * Divides a script's lines into `{ scenes: [{ scene, text }], warnings }`, losing no words.
 * `outline` is `{ acts, scenes }`: the numbers of the lines that the document sets as headings.
 */
export function findScenes(lines, outline = NO_OUTLINE) {
  const lengthBetween = measure(lines);
  const warnings = [];
  const headed = findHeadings(lines, outline, lengthBetween).map((one) => sectionAt(lines, one));
  if (headed.length === 0) {
    headed.push({ from: findSetting(lines, 0, Infinity) ?? 0, scene: 'Scene 1' });
    warnings.push('No act or scene headings were found. Split the script wherever you need to.');
  }

  const played = withFurtherPlays(lines, headed, lengthBetween);
  const backFrom = findBackMatter(lines, played.at(-1).from + 1);
  const sections = [
    lengthBetween(0, played[0].from) > 0 && { from: 0, scene: FRONT_MATTER },
    ...played,
    lengthBetween(backFrom) > 0 && { from: backFrom, scene: 'Back matter' },
  ].filter(Boolean);

  const scenes = sections.flatMap(({ from, scene, leftOfLines }, index) => {
    const own = lines.slice(from, sections[index + 1]?.from);
    const text = own.flatMap((line, at) => leftOfLines?.get(from + at) ?? line).join('\n');
    return inParts({ scene, text: trimBlankLines(text) });
  });
  if (scenes.length > sections.length) {
    warnings.push(
      `A scene holds at most ${formatCount(LIMITS.sceneChars)} characters, so a longer one was divided.`
    );
  }
  return { scenes, warnings };
}
