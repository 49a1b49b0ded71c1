import { LONGEST_BEAT_SEC } from '../../runsheets/resources.js';
import { DAY_MS, parseDuration } from '../../time.js';
import { shortened } from '../cueSheet.js';
import { looksLikeNumber } from './words.js';

export const DITTO = '〃';

export const isDitto = (cell) => /^(["“”„″〃]|''|ditto)$/i.test(cell);
export const isNothing = (cell) => /^([-–—.]*|[*_=`~]{3,}|n\/a|none)$/i.test(cell);
export const isYes = (cell) => !isNothing(cell) && !/^(no?|false|0|off|non|nein)$/i.test(cell);
export const saysInterval = (cell) => /^(interval|intermission)\W*(\d+ ?min\w*\W*)?$/i.test(cell);

export const saysFollowOn = (trigger) =>
  /^(auto[ -]?(follow|continue)|follows?[ -]on\b|f\/o\b|(follows?|af|auto)$)/i.test(trigger);

/** A department's own cell: numbers ("2, 3"), a number with its text ("LX 4: Dawn"), or text. */
export function cuesInCell(cell) {
  if (isNothing(cell)) return [];
  const parts = cell.split(/[,;&+\n]/).map((part) => part.trim());
  if (parts.every((part) => !part || looksLikeNumber(part)))
    return parts.filter(Boolean).map((cueNumber) => ({ cueNumber, text: '' }));

  const cues = [];
  for (const line of cell.split('\n')) {
    const [, lead = '', text] =
      /^(.{1,24}?)(?::| [-–—]) (.+)$/.exec(line) ?? /^([A-Z]{1,3} ?\d\S*) (.+)$/.exec(line) ?? [];
    if (looksLikeNumber(lead)) cues.push({ cueNumber: lead, text });
    else if (cues.length > 0) cues.at(-1).text += `\n${line}`;
    else cues.push({ cueNumber: '', text: line });
  }
  return cues;
}

function secondsIn(shown, days, inMinutes) {
  // A spreadsheet keeps a time as a fraction of a day, and may write 0:01:30 as 12:01:30 AM.
  const typed = shown.replace(',', '.').replace(/^12(:\d\d:\d\d) ?am$/i, '0$1');
  const fraction = days ?? (/^0\.\d{5,}$/.test(typed) ? Number(typed) : null);
  if (fraction !== null) return Math.round((fraction * DAY_MS) / 1000);
  return parseDuration(inMinutes && /^[\d.]+$/.test(typed) ? `${typed}m` : typed);
}

/** `{ durationSec, warning? }`. `days` is the value of a cell that is formatted as a time. */
export function readDuration(shown, { days, inMinutes }) {
  if (isNothing(shown)) return { durationSec: null };
  const durationSec = secondsIn(shown, days, inMinutes);
  const leftEmpty = (why) => ({
    durationSec: null,
    warning: `The duration “${shortened(shown, 30)}” ${why}, so it is left empty.`,
  });
  if (Number.isNaN(durationSec) || durationSec < 0) return leftEmpty('could not be read');
  if (durationSec > LONGEST_BEAT_SEC) return leftEmpty('is over a day');
  if (durationSec === 0 && /[1-9]/.test(shown)) return leftEmpty('is under a second');
  if (/^\d+:\d\d$/.test(shown) && durationSec > 0 && durationSec === parseDuration(shown) * 60) {
    const warning = `The spreadsheet holds ${shown} as hours and minutes. For minutes and seconds, write 0:${shown.padStart(5, '0')}.`;
    return { durationSec, warning };
  }
  return { durationSec };
}

const COUNT = '(?:\\d+|[ivx]+|one|two|three|four|five)\\b';
const ACT_HEADING = new RegExp(`^((?:act[eo]?|akt|atto|part) ${COUNT})[\\s,.:;/·–—-]*(.*)$`, 'i');
const SCENE_HEADING = new RegExp(
  `^((sc[eè]n[ea]|szene|escena|sc\\.?) ${COUNT}|(pro|epi)logue$)`,
  'i'
);

/** `{ act, scene }` or `{ scene }` from words like "Act 2, Scene 1", or nothing. */
export function readSectionHeading(cell) {
  const [, act, scene] = ACT_HEADING.exec(cell) ?? [];
  if (act) return { act, scene };
  return SCENE_HEADING.test(cell) ? { scene: cell } : undefined;
}
