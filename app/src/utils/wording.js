import { formatCount } from '@wingcall/rules/limits.js';
import dayjs from 'dayjs';

export const countOf = (count, singular, plural = `${singular}s`) =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`;

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function initials(name) {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map(([first = '']) => first.toUpperCase()).join('');
}

export const memberName = (member) =>
  member ? member.displayName || 'New member' : 'Former member';

export function runningTime(seconds) {
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function dateRange(startDate, endDate) {
  const [start, end] = [dayjs(startDate), dayjs(endDate)];
  if (start.isSame(end)) return end.format('D MMM YYYY');
  return `${start.format(start.isSame(end, 'year') ? 'D MMM' : 'D MMM YYYY')} – ${end.format('D MMM YYYY')}`;
}

const NAME_TONES = ['light', 'sound', 'video', 'blocking', 'preset'];

/** The palette tone that goes with a name wherever it appears. */
export const toneOfName = (name = '') =>
  NAME_TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % NAME_TONES.length];

const unbroken = (words) => words.replaceAll(' ', '\u00a0');

export const outlineSummary = ({ steps, cueCount, durationSec }) =>
  dotted(
    countOf(steps.length, 'beat'),
    countOf(cueCount, 'cue'),
    durationSec > 0 && unbroken(runningTime(durationSec))
  );

/** What an online-only action says while offline. */
export const NEEDS_CONNECTION = 'Needs a connection';
