import { findUniqueBlocks, settleOverlaps, widen } from './blocks.js';
import { alignGap, findGaps, findRepeatedBlocks } from './gaps.js';

export const NO_MATCH = -1;

const NEIGHBOURS_EACH_SIDE = 6;
const NEIGHBOUR_DRIFT = 8;
const SELF_EVIDENT_WORDS = 5;

function findBlocks(before, after) {
  const distinct = (blocks) => [
    ...new Map(blocks.map((block) => [`${block.from} ${block.shift}`, block])).values(),
  ];
  const grown = (block) => widen(before, after, block);
  const count = before.numbers.length;
  const blocks = distinct([
    grown({ from: 0, to: 0, shift: 0 }),
    ...findUniqueBlocks(before, after),
    grown({ from: count, to: count, shift: after.numbers.length - count }),
  ]);
  const repeated = findGaps(blocks).flatMap((gap) => findRepeatedBlocks(before, after, gap));
  return distinct([...blocks, ...repeated.map(grown)]);
}

/** Whether half of a word's neighbours went where it did. Chance matches have no such company. */
function hasCompany(targets, index) {
  const first = Math.max(0, index - NEIGHBOURS_EACH_SIDE);
  const last = Math.min(targets.length - 1, index + NEIGHBOURS_EACH_SIDE);
  let together = 0;
  for (let other = first; other <= last; other += 1) {
    const drift = targets[other] - other - (targets[index] - index);
    if (other !== index && targets[other] !== NO_MATCH && Math.abs(drift) <= NEIGHBOUR_DRIFT)
      together += 1;
  }
  return together * 2 >= last - first;
}

/** Drops the pairs that stand alone, as a "the" does in a line that was otherwise rewritten. */
function withoutStrays(pairs, { from, to, newFrom, newTo }) {
  const chain = [{ index: from - 1, target: newFrom - 1 }, ...pairs, { index: to, target: newTo }];
  const areClose = (a, b) => Math.abs(b.index - a.index) + Math.abs(b.target - a.target) <= 3;
  const isAllOfGap = pairs.length === Math.min(to - from, newTo - newFrom);
  return pairs.filter(
    (pair, at) => isAllOfGap || areClose(chain[at], pair) || areClose(pair, chain[at + 2])
  );
}

/** For each old word, the index of the new word that it surely became, or `NO_MATCH`. */
export function matchWords(before, after, areAlike) {
  const targets = new Int32Array(before.numbers.length).fill(NO_MATCH);
  const sources = new Int32Array(after.numbers.length).fill(NO_MATCH);
  const sure = new Uint8Array(targets.length);

  function pair(index, target, isSure) {
    targets[index] = target;
    sources[target] = index;
    sure[index] = Number(isSure);
  }

  const blocks = settleOverlaps(before, after, findBlocks(before, after));
  for (const { from, to, shift, sureFrom, sureTo } of blocks) {
    for (let index = from; index < to; index += 1)
      if (!sure[index]) pair(index, index + shift, index >= sureFrom && index < sureTo);
  }

  // Beside a moved block a word has two gaps to choose from. If both would have it, neither does.
  const aligned = findGaps(blocks).flatMap((gap) =>
    withoutStrays(alignGap(before, after, areAlike, gap), gap)
  );
  for (const { index, target, isSure } of aligned) {
    const isContested = targets[index] !== NO_MATCH || sources[target] !== NO_MATCH;
    if (sources[target] !== NO_MATCH) sure[sources[target]] = 0;
    pair(index, target, isSure && !isContested);
  }

  const needsCompany = new Uint8Array(targets.length).fill(1);
  for (const { from, to } of blocks)
    if (to - from >= SELF_EVIDENT_WORDS) needsCompany.fill(0, from, to);
  const stands = (target, index) =>
    sure[index] &&
    (!needsCompany[index] || hasCompany(targets, index) || hasCompany(sources, target));
  return targets.map((target, index) => (stands(target, index) ? target : NO_MATCH));
}
