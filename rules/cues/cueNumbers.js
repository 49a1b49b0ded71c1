import { groupBy } from '../collections.js';
import { bareNumber, CARD_TYPES, cuePrefix } from '../runsheets/cardTypes.js';
import { withoutSpaces } from '../schemas.js';

const PLACES = 4;
const UNIT = 10 ** PLACES;
const NUMBER_FORM = /^(\D*?)(\d{1,9})(?:\.(\d{1,4}))?([a-z]{0,2})$/i;

/** What two spellings of one cue number share. "10.1" and "10.10" stay different. */
export const numberKey = (cueNumber) => withoutSpaces(cueNumber).toUpperCase();

/** "Q007.5b" as its lead "Q", digits "007", value in ten-thousandths and letters; else null. */
function readNumber(cueNumber) {
  const [, lead, whole, point = '', letters] = NUMBER_FORM.exec(cueNumber) ?? [];
  if (!whole) return null;
  const value = Number(whole) * UNIT + Number(point.padEnd(PLACES, '0'));
  return { lead, whole, point, value, letters: letters.toUpperCase() };
}

/** A size to put cue numbers in order by, or undefined for one like "Preshow". */
export const numberValue = (cueNumber) => readNumber(cueNumber)?.value;

function writeLike({ lead, whole }, value) {
  const [digits, point] = String(value / UNIT).split('.');
  const padded = digits.padStart(whole.startsWith('0') ? whole.length : 0, '0');
  return `${lead}${padded}${point ? `.${point}` : ''}`;
}

/** The next whole number if there is room for it, else the shortest point near the middle. */
function valueBetween(low, high) {
  const nextWhole = (Math.floor(low / UNIT) + 1) * UNIT;
  if (nextWhole < high) return nextWhole;
  for (let step = UNIT / 10; step >= 1; step /= 10) {
    const middle = Math.floor((low + high) / 2 / step) * step;
    const value = [middle, middle + step].find((each) => each > low && each < high);
    if (value) return value;
  }
  return null;
}

function nextLettered(cueNumber) {
  const [, stem, letter] = /^(.*\d|)([a-y])$/i.exec(cueNumber) ?? [];
  if (letter) return stem + String.fromCharCode(letter.charCodeAt(0) + 1);
  return /\d$/.test(cueNumber) ? `${cueNumber}A` : '';
}

/**
 * The number to offer a cue that comes after all of `earlier` and before all of `later`, or ''
 * where the neighbours suggest none. It is never one of theirs.
 */
export function numberBetween(earlier, later) {
  const taken = new Set([...earlier, ...later].map(numberKey));
  const previous = earlier.findLast(readNumber);
  const low = previous && readNumber(previous);
  const lowValue = low ? low.value : 0;
  const high = later.map(readNumber).find((number) => number && number.value >= lowValue);
  const value = valueBetween(lowValue, high ? high.value : Infinity);

  const offers = [
    !low && earlier.length > 0 && nextLettered(earlier.at(-1)),
    value && writeLike(low || high || readNumber('1'), value),
    low && nextLettered(previous),
  ];
  return offers.find((offer) => offer && !taken.has(numberKey(offer))) ?? '';
}

/** Cues are numbered in one series for each label of a department: Stage has BLK 1 and PRE 1. */
export const seriesOf = (card, departments) =>
  `${card.department}\n${cuePrefix(card, departments)}`;

/**
 * The number to offer a new `card` (its type and department) that goes last on the step at `index`,
 * or on a new beat just after it; -1 is the top. Blocking gets one only if it is numbered already.
 */
export function offerCueNumber(steps, index, card, departments) {
  const series = seriesOf(card, departments);
  const numbersIn = (stretch) =>
    stretch.flatMap(({ cards }) =>
      cards
        .filter((other) => other.cueNumber && seriesOf(other, departments) === series)
        .map((other) => other.cueNumber)
    );
  const earlier = numbersIn(steps.slice(0, index + 1));
  const later = numbersIn(steps.slice(index + 1));
  const isBlocking = cuePrefix(card, departments) === CARD_TYPES.blocking.prefix;
  if (isBlocking && earlier.length + later.length === 0) return '';
  return numberBetween(earlier, later);
}

const compareText = (a, b) => a.length - b.length || Number(a > b) - Number(a < b);
const asDecimals = (a, b) => a.value - b.value || compareText(a.letters, b.letters);
// QLab and many paper sheets go on from 10.9 to 10.10.
const asCounted = (a, b) =>
  a.whole - b.whole || a.point - b.point || compareText(a.letters, b.letters);

/** The fewest entries whose removal leaves the rest rising. */
function strays(entries, compare) {
  const ends = [];
  for (const entry of entries) {
    let [low, high] = [0, ends.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(ends[middle].entry, entry) <= 0) low = middle + 1;
      else high = middle;
    }
    ends[low] = { entry, before: ends[low - 1] };
  }
  const rising = new Set();
  for (let link = ends.at(-1); link; link = link.before) rising.add(link.entry);
  return entries.filter((entry) => !rising.has(entry));
}

export const FLAG_NAMES = { duplicate: 'Duplicate number', outOfOrder: 'Out of order' };

/** A Map from card id to a key of `FLAG_NAMES`. A cut cue is in nobody's way. */
export function flagCueNumbers(steps, departments) {
  const flags = new Map();
  const numberOf = (card) => numberKey(bareNumber(card, departments));
  const called = steps.flatMap(({ cards }) =>
    cards.filter((card) => card.cueNumber && !card.isCut)
  );

  for (const series of groupBy(called, (card) => seriesOf(card, departments)).values()) {
    const readable = series
      .map((card) => ({ id: card.id, ...readNumber(numberOf(card)) }))
      .filter(({ whole }) => whole);
    for (const run of groupBy(readable, ({ lead }) => lead).values()) {
      const [decimal, counted] = [strays(run, asDecimals), strays(run, asCounted)];
      for (const { id } of counted.length < decimal.length ? counted : decimal)
        flags.set(id, 'outOfOrder');
    }
    for (const twins of groupBy(series, numberOf).values()) {
      if (twins.length > 1) for (const { id } of twins) flags.set(id, 'duplicate');
    }
  }
  return flags;
}
