import { addDays, dateInZone, instantInZone, nextTimeInZone, timeInZone } from '../zones.js';

const isPlayed = ({ kind }) => kind === 'act' || kind === 'work';
const sum = (timings) => timings.reduce((total, { lengthSec }) => total + lengthSec, 0);

// A theatre's day runs past midnight, so 00:20 comes after 23:50.
const DAY_BEGINS = '05:00';

/** The date of the working day at an instant, which in the small hours is still yesterday. */
export const workingDay = (instant, zone) =>
  addDays(dateInZone(instant, zone), timeInZone(instant, zone) < DAY_BEGINS ? -1 : 0);

/** Text that sorts clock times through a working day, with a blank one last. */
export const placeInDay = (time) => (time ? `${Number(time < DAY_BEGINS)}${time}` : '2');

/** A new timing goes before the first that starts later, or else last. */
export function withTiming(timings, added) {
  const isLater = ({ start }) => start && placeInDay(start) > placeInDay(added.start);
  const index = timings.some(isLater) ? timings.findIndex(isLater) : timings.length;
  return [...timings.slice(0, index), added, ...timings.slice(index)];
}

function covers({ start, end }, time) {
  if (!start || !end || time === start) return true;
  return start <= end ? start < time && time < end : start < time || time < end;
}

/**
 * Gives each timing its `lengthSec`, or null if that is unknown. A stated duration stands; otherwise
 * the clock times decide, across midnight and clock changes.
 */
export function withLengths({ timings, date }, zone) {
  const firstStart = timings.find(({ start }) => start)?.start;
  const opening = firstStart && instantInZone(date, firstStart, zone);

  function lengthOf({ start, end, durationSec }) {
    if (durationSec !== null || !start || !end) return durationSec;
    if (start === end) return 0;
    const from = start === firstStart ? opening : nextTimeInZone(opening, start, zone);
    return (new Date(nextTimeInZone(from, end, zone)) - new Date(from)) / 1000;
  }
  return timings.map((timing) => ({ ...timing, lengthSec: lengthOf(timing) }));
}

/** Totals of timings with lengths. A hold that begins during an act is part of it, but is not played. */
export function totalsOf(timings) {
  const played = timings.filter((timing) => isPlayed(timing) && timing.lengthSec !== null);
  const isInAnAct = ({ start }) => !start || played.some((act) => covers(act, start));
  const holds = timings.filter((timing) => timing.kind === 'hold' && isInAnAct(timing));
  return {
    up: timings.find((timing) => isPlayed(timing) && timing.start)?.start,
    down: timings.findLast((timing) => isPlayed(timing) && (timing.start || timing.end))?.end,
    playingSec: Math.max(0, sum(played) - sum(holds)),
    totalSec: sum(timings.filter(({ kind }) => kind !== 'hold')),
  };
}
