// Chinese and Japanese put no spaces between words, so each of their characters counts as one.
const IDEOGRAPH = '[\\u3040-\\u30ff\\u3400-\\u9fff]';
const LETTERS = `(?:(?!${IDEOGRAPH})[\\p{L}\\p{N}\\p{M}]){1,60}`;
const WORD = new RegExp(`${IDEOGRAPH}|\\p{So}|${LETTERS}(?:['’]${LETTERS})?`, 'gu');

export const BREAKS = { none: 0, sentence: 1, line: 2, paragraph: 3, page: 4 };

/** Lower case, without accents, ligatures or the long s. */
export const plainLetters = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæ]/g, (ligature) => (ligature === 'œ' ? 'oe' : 'ae'));

function breakIn(space) {
  if (space === ' ') return BREAKS.none;
  const lineEnd = space.indexOf('\n');
  if (lineEnd >= 0) return lineEnd < space.lastIndexOf('\n') ? BREAKS.paragraph : BREAKS.line;
  return /[.!?…。]/.test(space) ? BREAKS.sentence : BREAKS.none;
}

/** Numbers words, so that two spellings differing only in case or accents share a number. */
export function createVocabulary() {
  const numbers = new Map();
  const spellings = [];

  function numberOf(word) {
    if (numbers.has(word)) return numbers.get(word);
    const plain = plainLetters(word).replace(/['’]/g, '');
    const number = numbers.get(plain) ?? spellings.push(plain) - 1;
    numbers.set(plain, number).set(word, number);
    return number;
  }
  return { numberOf, spellings };
}

/**
 * The words of several texts, in one sequence. `breaks` has the strength of the break before each
 * word and after the last. `firsts` has the index of each text's first word, then the total.
 */
export function splitWords(texts, vocabulary) {
  const [numbers, starts, ends, breaks, firsts] = [[], [], [], [], []];
  for (const text of texts) {
    firsts.push(numbers.length);
    let end = 0;
    for (const { 0: word, index } of text.matchAll(WORD)) {
      breaks.push(end === 0 ? BREAKS.page : breakIn(text.slice(end, index)));
      end = index + word.length;
      numbers.push(vocabulary.numberOf(word));
      starts.push(index);
      ends.push(end);
    }
  }
  breaks.push(BREAKS.page);
  firsts.push(numbers.length);
  const layout = { starts: new Int32Array(starts), ends: new Int32Array(ends), firsts };
  return { numbers, breaks, layout };
}
