import { BREAKS } from './words.js';

// A block is a run of identical words: `from` to `to` in the old text, and `shift` on in the new.

const RUN = 4;
const CONVINCING_WORDS = 8;
const NEARBY_WORDS = 60;
const REPEATED = -1;

function positionsOfRuns({ numbers }) {
  const positions = new Map();
  for (let start = 0; start + RUN <= numbers.length; start += 1) {
    let hash = 0;
    for (let index = start; index < start + RUN; index += 1)
      hash = Math.imul(hash ^ (hash >>> 13) ^ numbers[index], 0x5bd1e995) + 1;
    positions.set(hash >> 2, positions.has(hash >> 2) ? REPEATED : start);
  }
  return positions;
}

/** Grows a block both ways for as long as the words agree. */
export function widen(before, after, { from, to, shift }) {
  const agrees = (index) =>
    index >= 0 &&
    index < before.numbers.length &&
    before.numbers[index] === after.numbers[index + shift];
  const block = { from, to, shift };
  while (agrees(block.from - 1)) block.from -= 1;
  while (agrees(block.to)) block.to += 1;
  return block;
}

export const isConvincing = ({ from, to }) => to - from >= CONVINCING_WORDS;

/** The strength of the break before a block's word, where both texts have one. */
const breakAt = (before, after, block, index) =>
  Math.min(before.breaks[index], after.breaks[index + block.shift]);

/**
 * Any two plays share a few phrases. So a short block counts only in company, or if it holds a whole
 * scene, or a whole line of texts that are mostly the same.
 */
function withoutCoincidences(before, after, blocks) {
  const shared = blocks.reduce((sum, { from, to }) => sum + to - from, 0);
  const unit = shared * 2 >= before.numbers.length ? BREAKS.line : BREAKS.page;

  function holdsWholeUnit(block) {
    const edges = [];
    for (let index = block.from; index <= block.to; index += 1)
      if (breakAt(before, after, block, index) >= unit) edges.push(index);
    return edges.at(-1) - edges[0] >= RUN;
  }

  const areNear = (a, b) =>
    Math.max(b.from - a.to, a.from - b.to) < NEARBY_WORDS &&
    Math.abs(b.shift - a.shift) < NEARBY_WORDS / 3;
  const hasCompany = (block, index) =>
    blocks
      .slice(Math.max(0, index - 2), index + 3)
      .some((other) => other !== block && areNear(block, other));
  return blocks.filter(
    (block, index) => isConvincing(block) || hasCompany(block, index) || holdsWholeUnit(block)
  );
}

/**
 * When a passage is reworded and also reprised as it was, it seems to have moved to the reprise. The
 * blocks on either side tell otherwise: they still cover most of it where it stood.
 */
function withoutReprises(blocks) {
  return blocks.filter((block, index) => {
    const [left, right] = [blocks[index - 1], blocks[index + 1]];
    if (!left || !right) return true;
    const jump = Math.min(Math.abs(block.shift - left.shift), Math.abs(block.shift - right.shift));
    const uncovered = Math.min(block.to, right.from) - Math.max(block.from, left.to);
    const isAstray = jump > Math.max(CONVINCING_WORDS, Math.abs(right.shift - left.shift));
    return !isAstray || uncovered * 2 > block.to - block.from;
  });
}

/** Blocks around the four-word runs that occur once in each text. They may come in any order. */
export function findUniqueBlocks(before, after) {
  const inAfter = positionsOfRuns(after);
  const blocks = [];
  for (const [hash, from] of positionsOfRuns(before)) {
    const target = inAfter.get(hash) ?? REPEATED;
    if (from === REPEATED || target === REPEATED) continue;
    const last = blocks.at(-1);
    if (last?.shift === target - from && from < last.to) continue;
    const block = widen(before, after, { from, to: from, shift: target - from });
    if (block.to >= from + RUN) blocks.push(block);
  }
  return withoutReprises(withoutCoincidences(before, after, blocks));
}

/** The earliest and latest of the likeliest places for a cut: edits tend to take whole lines. */
function likeliestCuts(from, to, strengthAt) {
  let best = { strength: -1 };
  for (let cut = from; cut <= to; cut += 1) {
    const strength = strengthAt(cut);
    if (strength > best.strength) best = { strength, earliest: cut };
    if (strength === best.strength) best.latest = cut;
  }
  return best;
}

/**
 * Two blocks overlap where a cut or insertion could lie earlier or later. This gives each block the
 * part that is surely its own, as `sureFrom` and `sureTo`.
 */
export function settleOverlaps(before, after, blocks) {
  const settled = blocks.map((block) => ({ ...block, sureFrom: block.from, sureTo: block.to }));
  const strengthIn = (block, index) => breakAt(before, after, block, index);

  for (const offsetOf of [() => 0, (block) => block.shift]) {
    const startOf = (block) => block.from + offsetOf(block);
    const endOf = (block) => block.to + offsetOf(block);
    settled.sort((a, b) => startOf(a) - startOf(b) || endOf(a) - endOf(b));

    let [left] = settled;
    for (const right of settled.slice(1)) {
      if (startOf(right) < endOf(left)) {
        const { earliest, latest } = likeliestCuts(
          startOf(right),
          Math.min(endOf(left), endOf(right)),
          (cut) =>
            Math.min(
              strengthIn(left, cut - offsetOf(left)),
              strengthIn(right, cut - offsetOf(right))
            )
        );
        const isInside = endOf(right) < endOf(left);
        if (!isInside) left.sureTo = Math.min(left.sureTo, earliest - offsetOf(left));
        right.sureFrom = Math.max(right.sureFrom, isInside ? right.to : latest - offsetOf(right));
      }
      if (endOf(right) >= endOf(left)) left = right;
    }
  }
  return settled;
}
