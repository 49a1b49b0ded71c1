const MOST_DIFFERENT = 1 / 3;
const SHORTEST_ABBREVIATION = 3;

/** Drops what old and new spellings disagree on: u and v, i, j and y, doubled letters, a last e. */
const skeletonOf = (word) =>
  word
    .replace(/v/g, 'u')
    .replace(/[jy]/g, 'i')
    .replace(/(\D)\1+/g, '$1')
    .replace(/(..)e$/, '$1');

function letterSetOf(word) {
  let set = 0;
  for (let index = 0; index < word.length; index += 1) set |= 1 << (word.charCodeAt(index) % 32);
  return set;
}

function countBits(bits) {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count += 1;
  return count;
}

function editDistance(a, b) {
  const costs = Array.from({ length: b.length + 1 }, (unused, index) => index);
  for (let row = 1; row <= a.length; row += 1) {
    let diagonal = costs[0];
    costs[0] = row;
    for (let column = 1; column <= b.length; column += 1) {
      const replaced = diagonal + Number(a[row - 1] !== b[column - 1]);
      diagonal = costs[column];
      costs[column] = Math.min(replaced, costs[column] + 1, costs[column - 1] + 1);
    }
  }
  return costs[b.length];
}

/** Returns a test of whether two words of a vocabulary, by number, could be one word respelt. */
export function createSpellingTest({ spellings }) {
  const shapes = new Array(spellings.length).fill(null);
  function shapeOf(number) {
    const skeleton = skeletonOf(spellings[number]);
    return (shapes[number] = { skeleton, letters: letterSetOf(skeleton) });
  }

  return function areAlike(first, second) {
    const a = shapes[first] ?? shapeOf(first);
    const b = shapes[second] ?? shapeOf(second);
    if (a.skeleton.length > b.skeleton.length) return areAlike(second, first);
    const allowed = Math.floor(b.skeleton.length * MOST_DIFFERENT);
    // Most pairs share too few letters to be worth measuring.
    if (countBits(a.letters & ~b.letters) > allowed) return false;
    if (a.skeleton.length >= SHORTEST_ABBREVIATION && b.skeleton.startsWith(a.skeleton))
      return true;
    return (
      countBits(b.letters & ~a.letters) <= allowed &&
      editDistance(a.skeleton, b.skeleton) <= allowed
    );
  };
}
