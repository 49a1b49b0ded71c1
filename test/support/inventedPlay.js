const SYLLABLES = 'ba del fi gor hu ken lo mar nu os pra quin ru sel ta vom wen yar'.split(' ');
const SPEAKERS = ['WREN', 'OSKAR', 'ILSE', 'THE PILOT'];
const VOCABULARY = 4_000;

/** Returns `below(n)`: a repeatable random whole number from 0 up to n. */
function seededRandom(seed) {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/**
 * Writes and rewrites nonsense plays with choruses. A play is scenes of speeches of words. Each word
 * is an object that keeps its identity through edits, which tells where a mark on it belongs.
 */
export function createPlaywright(seed) {
  const below = seededRandom(seed);
  const some = (count, make) => Array.from({ length: count }, make);
  const wordsOf = (texts) => texts.map((text) => ({ text }));

  // A few words are very common and most are rare, as in any language.
  function spelling() {
    const rank = Math.floor(VOCABULARY ** (below(1e6) / 1e6));
    return [...rank.toString(18)].map((digit) => SYLLABLES[parseInt(digit, 18)]).join('');
  }
  const choruses = some(2, () => ['ALL.', ...some(20 + below(20), spelling)]);

  function speech() {
    if (below(8) === 0) return wordsOf(choruses[below(choruses.length)]);
    const said = below(6) === 0 ? ['No'] : some(2 + below(24), spelling);
    return wordsOf(`${SPEAKERS[below(SPEAKERS.length)]}. ${said.join(' ')}.`.split(' '));
  }

  const EDITS = [
    ({ scene, at }) => scene.splice(at, 0, ...some(1 + below(3), speech)),
    ({ scene, at }) => scene.length > 4 && scene.splice(at, 1 + below(3)),
    ({ words }) =>
      words.splice(1 + below(words.length - 1), 0, ...wordsOf(some(1 + below(4), spelling))),
    ({ words }) => words.length > 6 && words.splice(2 + below(words.length - 5), 1 + below(3)),
    ({ words }) => words.splice(1 + below(words.length - 1), 1, { text: `zz${below(1e6)}` }),
    ({ play }) => play.splice(below(play.length), 0, ...play.splice(below(play.length), 1)),
    ({ play, scene, at }) => at > 0 && play.splice(play.indexOf(scene) + 1, 0, scene.splice(at)),
  ];

  return {
    below,
    write: (scenes, speeches) => some(scenes, () => some(speeches, speech)),

    revise(original, editCount) {
      const play = original.map((scene) => scene.map((words) => [...words]));
      for (let count = 0; count < editCount; count += 1) {
        const scene = play[below(play.length)];
        const at = below(scene.length);
        EDITS[below(EDITS.length)]({ play, scene, at, words: scene[at] });
      }
      return play;
    },
  };
}

/** A play as `scenes` of `{ scene, text }`, and the `ranges` of its words. */
export function typeset(play) {
  const ranges = new Map();
  const scenes = play.map((speeches, page) => {
    let text = '';
    for (const words of speeches) {
      for (const word of words) {
        text += word === words[0] ? text && '\n\n' : ' ';
        ranges.set(word, {
          page,
          startOffset: text.length,
          endOffset: text.length + word.text.length,
        });
        text += word.text;
      }
    }
    return { scene: `Scene ${page + 1}`, text };
  });
  return { scenes, ranges };
}
