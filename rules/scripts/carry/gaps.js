import { diffArrays } from 'diff';
import { isConvincing } from './blocks.js';

// A gap pairs a stretch of the old text (`from`, `to`) that no block covers with such a stretch of
// the new (`newFrom`, `newTo`).

const WINDOW_WORDS = 300;
const MOST_DIFF_EDITS = 600;
const SCORES = { same: 3, respelt: 2 };

const isSmall = ({ from, to, newFrom, newTo }) =>
  (to - from) * (newTo - newFrom) <= WINDOW_WORDS ** 2;

/** The stretches between blocks, each with the block on either side. */
function uncovered(blocks, offsetOf) {
  const startOf = (block) => block.from + offsetOf(block);
  const endOf = (block) => block.to + offsetOf(block);
  const sorted = [...blocks].sort((a, b) => startOf(a) - startOf(b) || endOf(b) - endOf(a));
  const stretches = [];
  let [left] = sorted;
  for (const right of sorted) {
    if (startOf(right) > endOf(left))
      stretches.push({ from: endOf(left), to: startOf(right), left, right });
    if (endOf(right) > endOf(left)) left = right;
  }
  return stretches;
}

/** Pairs each old stretch with the new ones beside the same blocks. After a move there are two. */
export function findGaps(blocks) {
  const inNew = uncovered(blocks, (block) => block.shift);
  const following = new Map(inNew.map((stretch) => [stretch.left, stretch]));
  const preceding = new Map(inNew.map((stretch) => [stretch.right, stretch]));
  return uncovered(blocks, () => 0).flatMap(({ from, to, left, right }) =>
    [...new Set([following.get(left), preceding.get(right)])]
      .filter(Boolean)
      .map((stretch) => ({ from, to, newFrom: stretch.from, newTo: stretch.to }))
  );
}

/** A plain diff finds the blocks of a long passage in which nothing is unique, such as a reprise. */
export function findRepeatedBlocks(before, after, gap) {
  const growth = gap.newTo - gap.newFrom - (gap.to - gap.from);
  if (isSmall(gap) || Math.abs(growth) > MOST_DIFF_EDITS) return [];
  const parts = diffArrays(
    before.numbers.slice(gap.from, gap.to),
    after.numbers.slice(gap.newFrom, gap.newTo),
    { maxEditLength: MOST_DIFF_EDITS }
  );
  const blocks = [];
  let { from, newFrom } = gap;
  for (const { added, removed, count } of parts ?? []) {
    if (!added && !removed) blocks.push({ from, to: from + count, shift: newFrom - from });
    if (!added) from += count;
    if (!removed) newFrom += count;
  }
  return blocks.filter(isConvincing);
}

/** Follows one of the best alignments back, leaning as far as it can to one text or the other. */
function traceBack(totals, height, width, skipsOldFirst) {
  const pairs = new Map();
  let [row, column] = [height - 1, width - 1];
  while (row > 0 && column > 0) {
    const cell = row * width + column;
    const canSkipOld = totals.best[cell] === totals.best[cell - width];
    const canSkipNew = totals.best[cell] === totals.best[cell - 1];
    const pairsHere = totals.paired[cell] && !(skipsOldFirst ? canSkipOld : canSkipNew);
    const skipsOld = skipsOldFirst ? canSkipOld : !canSkipNew;
    if (pairsHere) pairs.set(row - 1, column - 1);
    if (pairsHere || skipsOld) row -= 1;
    if (pairsHere || !skipsOld) column -= 1;
  }
  return pairs;
}

function alignWindow(before, after, areAlike, { from, to, newFrom, newTo }) {
  const [height, width] = [to - from + 1, newTo - newFrom + 1];
  const best = new Uint16Array(height * width);
  const paired = new Uint8Array(height * width);
  for (let row = 1; row < height; row += 1) {
    const word = before.numbers[from + row - 1];
    for (let column = 1, cell = row * width + 1; column < width; column += 1, cell += 1) {
      const other = after.numbers[newFrom + column - 1];
      const score = word === other ? SCORES.same : areAlike(word, other) * SCORES.respelt;
      const total = best[cell - width - 1] + score;
      best[cell] = Math.max(total, best[cell - width], best[cell - 1]);
      paired[cell] = score > 0 && total === best[cell] ? 1 : 0;
    }
  }
  const [early, late] = [true, false].map((way) => traceBack({ best, paired }, height, width, way));
  return [...early].map(([row, column]) => ({
    index: from + row,
    target: newFrom + column,
    isSure: late.get(row) === column,
  }));
}

/**
 * Pairs a gap's words, however spelt. A pair is sure if every best alignment has it. A long gap
 * holds no block, so only its ends can still correspond.
 */
export function alignGap(before, after, areAlike, gap) {
  if (isSmall(gap)) return alignWindow(before, after, areAlike, gap);
  const { from, to, newFrom, newTo } = gap;
  const size = Math.min(WINDOW_WORDS / 2, to - from);
  const newSize = Math.min(WINDOW_WORDS / 2, newTo - newFrom);
  return [
    { from, to: from + size, newFrom, newTo: newFrom + newSize },
    { from: to - size, to, newFrom: newTo - newSize, newTo },
  ].flatMap((window) => alignWindow(before, after, areAlike, window));
}
